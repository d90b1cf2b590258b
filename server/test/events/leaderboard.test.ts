import { expect, test } from "vitest";

import { completeTask, createLaunchedHunt, createPlayer, createTask } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { connectUser, subscribeToHunt } from "../support/test-socket.js";

const server = await setUpTestServer();

test("a new subscriber receives the top rows and their own standing", async () => {
  const { hunt, task } = await createLaunchedHunt(server);
  const ana = await createPlayer(server, hunt, { name: "Ana" });
  await completeTask(ana, task);
  const socket = await connectUser(ana);
  socket.send({ type: "subscribe", huntId: hunt.id });
  expect(await socket.waitForMessage("leaderboard")).toMatchObject({
    isSnapshot: true,
    entries: [{ rank: 1, name: "Ana", score: 100 }],
    rankedCount: 1,
    own: { rank: 1, score: 100, pointsBehind: null },
  });
});

test("an overtaken player receives the changed row and their new rank", async () => {
  const { hunt, task, organizer } = await createLaunchedHunt(server);
  const biggerTask = await createTask(organizer, hunt, { points: 160 });
  const ana = await createPlayer(server, hunt, { name: "Ana" });
  const ben = await createPlayer(server, hunt, { name: "Ben" });
  await completeTask(ana, task);
  const socket = await subscribeToHunt(ana, hunt);
  await completeTask(ben, biggerTask);
  expect(await socket.waitForMessage("leaderboard")).toMatchObject({
    entries: [{ rank: 1, name: "Ben", score: 160 }],
    own: { rank: 2, score: 100, pointsBehind: 60 },
  });
});

test("a change of a task's points is pushed", async () => {
  const { hunt, task, organizer } = await createLaunchedHunt(server);
  const ana = await createPlayer(server, hunt);
  await completeTask(ana, task);
  const socket = await subscribeToHunt(ana, hunt);
  await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { points: 50 });
  expect(await socket.waitForMessage("progress")).toMatchObject({
    score: 50,
    completions: [{ pointsAwarded: 50 }],
  });
});

test("deleting a task removes the rows that it alone had scored", async () => {
  const { hunt, task, organizer } = await createLaunchedHunt(server);
  await createTask(organizer, hunt);
  const ana = await createPlayer(server, hunt);
  await completeTask(ana, task);
  const socket = await subscribeToHunt(ana, hunt);
  await organizer.fetchJson("DELETE", `/tasks/${task.id}`);
  expect(await socket.waitForMessage("leaderboard")).toMatchObject({
    removedIds: [expect.any(String)],
    rankedCount: 0,
    own: { rank: null, score: 0 },
  });
});

test("a teammate's completion arrives as progress", async () => {
  const { hunt, task } = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  const ana = await createPlayer(server, hunt, { name: "Ana", teamName: "Owls" });
  const ben = await createPlayer(server, hunt, { teamName: "Owls" });
  const socket = await subscribeToHunt(ben, hunt);
  await completeTask(ana, task);
  expect(await socket.waitForMessage("progress")).toMatchObject({
    score: 100,
    team: { name: "Owls", memberCount: 2 },
    completions: [{ taskId: task.id, displayName: "Ana", isScoring: true }],
  });
});
