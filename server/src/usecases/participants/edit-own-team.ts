import { DomainError, requireFound } from "../../domain/errors.js";
import { assertNotEnded, type Hunt } from "../../domain/hunts.js";
import { assertTeamMode, type Participant, type Team } from "../../domain/participants.js";
import { deleteCompetitorIfEmpty, lockCompetitors } from "../../repositories/competitors.js";
import { hasParticipantCompletions } from "../../repositories/completions.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrantsOfParticipant } from "../../repositories/grants.js";
import { lockHunt } from "../../repositories/hunts.js";
import { findParticipant, updateParticipantCompetitor } from "../../repositories/participants.js";
import { copyDeductions, updateVacancies } from "../../repositories/roster-changes.js";
import { listTeamsById, updateTeamClosed } from "../../repositories/teams.js";
import { type PlayerMembership, requirePlayer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { enterTeam } from "./enter-team.js";
import { publishParticipantChange } from "./join-hunt.js";

/** Locks the hunt and then the actor's team. */
async function lockOwnTeam(
  transaction: Transaction,
  actor: Actor,
  huntId: string,
): Promise<[hunt: Hunt, membership: PlayerMembership]> {
  const hunt = requireFound(await lockHunt(transaction, huntId), "hunt");
  const membership = await requirePlayer(transaction, actor, huntId);
  assertTeamMode(hunt);
  await lockCompetitors(transaction, huntId, [membership.competitorId]);
  return [hunt, membership];
}

export async function switchTeam(
  context: Context,
  actor: Actor,
  huntId: string,
  teamName: string,
): Promise<Participant> {
  const now = context.clock.getTime();
  await context.database.runTransaction(async (transaction) => {
    const [hunt, { participantId, competitorId }] = await lockOwnTeam(transaction, actor, huntId);
    assertNotEnded(hunt, now);
    const choice = { hunt, teamName, joinedAt: now, currentTeamId: competitorId };
    const teamId = await enterTeam(transaction, choice);
    if (teamId === competitorId) return;
    if (await hasParticipantCompletions(transaction, participantId)) {
      throw new DomainError("team_switch_locked", "The participant has already completed a task");
    }
    // A team's only member caused its deductions, which switching must not erase.
    const [sourceTeam] = await listTeamsById(transaction, [competitorId]);
    if (sourceTeam?.memberCount === 1) {
      const move = { participantId, sourceTeamId: competitorId, targetTeamId: teamId };
      await copyDeductions(transaction, move, "all");
    }
    await updateParticipantCompetitor(transaction, participantId, teamId);
    await updateVacancies(transaction, [competitorId, teamId]);
    await deleteUncollectedGrantsOfParticipant(transaction, participantId);
    await deleteCompetitorIfEmpty(transaction, competitorId);
  });
  publishParticipantChange(context, huntId, actor.userId);
  return requireFound(await findParticipant(context.database, huntId, actor.userId), "participant");
}

export async function setTeamClosed(
  { database, signals }: Context,
  actor: Actor,
  huntId: string,
  isClosed: boolean,
): Promise<Team> {
  const [team] = await database.runTransaction(async (transaction) => {
    const [, { competitorId }] = await lockOwnTeam(transaction, actor, huntId);
    await updateTeamClosed(transaction, competitorId, isClosed);
    return listTeamsById(transaction, [competitorId]);
  });
  signals.publish({ topic: "scores", huntId });
  return requireFound(team, "team");
}
