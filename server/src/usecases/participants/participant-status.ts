import { requireFound } from "../../domain/errors.js";
import { assertNotEnded, type Hunt } from "../../domain/hunts.js";
import {
  assertHuntHasRoom,
  assertTeamHasRoom,
  type Participant,
  type ParticipantStatus,
} from "../../domain/participants.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import { hasParticipantCompletions } from "../../repositories/completions.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrantsOfParticipant } from "../../repositories/grants.js";
import { lockHunt } from "../../repositories/hunts.js";
import { findParticipant } from "../../repositories/participants.js";
import { updateParticipantStatus, updateVacancies } from "../../repositories/roster-changes.js";
import { listTeamsById } from "../../repositories/teams.js";
import { requirePlayer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { publishRosterChange } from "../roster/change-roster.js";
import { applyCorrection, grantReachedRewards } from "../scores/recompute-scores.js";

/**
 * Changes the status of a participant of the locked `hunt`. Their completions stay with their
 * competitor. Only an active participant counts towards the limits and holds uncollected grants,
 * and a competitor without one is unranked.
 */
export async function applyParticipantStatus(
  transaction: Transaction,
  hunt: Hunt,
  participant: Participant,
  status: ParticipantStatus,
  now: Date,
): Promise<void> {
  const { id: participantId, competitorId } = participant;
  const competitorIds = [competitorId];
  if (status === "active") {
    assertHuntHasRoom(hunt);
    const [team] = await listTeamsById(transaction, competitorIds);
    if (team) assertTeamHasRoom(hunt, team);
  }
  await lockCompetitors(transaction, hunt.id, competitorIds);
  await updateParticipantStatus(transaction, participant, status);
  await updateVacancies(transaction, competitorIds);
  await deleteUncollectedGrantsOfParticipant(transaction, participantId);
  await applyCorrection(transaction, hunt, { taskIds: [], competitorIds }, now);
  // Without a completion of their own, they earn the rewards as a newcomer does: with the first.
  if (await hasParticipantCompletions(transaction, participantId)) {
    await grantReachedRewards(transaction, hunt.id, [{ participantId, competitorId }], now);
  }
}

/** Refused after the end, when leaving would change the results and nobody can join again. */
export async function leaveHunt(context: Context, actor: Actor, huntId: string): Promise<void> {
  const { userId } = actor;
  await context.database.runTransaction(async (transaction) => {
    const hunt = requireFound(await lockHunt(transaction, huntId), "hunt");
    await requirePlayer(transaction, actor, huntId);
    const now = context.clock.getTime();
    if (hunt.status !== "draft") assertNotEnded(hunt, now);
    const participant = requireFound(
      await findParticipant(transaction, huntId, userId),
      "participant",
    );
    await applyParticipantStatus(transaction, hunt, participant, "left", now);
  });
  publishRosterChange(context, huntId, { userId });
}
