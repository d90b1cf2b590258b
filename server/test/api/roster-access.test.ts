import { expect, test } from "vitest";

import type { RosterTeam } from "../../src/gateways/schemas/roster.js";
import {
  addCoOrganizer,
  createTeamGame,
  fetchAsOwner,
  getLatestAuditEntry,
  inviteOrganizer,
  type TeamGame,
} from "../support/roster.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type JsonPage, type Method } from "../support/test-user.js";

const server = await setUpTestServer();

const FORBIDDEN = "403 forbidden";

interface Game extends TeamGame {
  emptyTeamId: string;
  invitationId: string;
  otherOrganizerId: string;
}

type BuildRequest = (game: Game) => [method: Method, path: string, payload?: object];

async function createGame(): Promise<Game> {
  const game = await createTeamGame(server);
  await fetchAsOwner(game, "POST", "/teams", { teamName: "Bears" });
  const { items } = await fetchAsOwner<JsonPage<typeof RosterTeam>>(game, "GET", "/roster-teams");
  return {
    ...game,
    emptyTeamId: items[0]?.id ?? "",
    invitationId: (await inviteOrganizer(game)).id,
    otherOrganizerId: (await addCoOrganizer(game, "Dee")).id,
  };
}

/** Returns the outcomes for a non-member, a player, a co-organizer and the owner. */
async function sendAsEachRole(buildRequest: BuildRequest): Promise<string[]> {
  const game = await createGame();
  const users = [
    await createUser(server),
    game.ben.user,
    await addCoOrganizer(game),
    game.organizer,
  ];
  const [method, path, payload] = buildRequest(game);
  const outcomes: string[] = [];
  for (const user of users) {
    outcomes.push(
      getOutcome(await user.sendRequest(method, `/hunts/${game.hunt.id}${path}`, payload)),
    );
  }
  return outcomes;
}

const REQUESTS = {
  listPlayers: () => ["GET", "/participants"],
  listTeams: () => ["GET", "/roster-teams"],
  listOrganizers: () => ["GET", "/organizers"],
  listInvitations: () => ["GET", "/organizer-invitations"],
  renamePlayer: ({ ana }) => [
    "PUT",
    `/participants/${ana.participantId}/name`,
    { displayName: "A" },
  ],
  movePlayer: ({ ana, cy }) => [
    "PUT",
    `/participants/${ana.participantId}/team`,
    { teamId: cy.competitorId },
  ],
  removePlayer: ({ ana }) => [
    "PUT",
    `/participants/${ana.participantId}/removal`,
    { isRemoved: true },
  ],
  disqualify: ({ cy }) => [
    "PUT",
    `/competitors/${cy.competitorId}/disqualification`,
    { isDisqualified: true },
  ],
  prepareTeam: () => ["POST", "/teams", { teamName: "Wolves" }],
  renameTeam: ({ cy }) => ["PUT", `/teams/${cy.competitorId}/name`, { teamName: "Hawks" }],
  deleteTeam: ({ emptyTeamId }) => ["DELETE", `/teams/${emptyTeamId}`],
  closeJoining: () => ["PATCH", "/joining-rules", { isJoiningClosed: true }],
  replaceCode: () => ["POST", "/replace-join-code"],
  leave: () => ["POST", "/leave"],
  invite: () => ["POST", "/organizer-invitations"],
  revokeInvitation: ({ invitationId }) => ["DELETE", `/organizer-invitations/${invitationId}`],
  removeOrganizer: ({ otherOrganizerId }) => ["DELETE", `/organizers/${otherOrganizerId}`],
  transfer: ({ otherOrganizerId }) => ["POST", "/transfer", { ownerId: otherOrganizerId }],
} satisfies Record<string, BuildRequest>;

test.each<[keyof typeof REQUESTS, string, string, string]>([
  ["listPlayers", FORBIDDEN, "200", "200"],
  ["listTeams", FORBIDDEN, "200", "200"],
  ["listOrganizers", FORBIDDEN, "200", "200"],
  ["renamePlayer", FORBIDDEN, "204", "204"],
  ["movePlayer", FORBIDDEN, "204", "204"],
  ["removePlayer", FORBIDDEN, "204", "204"],
  ["disqualify", FORBIDDEN, "204", "204"],
  ["renameTeam", FORBIDDEN, "204", "204"],
  ["closeJoining", FORBIDDEN, "200", "200"],
  ["replaceCode", FORBIDDEN, "200", "200"],
  // The owner repeats what the co-organizer has just done.
  ["prepareTeam", FORBIDDEN, "204", "409 team_name_taken"],
  ["deleteTeam", FORBIDDEN, "204", "404 not_found"],
  ["leave", "204", FORBIDDEN, FORBIDDEN],
  ["listInvitations", FORBIDDEN, FORBIDDEN, "200"],
  ["invite", FORBIDDEN, FORBIDDEN, "201"],
  ["revokeInvitation", FORBIDDEN, FORBIDDEN, "204"],
  ["removeOrganizer", FORBIDDEN, FORBIDDEN, "204"],
  ["transfer", FORBIDDEN, FORBIDDEN, "200"],
])("%s gives a player %s, a co-organizer %s and the owner %s", async (name, ...expected) => {
  expect(await sendAsEachRole(REQUESTS[name])).toEqual(["404 not_found", ...expected]);
});

test.each<[keyof typeof REQUESTS, string]>([
  ["renamePlayer", "player_renamed"],
  ["movePlayer", "player_moved"],
  ["removePlayer", "player_removed"],
  ["prepareTeam", "team_prepared"],
  ["renameTeam", "team_renamed"],
  ["deleteTeam", "team_deleted"],
  ["closeJoining", "joining_closed"],
  ["replaceCode", "join_code_replaced"],
  ["invite", "organizer_invited"],
  ["revokeInvitation", "invitation_revoked"],
  ["removeOrganizer", "organizer_removed"],
])("%s is recorded as %s", async (name, action) => {
  const game = await createGame();
  const buildRequest: BuildRequest = REQUESTS[name];
  await fetchAsOwner(game, ...buildRequest(game));
  expect(await getLatestAuditEntry(game)).toMatchObject({ action, actorName: "Olga" });
});
