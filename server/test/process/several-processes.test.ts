import { once } from "node:events";

import sql from "sql-template-tag";
import { afterAll, expect, test } from "vitest";

import { sendDueReminders } from "../../src/usecases/notifications/reminders.js";
import { completeTask, createLaunchedHunt, createPlayer } from "../support/fixtures.js";
import { setUpTestServer, startTestServer } from "../support/test-server.js";
import { connectUser, subscribeToHunt } from "../support/test-socket.js";
import { createUser, getOutcome, TestUser } from "../support/test-user.js";

// The two servers have their own pools, listeners and caches, and share only the database.
const firstServer = await setUpTestServer();
const secondServer = await startTestServer(firstServer.config, firstServer.clock);
afterAll(() => secondServer.close());

function useSecondServer({ id, token, deviceCredential }: TestUser): TestUser {
  return new TestUser(secondServer, id, token, deviceCredential);
}

/** Cuts both LISTEN connections, and runs `work` before they are back. */
async function runWhileDisconnected(work: () => Promise<unknown>): Promise<void> {
  const buses = [firstServer.context.signals, secondServer.context.signals];
  const disconnections = buses.map((bus) => once(bus, "disconnect"));
  const reconnections = buses.map((bus) => once(bus, "reconnect"));
  await firstServer.context.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'waypost_signals'`);
  await Promise.all(disconnections);
  await work();
  await Promise.all(reconnections);
}

async function subscribePlayerOnSecondServer(): Promise<{
  socket: Awaited<ReturnType<typeof subscribeToHunt>>;
  completeOnFirstServer: () => Promise<unknown>;
}> {
  const { hunt, task } = await createLaunchedHunt(firstServer);
  const player = await createPlayer(firstServer, hunt);
  const socket = await subscribeToHunt(player, hunt, secondServer);
  return { socket, completeOnFirstServer: () => completeTask(player, task) };
}

const LEADER_STANDING = { rank: 1, score: 100, pointsBehind: null };

test("a completion on one server reaches a client of the other", async () => {
  const { socket, completeOnFirstServer } = await subscribePlayerOnSecondServer();
  await completeOnFirstServer();
  expect((await socket.waitForMessage("leaderboard")).own).toEqual(LEADER_STANDING);
});

test("a completion made while the LISTEN connection is cut reaches the other's client", async () => {
  const { socket, completeOnFirstServer } = await subscribePlayerOnSecondServer();
  await runWhileDisconnected(completeOnFirstServer);
  const { own } = await socket.waitForMessage("leaderboard", (message) => message.own?.score !== 0);
  expect(own).toEqual(LEADER_STANDING);
});

test("a client is told to refetch after the LISTEN connection was cut", async () => {
  const { socket } = await subscribePlayerOnSecondServer();
  await runWhileDisconnected(() => Promise.resolve());
  expect(await socket.waitForMessage("leaderboard")).toMatchObject({ isSnapshot: true });
});

test("signals flow again after the LISTEN connection was cut", async () => {
  const { hunt, organizer } = await createLaunchedHunt(firstServer);
  await runWhileDisconnected(() => Promise.resolve());
  const socket = await subscribeToHunt(organizer, hunt, secondServer);
  await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { title: "Renamed" });
  const message = await socket.waitForMessage("hunt", ({ hunt }) => hunt.title !== "Old Town Dash");
  expect(message.hunt.title).toBe("Renamed");
});

test("a sign-out on one server closes the socket on the other and refuses the token there", async () => {
  const user = await createUser(firstServer);
  const socket = await connectUser(user, secondServer);
  await user.fetchJson("DELETE", "/sessions/current");
  expect(await socket.closeCode).toBe(4401);
  expect(getOutcome(await useSecondServer(user).sendRequest("GET", "/me"))).toBe(
    "401 unauthenticated",
  );
});

test("a sign-out while the LISTEN connection is cut applies on the other server", async () => {
  const user = await createUser(firstServer);
  await useSecondServer(user).fetchJson("GET", "/me");
  await runWhileDisconnected(async () => {
    await user.fetchJson("DELETE", "/sessions/current");
    expect(getOutcome(await useSecondServer(user).sendRequest("GET", "/me"))).toBe(
      "401 unauthenticated",
    );
  });
});

test("wrong join codes on both servers count towards one limit", async () => {
  const user = await createUser(firstServer);
  for (let index = 0; index < 10; index++) {
    await user.sendRequest("GET", "/join-codes/000000");
    await useSecondServer(user).sendRequest("GET", "/join-codes/000000");
  }
  expect(getOutcome(await user.sendRequest("GET", "/join-codes/000000"))).toBe("429 rate_limited");
});

test("a job that both servers run at once notifies a player once", async () => {
  const { hunt } = await createLaunchedHunt(firstServer);
  const player = await createPlayer(firstServer, hunt);
  firstServer.clock.setTime("2030-06-01T10:50:00Z");
  await Promise.all([
    sendDueReminders(firstServer.context),
    sendDueReminders(secondServer.context),
  ]);
  expect(await player.fetchJson("GET", "/notifications")).toMatchObject({
    items: [{ kind: "hunt_ending" }],
  });
});
