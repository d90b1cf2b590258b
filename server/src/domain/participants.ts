export type ParticipantStatus = "active" | "left" | "removed";

export interface Participant {
  id: string;
  huntId: string;
  userId: string | null;
  /** The id of the participant's leaderboard entry, which teammates share. */
  competitorId: string;
  teamName: string | null;
  /** The team's score in team mode. */
  score: number;
  status: ParticipantStatus;
  joinedAt: Date;
}

export interface Team {
  id: string;
  name: string;
  isClosed: boolean;
  memberCount: number;
}
