import type { LightMyRequestResponse } from "fastify";

import type { NewOrganizerInvitation } from "../../src/gateways/schemas/organizers.js";
import type { AuditEntry } from "../../src/gateways/schemas/review.js";
import type { RewardWithGrant } from "../../src/gateways/schemas/rewards.js";
import type { RosterTeam } from "../../src/gateways/schemas/roster.js";
import {
  createLaunchedHunt,
  type HuntJson,
  joinHunt,
  type LaunchedHunt,
  type TaskFields,
} from "./fixtures.js";
import type { TestServer } from "./test-server.js";
import { createUser, type Json, type JsonPage, type Method, type TestUser } from "./test-user.js";

export interface JoinedPlayer {
  user: TestUser;
  participantId: string;
  competitorId: string;
}

export async function addPlayer(
  { organizer, hunt }: LaunchedHunt,
  name: string,
  teamName?: string,
): Promise<JoinedPlayer> {
  const user = await createUser(organizer.server, name);
  const { id, competitorId } = await joinHunt(user, hunt, teamName);
  return { user, participantId: id, competitorId };
}

export interface TeamGame extends LaunchedHunt {
  ana: JoinedPlayer;
  ben: JoinedPlayer;
  cy: JoinedPlayer;
}

/** A team hunt with a 100-point task. Ana and Ben are the Foxes, and Cy is the Owls. */
export async function createTeamGame(server: TestServer, task?: TaskFields): Promise<TeamGame> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true }, task });
  const ana = await addPlayer(game, "Ana", "Foxes");
  const ben = await addPlayer(game, "Ben", "Foxes");
  return { ...game, ana, ben, cy: await addPlayer(game, "Cy", "Owls") };
}

/** Sends the owner's request to a path under the hunt, and throws unless it succeeds. */
export function fetchAsOwner<Body = unknown>(
  { organizer, hunt }: LaunchedHunt,
  method: Method,
  path: string,
  payload?: object,
): Promise<Body> {
  return organizer.fetchJson(method, `/hunts/${hunt.id}${path}`, payload);
}

/** Sends a new user's request to join. */
export async function sendJoin(
  { organizer, hunt }: LaunchedHunt,
  teamName?: string,
): Promise<LightMyRequestResponse> {
  const user = await createUser(organizer.server);
  return user.sendRequest("POST", "/participants", { joinCode: hunt.joinCode, teamName });
}

export async function listTeamSizes(game: LaunchedHunt): Promise<[string, number][]> {
  const { items } = await fetchAsOwner<JsonPage<typeof RosterTeam>>(game, "GET", "/roster-teams");
  return items.map(({ name, memberCount }) => [name, memberCount]);
}

export function inviteOrganizer(game: LaunchedHunt): Promise<Json<typeof NewOrganizerInvitation>> {
  return fetchAsOwner(game, "POST", "/organizer-invitations");
}

export async function addCoOrganizer(game: LaunchedHunt, name = "Cora"): Promise<TestUser> {
  const user = await createUser(game.organizer.server, name);
  await user.fetchJson("POST", "/organizers", { code: (await inviteOrganizer(game)).code });
  return user;
}

export async function listGrantedRewardNames(user: TestUser, hunt: HuntJson): Promise<string[]> {
  const { items } = await user.fetchJson<JsonPage<typeof RewardWithGrant>>(
    "GET",
    `/hunts/${hunt.id}/rewards`,
  );
  return items.filter(({ grant }) => grant !== null).map(({ name }) => name);
}

export async function getLatestAuditEntry(
  game: LaunchedHunt,
): Promise<Json<typeof AuditEntry> | undefined> {
  return (await fetchAsOwner<JsonPage<typeof AuditEntry>>(game, "GET", "/audit-log")).items[0];
}
