import { expect, test } from "vitest";

import { sendDueReminders } from "../../src/usecases/notifications/reminders.js";
import { createLaunchedHunt, createPlayer } from "../support/fixtures.js";
import { listNotificationKinds } from "../support/notifications.js";
import { setUpTestServer } from "../support/test-server.js";
import type { TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

interface JoinedHunt {
  ana: TestUser;
  editHunt: (changes: object) => Promise<unknown>;
}

/** Ana joins a hunt that runs from `startTime` to 11:00. It is 09:30. */
async function joinHuntStartingAt(startTime: string): Promise<JoinedHunt> {
  const { organizer, hunt } = await createLaunchedHunt(server, {
    hunt: { startsAt: `2030-06-01T${startTime}:00Z` },
  });
  return {
    ana: await createPlayer(server, hunt),
    editHunt: (changes) => organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, changes),
  };
}

function runJobAt(time: string): Promise<void> {
  server.clock.setTime(`2030-06-01T${time}:00Z`);
  return sendDueReminders(server.context);
}

test("concurrent and repeated jobs send the start reminder once", async () => {
  const { ana } = await joinHuntStartingAt("10:00");
  await Promise.all([runJobAt("10:00"), runJobAt("10:00")]);
  await runJobAt("10:01");
  expect(await listNotificationKinds(ana)).toEqual(["hunt_started"]);
});

test("a player who joins a running hunt gets no start reminder", async () => {
  const { ana } = await joinHuntStartingAt("09:00");
  await runJobAt("09:31");
  expect(await listNotificationKinds(ana)).toEqual([]);
});

test("a tour has no end reminder", async () => {
  const { hunt } = await createLaunchedHunt(server, { hunt: { format: "tour" } });
  const visitor = await createPlayer(server, hunt);
  await runJobAt("10:45");
  expect(await listNotificationKinds(visitor)).toEqual([]);
});

test("the end reminder is sent 15 minutes before the end", async () => {
  const { ana } = await joinHuntStartingAt("09:00");
  await runJobAt("10:44");
  expect(await listNotificationKinds(ana)).toEqual([]);
  await runJobAt("10:45");
  expect(await listNotificationKinds(ana)).toEqual(["hunt_ending"]);
});

test("a hunt of 15 minutes has no end reminder", async () => {
  const { ana } = await joinHuntStartingAt("10:45");
  await runJobAt("10:45");
  await runJobAt("10:50");
  expect(await listNotificationKinds(ana)).toEqual(["hunt_started"]);
});

test("no reminder is sent after the end", async () => {
  const { ana } = await joinHuntStartingAt("10:00");
  await runJobAt("11:00");
  expect(await listNotificationKinds(ana)).toEqual([]);
});

test("the job of a postponed start sends nothing", async () => {
  const { ana, editHunt } = await joinHuntStartingAt("10:00");
  await editHunt({ startsAt: "2030-06-01T10:20:00Z" });
  await runJobAt("10:00");
  expect(await listNotificationKinds(ana)).toEqual([]);
});

test("moving the start into the past sends the start reminder at once", async () => {
  const { ana, editHunt } = await joinHuntStartingAt("10:00");
  await editHunt({ startsAt: "2030-06-01T09:29:00Z" });
  expect(await listNotificationKinds(ana)).toEqual(["hunt_started"]);
});

test("an extended hunt reminds of its new end", async () => {
  const { ana, editHunt } = await joinHuntStartingAt("09:00");
  await runJobAt("10:45");
  await editHunt({ endsAt: "2030-06-01T12:00:00Z" });
  await runJobAt("11:45");
  expect(await listNotificationKinds(ana)).toEqual(["hunt_ending", "hunt_ending"]);
});
