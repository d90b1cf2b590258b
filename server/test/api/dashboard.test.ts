import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

import type { Dashboard } from "../../src/gateways/schemas/dashboard.js";
import { mergeCountChanges } from "../../src/repositories/dashboard.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  type LaunchedHunt,
  sendCompletion,
} from "../support/fixtures.js";
import { createHuntWithPhoto } from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { createUser, getOutcome, type Json, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

const REJECTION = { status: "rejected", reason: "The photo is black" };

function getDashboard({ organizer, hunt }: LaunchedHunt): Promise<Json<typeof Dashboard>> {
  return organizer.fetchJson("GET", `/hunts/${hunt.id}/dashboard`);
}

/** Ana of the Owls has completed the task at 09:30, in a hunt that started at 09:00. */
async function createGame(): Promise<LaunchedHunt & { ana: TestUser; completionPath: string }> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  const ana = await createPlayer(server, game.hunt, { teamName: "Owls" });
  const { completion } = await completeTask(ana, game.task);
  return { ...game, ana, completionPath: `/completions/${completion.id}` };
}

test("counts players, completions and photos", async () => {
  expect(await getDashboard(await createHuntWithPhoto(server))).toMatchObject({
    playerCount: 2,
    completionCount: 1,
    photoCount: 1,
  });
});

test("counts a team once per task", async () => {
  const game = await createGame();
  await completeTask(await createPlayer(server, game.hunt, { teamName: "Owls" }), game.task);
  expect(await getDashboard(game)).toMatchObject({
    competitorCount: 1,
    completionCount: 2,
    tasks: [{ taskId: game.task.id, competitorCount: 1 }],
  });
});

test("counts a flagged completion until it is reviewed", async () => {
  const game = await createGame();
  const task = await createTask(game.organizer, game.hunt, { type: "gps" });
  const { completion } = await completeTask(game.ana, task, {
    lat: 0,
    lng: 0,
    isLocationMocked: true,
  });
  expect(await getDashboard(game)).toMatchObject({ pendingReviewCount: 1 });
  await game.organizer.fetchJson("PATCH", `/completions/${completion.id}`, {});
  expect(await getDashboard(game)).toMatchObject({ pendingReviewCount: 0 });
});

test.each([
  ["2030-06-01T09:30:00Z", 300_000, [0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0]],
  ["2030-06-01T10:30:00Z", 600_000, [0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0]],
  ["2030-06-05T00:00:00Z", 600_000, [0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0]],
])("at %s, the activity has buckets of %i ms", async (time, bucketMs, completionCounts) => {
  const game = await createGame();
  server.clock.setTime(time);
  expect((await getDashboard(game)).activity).toEqual({
    startsAt: "2030-06-01T09:00:00.000Z",
    bucketMs,
    completionCounts,
  });
});

test("the activity of a long hunt covers its last 12 days", async () => {
  const game = await createLaunchedHunt(server, { hunt: { startsAt: "2030-01-01T09:00:00Z" } });
  await completeTask(await createPlayer(server, game.hunt), game.task);
  expect((await getDashboard(game)).activity).toEqual({
    startsAt: "2030-05-21T09:00:00.000Z",
    bucketMs: 86_400_000,
    completionCounts: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
  });
});

describe.each([
  ["unmerged", (): Promise<void> => Promise.resolve()],
  ["merged", (): Promise<void> => mergeCountChanges(server.context.database)],
])("with %s counts", (_, settleCounts) => {
  test("a rejected completion is not counted", async () => {
    const game = await createGame();
    await settleCounts();
    await game.organizer.fetchJson("PATCH", game.completionPath, REJECTION);
    await settleCounts();
    expect(await getDashboard(game)).toMatchObject({ completionCount: 0, tasks: [] });
  });

  test("a restored completion is counted again", async () => {
    const game = await createGame();
    await game.organizer.fetchJson("PATCH", game.completionPath, REJECTION);
    await settleCounts();
    await game.organizer.fetchJson("PATCH", game.completionPath, { status: "accepted" });
    await settleCounts();
    expect(await getDashboard(game)).toMatchObject({
      completionCount: 1,
      tasks: [{ competitorCount: 1 }],
    });
  });

  test("a deleted task's completions are not counted", async () => {
    const game = await createGame();
    await createTask(game.organizer, game.hunt);
    await settleCounts();
    await game.organizer.fetchJson("DELETE", `/tasks/${game.task.id}`);
    await settleCounts();
    expect(await getDashboard(game)).toMatchObject({ completionCount: 0, tasks: [] });
  });
});

test("merges that race with completions count each of them once", async () => {
  const game = await createLaunchedHunt(server);
  const players = await Promise.all(
    Array.from({ length: 8 }, () => createPlayer(server, game.hunt)),
  );
  await Promise.all(
    players.map(async (player) => {
      await completeTask(player, game.task);
      await mergeCountChanges(server.context.database);
    }),
  );
  expect(await getDashboard(game)).toMatchObject({
    completionCount: 8,
    tasks: [{ competitorCount: 8 }],
  });
});

test("a wrong answer says how many competitors accepting it would credit", async () => {
  const { organizer, hunt, task } = await createLaunchedHunt(server);
  const ana = await createPlayer(server, hunt);
  await sendCompletion(ana, task, { answer: "Louvre" });
  await completeTask(ana, task);
  await sendCompletion(await createPlayer(server, hunt), task, { answer: "Louvre" });
  expect(await organizer.fetchJson("GET", `/hunts/${hunt.id}/wrong-answers`)).toMatchObject({
    items: [{ competitorCount: 2, uncreditedCount: 1 }],
  });
});

test("only organizers receive activity events", async () => {
  const { organizer, hunt, task } = await createLaunchedHunt(server);
  const ana = await createPlayer(server, hunt);
  const playerSocket = await subscribeToHunt(ana, hunt);
  const organizerSocket = await subscribeToHunt(organizer, hunt);
  await organizerSocket.waitForMessage("activity");

  await completeTask(ana, task);
  await organizerSocket.waitForMessage("activity");
  playerSocket.send({ type: "ping" });
  await playerSocket.waitForMessage("pong");

  expect(playerSocket.messages.map(({ type }) => type)).not.toContain("activity");
});

test.each([
  ["owner", "200"],
  ["coOrganizer", "200"],
  ["player", "403 forbidden"],
  ["nonMember", "404 not_found"],
] as const)("the %s gets %s", async (role, outcome) => {
  const { organizer, hunt, ana } = await createGame();
  const coOrganizer = await createUser(server);
  await server.context.database.execute(sql`
    INSERT INTO organizers (hunt_id, user_id, joined_at) VALUES (${hunt.id}, ${coOrganizer.id}, now())`);
  const users = { owner: organizer, coOrganizer, player: ana, nonMember: await createUser(server) };
  expect(getOutcome(await users[role].sendRequest("GET", `/hunts/${hunt.id}/dashboard`))).toBe(
    outcome,
  );
});

test("a task's completion rate stays within 100% after a scoring player leaves", async () => {
  const { hunt, organizer, task } = await createLaunchedHunt(server);
  const [ana, ben] = [await createPlayer(server, hunt), await createPlayer(server, hunt)];
  await completeTask(ana, task);
  await completeTask(ben, task);
  await ben.fetchJson("POST", `/hunts/${hunt.id}/leave`);
  expect(await organizer.fetchJson("GET", `/hunts/${hunt.id}/dashboard`)).toMatchObject({
    playerCount: 1,
    competitorCount: 2,
    tasks: [{ competitorCount: 2 }],
  });
});
