import { requireFound } from "../../domain/errors.js";
import { assertTeamHasRoom, type Participant } from "../../domain/participants.js";
import { deleteCompetitorIfEmpty, lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrantsOfParticipant } from "../../repositories/grants.js";
import {
  findParticipantById,
  updateParticipantCompetitor,
} from "../../repositories/participants.js";
import {
  copyDeductions,
  moveCompletions,
  updateAssignedName,
  updateVacancies,
} from "../../repositories/roster-changes.js";
import type { Actor, Context } from "../context.js";
import { applyParticipantStatus } from "../participants/participant-status.js";
import { applyCorrection, grantReachedRewards } from "../scores/recompute-scores.js";
import { changeRoster } from "./change-roster.js";
import { requireTeam } from "./edit-teams.js";

interface PlayerKey {
  huntId: string;
  participantId: string;
}

async function requireParticipant(
  transaction: Transaction,
  { huntId, participantId }: PlayerKey,
): Promise<Participant> {
  return requireFound(await findParticipantById(transaction, huntId, participantId), "participant");
}

/** Names a participant within this hunt. A null `displayName` restores their account name. */
export function renamePlayer(
  context: Context,
  actor: Actor,
  key: PlayerKey,
  displayName: string | null,
): Promise<void> {
  return changeRoster(context, actor, key.huntId, async (transaction) => {
    const { id: participantId, competitorId } = await requireParticipant(transaction, key);
    await updateAssignedName(transaction, participantId, displayName);
    return { event: { action: "player_renamed", participantId }, competitorIds: [competitorId] };
  });
}

/** Removes a participant, or reinstates a removed one. One who left must return by themselves. */
export function setPlayerRemoved(
  context: Context,
  actor: Actor,
  key: PlayerKey,
  { isRemoved, reason }: { isRemoved: boolean; reason?: string },
): Promise<void> {
  return changeRoster(context, actor, key.huntId, async (transaction, hunt, now) => {
    const participant = await requireParticipant(transaction, key);
    if (isRemoved === (participant.status === "removed")) return undefined;
    const status = isRemoved ? "removed" : "active";
    await applyParticipantStatus(transaction, hunt, participant, status, now);
    const action = isRemoved ? "player_removed" : "player_readmitted";
    return { event: { action, participantId: participant.id, reason }, userId: participant.userId };
  });
}

/** Moves a participant, with their completions, to a team. Both teams are scored again. */
export function movePlayer(
  context: Context,
  actor: Actor,
  key: PlayerKey,
  targetTeamId: string,
): Promise<void> {
  const { huntId, participantId } = key;
  return changeRoster(context, actor, huntId, async (transaction, hunt, now) => {
    const participant = await requireParticipant(transaction, key);
    const targetTeam = await requireTeam(transaction, hunt, targetTeamId);
    const sourceTeamId = participant.competitorId;
    if (sourceTeamId === targetTeamId) return undefined;
    if (participant.status === "active") assertTeamHasRoom(hunt, targetTeam);

    const competitorIds = [sourceTeamId, targetTeamId];
    const move = { participantId, sourceTeamId, targetTeamId };
    await lockCompetitors(transaction, huntId, competitorIds);
    await updateParticipantCompetitor(transaction, participantId, targetTeamId);
    await updateVacancies(transaction, competitorIds);
    await copyDeductions(transaction, move, "completed");
    const taskIds = await moveCompletions(transaction, move);
    await deleteUncollectedGrantsOfParticipant(transaction, participantId);
    await applyCorrection(transaction, hunt, { taskIds, competitorIds }, now);
    const member = { participantId, competitorId: targetTeamId };
    await grantReachedRewards(transaction, huntId, [member], now);
    await deleteCompetitorIfEmpty(transaction, sourceTeamId);
    return {
      event: { action: "player_moved", participantId, subject: targetTeam.name },
      competitorIds,
      userId: participant.userId,
    };
  });
}
