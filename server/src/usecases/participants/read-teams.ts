import { Type } from "typebox";

import { normalizeAnswer } from "../../domain/answers.js";
import { requireFound } from "../../domain/errors.js";
import type { Team } from "../../domain/participants.js";
import type { RosterTeam } from "../../domain/roster.js";
import { createOptionalText, TimeAndIdKey } from "../../domain/value-schemas.js";
import type { Queryable } from "../../repositories/database.js";
import { findHunt } from "../../repositories/hunts.js";
import { listTeamMembers, listTeams, type TeamMember } from "../../repositories/teams.js";
import { requireMember, requirePlayer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";
import { checkAdmission, requireHuntByJoinCode } from "./join-hunt.js";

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
