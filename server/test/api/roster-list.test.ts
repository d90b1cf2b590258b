import { expect, test } from "vitest";

import type { RosterPlayer } from "../../src/gateways/schemas/roster.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import type { JsonPage } from "../support/test-user.js";

const server = await setUpTestServer();

/** Zoë of the Foxes joins first and scores 100. Ben of the Owls joins second. */
async function createGame(): Promise<LaunchedHunt> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  const zoe = await createPlayer(server, game.hunt, { name: "Zoë", teamName: "Foxes" });
  await completeTask(zoe, game.task);
  server.clock.setTime("2030-06-01T10:30:00Z");
  await createPlayer(server, game.hunt, { name: "Ben", teamName: "Owls" });
  return game;
}

function listPlayers(
  { organizer, hunt }: LaunchedHunt,
  query = "",
): Promise<JsonPage<typeof RosterPlayer>> {
  return organizer.fetchJson("GET", `/hunts/${hunt.id}/participants?${query}`);
}

test("players are listed newest first with their team and points", async () => {
  expect((await listPlayers(await createGame())).items).toMatchObject([
    { displayName: "Ben", teamName: "Owls", points: 0, completionCount: 0 },
    { displayName: "Zoë", teamName: "Foxes", points: 100, completionCount: 1 },
  ]);
});

test.each([
  ["ZOE", ["Zoë"]],
  ["owl", ["Ben"]],
  ["%", []],
])("searching for %s finds %j", async (search, expectedNames) => {
  const { items } = await listPlayers(await createGame(), `search=${encodeURIComponent(search)}`);
  expect(items.map(({ displayName }) => displayName)).toEqual(expectedNames);
});

test("the next page continues after the cursor", async () => {
  const game = await createGame();
  const { nextCursor } = await listPlayers(game, "limit=1");
  expect(await listPlayers(game, `cursor=${nextCursor}`)).toMatchObject({
    items: [{ displayName: "Zoë" }],
    nextCursor: null,
  });
});
