import type { ParticipantStatus, Team } from "./participants.js";

/** A participant as organizers see them. */
export interface RosterPlayer {
  id: string;
  competitorId: string;
  displayName: string;
  avatarKey: string | null;
  teamName: string | null;
  status: ParticipantStatus;
  /** Whether an organizer's name for them replaces their account name. */
  isRenamed: boolean;
  /** In team mode, whether their team is disqualified. */
  isDisqualified: boolean;
  isOrganizer: boolean;
  /** The points of the participant's own completions. */
  points: number;
  completionCount: number;
  joinedAt: Date;
}

/** A team as organizers see it. */
export interface RosterTeam extends Team {
  score: number;
  isPrepared: boolean;
  isDisqualified: boolean;
}
