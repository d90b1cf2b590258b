import { normalizeAnswer } from "./answers.js";
import { DomainError } from "./errors.js";
import type { Hunt } from "./hunts.js";
import { LIMITS } from "./limits.js";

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
  /** Whether the participant's competitor is disqualified. */
  isDisqualified: boolean;
  joinedAt: Date;
}

export interface Team {
  id: string;
  name: string;
  isClosed: boolean;
  memberCount: number;
}

/** Returns the form in which team names are compared, or throws if it is empty. */
export function normalizeTeamName(teamName: string): string {
  const normalizedTeamName = normalizeAnswer(teamName);
  if (normalizedTeamName === "") {
    throw new DomainError("team_name_required", "teamName is required in team mode");
  }
  return normalizedTeamName;
}

export function assertTeamMode({ teamMode }: Hunt): void {
  if (!teamMode) throw new DomainError("invalid_request", "The hunt is not in team mode");
}

export function assertHuntHasRoom({ participantCount }: Hunt): void {
  if (participantCount >= LIMITS.participantsPerHunt) {
    throw new DomainError(
      "participant_limit_reached",
      `A hunt has at most ${LIMITS.participantsPerHunt} participants`,
    );
  }
}

export function assertTeamHasRoom({ maxTeamSize }: Hunt, { memberCount }: Team): void {
  if (maxTeamSize !== null && memberCount >= maxTeamSize) {
    throw new DomainError("team_full", `A team has at most ${maxTeamSize} members`);
  }
}
