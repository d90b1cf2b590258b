import { Type } from "typebox";

import { normalizeAnswer } from "../../domain/answers.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import { assertNotEnded, type Hunt } from "../../domain/hunts.js";
import { assertTeamMode, type Participant, type Team } from "../../domain/participants.js";
import type { RosterTeam } from "../../domain/roster.js";
import { createOptionalText, TimeAndIdKey } from "../../domain/value-schemas.js";
import { deleteCompetitorIfEmpty, lockCompetitors } from "../../repositories/competitors.js";
import { hasParticipantCompletions } from "../../repositories/completions.js";
import type { Queryable, Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrantsOfParticipant } from "../../repositories/grants.js";
import { findHunt, lockHunt } from "../../repositories/hunts.js";
import { findParticipant, updateParticipantCompetitor } from "../../repositories/participants.js";
import { copyDeductions, updateVacancies } from "../../repositories/roster-changes.js";
import {
  listTeamMembers,
  listTeams,
  listTeamsById,
  type TeamMember,
  updateTeamClosed,
} from "../../repositories/teams.js";
import { type PlayerMembership, requireMember, requirePlayer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";
import { enterTeam } from "./enter-team.js";
import { checkAdmission, publishParticipantChange, requireHuntByJoinCode } from "./join-hunt.js";

export type TeamPageRequest = PageRequest & { search?: string };

const TeamKey = Type.Tuple([createOptionalText(1000)]);

export function readTeamPage(
  database: Queryable,
  huntId: string,
  {
    search = "",
    isPreparedOnly = false,
    ...pageRequest
  }: TeamPageRequest & { isPreparedOnly?: boolean },
): Promise<Page<RosterTeam>> {
  return readPage(pageRequest, {
    keySchema: TeamKey,
    listRows: (range) =>
      listTeams(database, {
        huntId,
        normalizedSearch: normalizeAnswer(search),
        isPreparedOnly,
        ...range,
      }),
    getKey: ({ normalizedTeamName }) => [normalizedTeamName],
  });
}

export async function listHuntTeams(
  { database }: Context,
  actor: Actor,
  huntId: string,
  request: TeamPageRequest,
): Promise<Page<Team>> {
  const { isOrganizer } = await requireMember(database, actor, huntId);
  const { requiresPreparedTeam } = requireFound(await findHunt(database, huntId), "hunt");
  const isPreparedOnly = requiresPreparedTeam && !isOrganizer;
  return readTeamPage(database, huntId, { ...request, isPreparedOnly });
}

export async function listJoinableTeams(
  context: Context,
  actor: Actor,
  joinCode: string,
  request: TeamPageRequest,
): Promise<Page<Team>> {
  const hunt = await requireHuntByJoinCode(context, actor, joinCode);
  await checkAdmission(context.database, actor, hunt, context.clock.getTime());
  return readTeamPage(context.database, hunt.id, {
    ...request,
    isPreparedOnly: hunt.requiresPreparedTeam,
  });
}

export async function listTeammates(
  { database }: Context,
  actor: Actor,
  huntId: string,
  pageRequest: PageRequest,
): Promise<Page<TeamMember>> {
  const { competitorId } = await requirePlayer(database, actor, huntId);
  return readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listTeamMembers(database, { teamId: competitorId, ...range }),
    getKey: ({ joinedAt, participantId }) => [joinedAt, participantId],
  });
}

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
