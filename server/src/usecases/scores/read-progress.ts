import type { ProgressCompletion } from "../../domain/completions.js";
import { requireFound } from "../../domain/errors.js";
import type { Team } from "../../domain/participants.js";
import { listProgressCompletions } from "../../repositories/completions.js";
import { findParticipant } from "../../repositories/participants.js";
import { listTeamsById } from "../../repositories/teams.js";
import { requirePlayer } from "../access.js";
import type { Actor, Context } from "../context.js";

export interface Progress {
  participantId: string;
  competitorId: string;
  score: number;
  isDisqualified: boolean;
  team: Team | null;
  completions: ProgressCompletion[];
}

/** A player sees their own completions, and those of teammates that carry points or lost them. */
function isShownInProgress(completion: ProgressCompletion, participantId: string): boolean {
  return (
    completion.isScoring ||
    completion.status === "rejected" ||
    completion.participantId === participantId
  );
}

export async function getProgress(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Progress> {
  const { participantId, competitorId } = await requirePlayer(database, actor, huntId);
  const [participant, [team], completions] = await Promise.all([
    findParticipant(database, huntId, actor.userId),
    listTeamsById(database, [competitorId]),
    listProgressCompletions(database, [{ id: competitorId, afterVersion: 0 }]),
  ]);
  const { score, isDisqualified } = requireFound(participant, "participant");
  return {
    participantId,
    competitorId,
    score,
    isDisqualified,
    team: team ?? null,
    completions: completions.filter((completion) => isShownInProgress(completion, participantId)),
  };
}
