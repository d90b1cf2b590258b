import { describe, expect, test } from "vitest";

import type { Team } from "../../src/gateways/schemas/participants.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  getProgress,
  getRanking,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

/** A team hunt with a 50-point task, in which Ana and Ben are the team Red Fox. */
async function createTeamGame(): Promise<LaunchedHunt & { ana: TestUser; ben: TestUser }> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true }, task: { points: 50 } });
  const ana = await createPlayer(server, game.hunt, { name: "Ana", teamName: "Red Fox" });
  const ben = await createPlayer(server, game.hunt, { name: "Ben", teamName: "Red Fox" });
  return { ...game, ana, ben };
}

describe("joining", () => {
  test("a name with other spacing and case joins the existing team", async () => {
    const { hunt, organizer } = await createTeamGame();
    await createPlayer(server, hunt, { teamName: " red  fox" });
    expect(await organizer.fetchJson("GET", `/hunts/${hunt.id}/teams`)).toMatchObject({
      items: [{ name: "Red Fox", memberCount: 3 }],
    });
  });

  test("team mode needs a team name", async () => {
    const { hunt } = await createTeamGame();
    const user = await createUser(server);
    expect(
      getOutcome(await user.sendRequest("POST", "/participants", { joinCode: hunt.joinCode })),
    ).toBe("422 team_name_required");
  });

  test("a closed team refuses newcomers", async () => {
    const { hunt, ana } = await createTeamGame();
    await ana.fetchJson("PATCH", `/hunts/${hunt.id}/team`, { isClosed: true });
    const user = await createUser(server);
    const response = await user.sendRequest("POST", "/participants", {
      joinCode: hunt.joinCode,
      teamName: "Red Fox",
    });
    expect(getOutcome(response)).toBe("409 team_closed");
  });

  test("a search finds teams by part of the name, with % as plain text", async () => {
    const { hunt } = await createTeamGame();
    await createPlayer(server, hunt, { teamName: "100% Café" });
    const user = await createUser(server);
    const path = `/join-codes/${hunt.joinCode ?? ""}/teams?search=${encodeURIComponent("% cafe")}`;
    expect(await user.fetchJson("GET", path)).toMatchObject({ items: [{ name: "100% Café" }] });
  });

  test("pages list the teams by name", async () => {
    const { hunt, ana } = await createTeamGame();
    await createPlayer(server, hunt, { teamName: "Owls" });
    const path = `/hunts/${hunt.id}/teams?limit=1`;
    const firstPage = await ana.fetchJson<JsonPage<typeof Team>>("GET", path);
    const lastPage = await ana.fetchJson("GET", `${path}&cursor=${firstPage.nextCursor ?? ""}`);
    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ name: "Owls" }] },
      { items: [{ name: "Red Fox" }], nextCursor: null },
    ]);
  });
});

describe("switching", () => {
  test("a player switches teams before their first completion", async () => {
    const { hunt, task, ana, ben } = await createTeamGame();
    await completeTask(ana, task);
    expect(
      await ben.fetchJson("PUT", `/hunts/${hunt.id}/team`, { teamName: "Owls" }),
    ).toMatchObject({ teamName: "Owls", score: 0 });
  });

  test("a player cannot switch after their first completion", async () => {
    const { hunt, task, ana } = await createTeamGame();
    await completeTask(ana, task);
    expect(
      getOutcome(await ana.sendRequest("PUT", `/hunts/${hunt.id}/team`, { teamName: "Owls" })),
    ).toBe("409 team_switch_locked");
  });

  test("a team that everyone left is gone", async () => {
    const { hunt, ana, ben } = await createTeamGame();
    await ana.fetchJson("PUT", `/hunts/${hunt.id}/team`, { teamName: "Owls" });
    await ben.fetchJson("PUT", `/hunts/${hunt.id}/team`, { teamName: "Owls" });
    expect(await ana.fetchJson("GET", `/hunts/${hunt.id}/teams`)).toMatchObject({
      items: [{ name: "Owls", memberCount: 2 }],
    });
  });
});

describe("scoring", () => {
  test("a teammate's later completion is stored with 0 points", async () => {
    const { task, ana, ben } = await createTeamGame();
    await completeTask(ana, task);
    expect(await completeTask(ben, task)).toMatchObject({
      score: 50,
      completion: { pointsAwarded: 0 },
    });
  });

  test("5 concurrent completions from each of two teammates gain 50 points", async () => {
    const { hunt, task, ana, ben } = await createTeamGame();
    await Promise.all(
      [ana, ben].flatMap((player) => Array.from({ length: 5 }, () => completeTask(player, task))),
    );
    expect(await getRanking(ana, hunt)).toEqual([["Red Fox", 50]]);
  });

  test("progress names the teammate who completed a task", async () => {
    const { hunt, task, ana, ben } = await createTeamGame();
    await completeTask(ana, task);
    expect(await getProgress(ben, hunt)).toMatchObject({
      score: 50,
      completions: [{ displayName: "Ana", pointsAwarded: 50 }],
    });
  });
});

test("a team's only member takes its hint costs along when switching teams", async () => {
  const { hunt, task } = await createLaunchedHunt(server, {
    hunt: { teamMode: true },
    task: { hint: "It is in Paris", hintCost: 30 },
  });
  const ana = await createPlayer(server, hunt, { teamName: "Owls" });
  await ana.fetchJson("POST", `/tasks/${task.id}/open-hint`);
  await ana.fetchJson("PUT", `/hunts/${hunt.id}/team`, { teamName: "Foxes" });
  expect((await completeTask(ana, task)).score).toBe(70);
});
