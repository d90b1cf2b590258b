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
import type { JsonPage, Method } from "../support/test-user.js";

const server = await setUpTestServer();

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

const REQUESTS = {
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
  prepareTeam: () => ["POST", "/teams", { teamName: "Wolves" }],
  renameTeam: ({ cy }) => ["PUT", `/teams/${cy.competitorId}/name`, { teamName: "Hawks" }],
  deleteTeam: ({ emptyTeamId }) => ["DELETE", `/teams/${emptyTeamId}`],
  closeJoining: () => ["PATCH", "/joining-rules", { isJoiningClosed: true }],
  replaceCode: () => ["POST", "/replace-join-code"],
  invite: () => ["POST", "/organizer-invitations"],
  revokeInvitation: ({ invitationId }) => ["DELETE", `/organizer-invitations/${invitationId}`],
  removeOrganizer: ({ otherOrganizerId }) => ["DELETE", `/organizers/${otherOrganizerId}`],
} satisfies Record<string, BuildRequest>;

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
