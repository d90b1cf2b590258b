import { describe, expect, test } from "vitest";

import { createHunt, createLaunchedHunt, type HuntJson, joinHunt } from "../support/fixtures.js";
import {
  addPlayer,
  createTeamGame,
  fetchAsOwner,
  listTeamSizes,
  sendJoin,
} from "../support/roster.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

describe("renaming a team", () => {
  test("may change only the case of its name", async () => {
    const game = await createTeamGame(server);
    await fetchAsOwner(game, "PUT", `/teams/${game.ana.competitorId}/name`, { teamName: "FOXES" });
    expect(await listTeamSizes(game)).toEqual([
      ["FOXES", 2],
      ["Owls", 1],
    ]);
  });

  test("refuses a name that equals another team's", async () => {
    const game = await createTeamGame(server);
    await expect(
      fetchAsOwner(game, "PUT", `/teams/${game.ana.competitorId}/name`, { teamName: " ówls" }),
    ).rejects.toThrow("team_name_taken");
  });
});

describe("prepared teams", () => {
  test("can be added to a draft", async () => {
    const organizer = await createUser(server);
    const { id } = await createHunt(organizer, { teamMode: true });
    await organizer.fetchJson("POST", `/hunts/${id}/teams`, { teamName: "Bears" });
    expect(await organizer.fetchJson("GET", `/hunts/${id}/roster-teams`)).toMatchObject({
      items: [{ name: "Bears", isPrepared: true }],
    });
  });

  test("stay when their last member switches teams", async () => {
    const game = await createTeamGame(server);
    await fetchAsOwner(game, "POST", "/teams", { teamName: "Bears" });
    const { user } = await addPlayer(game, "Dee", "Bears");
    await user.fetchJson("PUT", `/hunts/${game.hunt.id}/team`, { teamName: "Owls" });
    expect(await listTeamSizes(game)).toContainEqual(["Bears", 0]);
  });

  test.each([
    ["Bears", "200"],
    ["Foxes", "409 prepared_team_required"],
    ["Wolves", "409 prepared_team_required"],
  ])("when they are required, joining %s gives %s", async (teamName, expectedOutcome) => {
    const game = await createTeamGame(server);
    await fetchAsOwner(game, "POST", "/teams", { teamName: "Bears" });
    await fetchAsOwner(game, "PATCH", "/joining-rules", { requiresPreparedTeam: true });
    expect(getOutcome(await sendJoin(game, teamName))).toBe(expectedOutcome);
  });

  test("a team with members cannot be deleted", async () => {
    const game = await createTeamGame(server);
    await expect(fetchAsOwner(game, "DELETE", `/teams/${game.cy.competitorId}`)).rejects.toThrow(
      "team_not_empty",
    );
  });
});

describe("switching team mode off", () => {
  test("deletes the prepared teams", async () => {
    const game = await createLaunchedHunt(server, { hunt: { teamMode: true } });
    await fetchAsOwner(game, "POST", "/teams", { teamName: "Bears" });
    await fetchAsOwner(game, "PATCH", "", { teamMode: false });
    expect(await listTeamSizes(game)).toEqual([]);
  });

  test("resets the joining rules for teams", async () => {
    const game = await createLaunchedHunt(server, { hunt: { teamMode: true } });
    const rules = { maxTeamSize: 4, requiresPreparedTeam: true };
    await fetchAsOwner(game, "PATCH", "/joining-rules", rules);
    expect(await fetchAsOwner(game, "PATCH", "", { teamMode: false })).toMatchObject({
      maxTeamSize: null,
      requiresPreparedTeam: false,
    });
  });
});

test("the maximum team size holds under concurrent joins", async () => {
  const game = await createTeamGame(server);
  await fetchAsOwner(game, "PATCH", "/joining-rules", { maxTeamSize: 3 });
  const responses = await Promise.all(Array.from({ length: 5 }, () => sendJoin(game, "Owls")));
  expect(responses.map(getOutcome).sort()).toEqual([
    "200",
    "200",
    "409 team_full",
    "409 team_full",
    "409 team_full",
  ]);
});

describe("closed joining", () => {
  test("refuses a newcomer", async () => {
    const game = await createTeamGame(server);
    await fetchAsOwner(game, "PATCH", "/joining-rules", { isJoiningClosed: true });
    expect(getOutcome(await sendJoin(game, "Owls"))).toBe("409 joining_closed");
  });

  test("admits a player who had left", async () => {
    const game = await createTeamGame(server);
    await game.ana.user.fetchJson("POST", `/hunts/${game.hunt.id}/leave`);
    await fetchAsOwner(game, "PATCH", "/joining-rules", { isJoiningClosed: true });
    expect(await joinHunt(game.ana.user, game.hunt)).toMatchObject({ teamName: "Foxes" });
  });
});

test("only the new code joins once the code is replaced", async () => {
  const game = await createTeamGame(server);
  const hunt = await fetchAsOwner<HuntJson>(game, "POST", "/replace-join-code");
  expect(getOutcome(await sendJoin(game, "Owls"))).toBe("404 unknown_join_code");
  expect(getOutcome(await sendJoin({ ...game, hunt }, "Owls"))).toBe("200");
});
