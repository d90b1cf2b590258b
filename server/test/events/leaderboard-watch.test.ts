import { expect, test } from "vitest";

import { completeTask, createLaunchedHunt, createPlayer } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt, type TestSocket } from "../support/test-socket.js";

const server = await setUpTestServer();

/** Returns Ana's socket after she has closed the leaderboard and scored, among other subscribers. */
async function scoreWithClosedLeaderboard(otherSubscriberCount: number): Promise<TestSocket> {
  const { hunt, task, organizer } = await createLaunchedHunt(server);
  await Promise.all(
    Array.from({ length: otherSubscriberCount }, () => subscribeToHunt(organizer, hunt)),
  );
  const ana = await createPlayer(server, hunt, { name: "Ana" });
  const socket = await subscribeToHunt(ana, hunt);
  socket.send({ type: "watchLeaderboard", isOpen: false });
  socket.send({ type: "ping" });
  await socket.waitForMessage("pong");
  await completeTask(ana, task);
  return socket;
}

test("in a small hunt, a closed leaderboard still receives the rows", async () => {
  const socket = await scoreWithClosedLeaderboard(1);
  expect((await socket.waitForMessage("leaderboard")).entries).toMatchObject([{ name: "Ana" }]);
});

test("in a large hunt, a closed leaderboard receives only the own standing", async () => {
  const socket = await scoreWithClosedLeaderboard(200);
  const { own, entries } = await socket.waitForMessage("leaderboard");
  expect([own?.rank, entries]).toEqual([1, undefined]);
});

test("opening the leaderboard again brings a snapshot", async () => {
  const socket = await scoreWithClosedLeaderboard(200);
  await socket.waitForMessage("leaderboard");
  socket.send({ type: "watchLeaderboard", isOpen: true });
  expect(await socket.waitForMessage("leaderboard")).toMatchObject({
    isSnapshot: true,
    entries: [{ name: "Ana" }],
  });
});
