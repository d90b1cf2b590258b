import sql from "sql-template-tag";
import { expect, test } from "vitest";

import { lockCompetitors } from "../../src/repositories/competitors.js";
import { lockHunt } from "../../src/repositories/hunts.js";
import { notifyAudience } from "../../src/repositories/notifications.js";
import { deleteUser, lockUser } from "../../src/repositories/users.js";
import {
  createLaunchedHunt,
  createPlayer,
  createReward,
  sendCompletion,
} from "../support/fixtures.js";
import { createHuntWithPhoto } from "../support/photos.js";
import { addCoOrganizer } from "../support/roster.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();
const { database } = server.context;

async function waitUntilBlocked(): Promise<void> {
  const countBlockedQueries = (): Promise<number> =>
    database.execute(sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(1);
}

test("both transactions of a deadlock commit", async () => {
  const [ana, ben] = [await createUser(server), await createUser(server)];
  let opposingTransaction: Promise<void> | undefined;
  await database.runTransaction(async (transaction) => {
    await lockUser(transaction, ana.id);
    if (!opposingTransaction) {
      opposingTransaction = database.runTransaction(async (opposing) => {
        await lockUser(opposing, ben.id);
        await lockUser(opposing, ana.id);
      });
      await waitUntilBlocked();
    }
    await lockUser(transaction, ben.id);
  });
  await expect(opposingTransaction).resolves.toBeUndefined();
});

test("a request succeeds while a user whom it notifies is being deleted", async () => {
  const game = await createHuntWithPhoto(server);
  const coOrganizer = await addCoOrganizer(game);
  const { response } = await database.runTransaction(async (transaction) => {
    await deleteUser(transaction, coOrganizer.id);
    const path = `/photos/${game.photo.id}/reports`;
    const response = game.ben.sendRequest("POST", path, { reason: "spam" }).then(getOutcome);
    await waitUntilBlocked();
    return { response };
  });
  expect(await response).toBe("204");
});

test("a completion succeeds while a teammate who earns its reward is being deleted", async () => {
  const { hunt, task, organizer } = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  await createReward(organizer, hunt, { thresholdPoints: 1 });
  const ana = await createPlayer(server, hunt, { teamName: "Foxes" });
  const ben = await createPlayer(server, hunt, { teamName: "Foxes" });
  const { response } = await database.runTransaction(async (transaction) => {
    await deleteUser(transaction, ben.id);
    const response = sendCompletion(ana, task).then(getOutcome);
    await waitUntilBlocked();
    return { response };
  });
  expect(await response).toBe("200");
});

test("an account deletion that waits for a hunt does not block notifying its players", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const player = await createPlayer(server, hunt);
  const { response } = await database.runTransaction(async (transaction) => {
    await lockHunt(transaction, hunt.id);
    const response = player.sendRequest("DELETE", "/me").then(getOutcome);
    await waitUntilBlocked();
    await transaction.execute(sql`SELECT FROM users WHERE id = ${player.id} FOR KEY SHARE NOWAIT`);
    const createdAt = server.clock.getTime();
    const notification = { kind: "hunt_ending", huntId: hunt.id, createdAt } as const;
    await notifyAudience(transaction, { type: "players" }, notification);
    return { response };
  });
  expect(await response).toBe("204");
});

test("a completion that races with an early end is retried, so that it counts as late", async () => {
  const { hunt, task } = await createLaunchedHunt(server);
  const player = await createPlayer(server, hunt);
  const { response } = await database.runTransaction(async (transaction) => {
    server.clock.setTime("2030-06-01T10:00:00Z");
    const endsAt = server.clock.getTime();
    await transaction.execute(sql`UPDATE hunts SET ends_at = ${endsAt} WHERE id = ${hunt.id}`);
    await lockCompetitors(transaction, hunt.id);
    const completedAt = "2030-06-01T09:59:00Z";
    const response = sendCompletion(player, task, { completedAt }).then(getOutcome);
    await waitUntilBlocked();
    return { response };
  });
  expect(await response).toBe("503 service_unavailable");
});
