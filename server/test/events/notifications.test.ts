import { describe, expect, onTestFinished, test } from "vitest";

import { sendDueReminders } from "../../src/usecases/notifications/reminders.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
} from "../support/fixtures.js";
import { createHuntWithPhoto, postComment } from "../support/photos.js";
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

describe("the recipient's connections are told of a notification that is deleted with", () => {
  test.for([
    ["its withdrawn grant", "PATCH", "/rewards/{rewardId}", { thresholdPoints: 200 }],
    ["its reward", "DELETE", "/rewards/{rewardId}", undefined],
    ["its hunt", "DELETE", "/hunts/{huntId}", undefined],
  ] as const)("%s", async ([, method, template, body]) => {
    const { organizer, hunt, task } = await createLaunchedHunt(server);
    const reward = await createReward(organizer, hunt, { thresholdPoints: 100 });
    const ana = await createPlayer(server, hunt);
    await completeTask(ana, task);
    const socket = await connectUser(ana);
    const path = template.replace("{rewardId}", reward.id).replace("{huntId}", hunt.id);
    await organizer.fetchJson(method, path, body);
    expect(await socket.waitForMessage("inbox")).toEqual({ type: "inbox" });
  });

  test.for([
    ["its comment", "/comments/{commentId}"],
    ["its sender's account", "/me"],
  ] as const)("%s", async ([, template]) => {
    const { ana, ben, photo } = await createHuntWithPhoto(server);
    const comment = await postComment(ben, photo, "Nice");
    const socket = await connectUser(ana);
    await ben.fetchJson("DELETE", template.replace("{commentId}", comment.id));
    expect(await socket.waitForMessage("inbox")).toEqual({ type: "inbox" });
  });
});

test("unblocking a sender tells the user's connections", async () => {
  const { ana, ben } = await createHuntWithPhoto(server);
  await ana.fetchJson("PUT", `/me/blocks/${ben.id}`);
  const socket = await connectUser(ana);
  await ana.fetchJson("DELETE", `/me/blocks/${ben.id}`);
  expect(await socket.waitForMessage("inbox")).toEqual({ type: "inbox" });
});
