import type { RosterPlayer, RosterTeam } from "../../domain/roster.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import { listRosterPlayers, type RosterFilter } from "../../repositories/roster.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";
import { readTeamPage, type TeamPageRequest } from "../participants/read-teams.js";

export async function listHuntPlayers(
  { database }: Context,
  actor: Actor,
  huntId: string,
  { search, teamId, status, ...pageRequest }: RosterFilter & PageRequest,
): Promise<Page<RosterPlayer>> {
  await requireOrganizer(database, actor, huntId);
  return readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listRosterPlayers(database, { huntId, search, teamId, status, ...range }),
    getKey: ({ joinedAt, id }) => [joinedAt, id],
  });
}

export async function listRosterTeams(
  { database }: Context,
  actor: Actor,
  huntId: string,
  request: TeamPageRequest,
): Promise<Page<RosterTeam>> {
  await requireOrganizer(database, actor, huntId);
  return readTeamPage(database, huntId, request);
}
