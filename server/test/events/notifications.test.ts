import { expect, onTestFinished, test } from "vitest";

import { sendDueReminders } from "../../src/usecases/notifications/reminders.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
} from "../support/fixtures.js";
import { setUpTestServer, startTestServer } from "../support/test-server.js";
import { connectUser } from "../support/test-socket.js";

const server = await setUpTestServer();

test("a notification reaches the recipient's unsubscribed connections in every process", async () => {
  const otherServer = await startTestServer(server.config, server.clock);
  onTestFinished(() => otherServer.close());
  const { organizer, hunt, task } = await createLaunchedHunt(server);
  await createReward(organizer, hunt, { name: "Mug", thresholdPoints: 100 });
  const ana = await createPlayer(server, hunt);
  const sockets = [await connectUser(ana), await connectUser(ana, otherServer)];
  await completeTask(ana, task);
  for (const socket of sockets) {
    const { notification } = await socket.waitForMessage("notification");
    expect(notification).toMatchObject({ kind: "reward_earned", text: "Mug", isRead: false });
  }
});

test("a reminder reaches the players and not the organizer", async () => {
  const { organizer, hunt } = await createLaunchedHunt(server);
  const playerSocket = await connectUser(await createPlayer(server, hunt));
  const organizerSocket = await connectUser(organizer);
  server.clock.setTime("2030-06-01T10:45:00Z");
  await sendDueReminders(server.context);
  await playerSocket.waitForMessage("notification");
  organizerSocket.send({ type: "ping" });
  await organizerSocket.waitForMessage("pong");
  expect(organizerSocket.messages.map(({ type }) => type)).toEqual(["authenticated", "pong"]);
});

test("marking notifications read tells the user's connections", async () => {
  const { organizer, hunt, task } = await createLaunchedHunt(server);
  await createReward(organizer, hunt, { thresholdPoints: 100 });
  const ana = await createPlayer(server, hunt);
  await completeTask(ana, task);
  const socket = await connectUser(ana);
  await ana.fetchJson("POST", "/notifications/read");
  expect(await socket.waitForMessage("inbox")).toEqual({ type: "inbox" });
});
