import { randomUUID } from "node:crypto";

import sql, { raw } from "sql-template-tag";
import { describe, expect, test } from "vitest";

import type { OwnedHunt } from "../../src/gateways/schemas/users.js";
import { createRecoveryCode, sendRestore, sendSignIn } from "../support/accounts.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
  createTask,
  getRanking,
  type HuntJson,
  joinHunt,
  sendCompletion,
} from "../support/fixtures.js";
import { listMediaFiles, uploadImage } from "../support/images.js";
import { addCoOrganizer } from "../support/roster.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { createUser, getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();
const { database } = server.context;

function deleteAccount(user: TestUser): Promise<unknown> {
  return user.fetchJson("DELETE", "/me");
}

/** Searches every row of every table, so that a table added later is covered too. */
async function listTablesContaining(texts: string[]): Promise<string[]> {
  const tables = await database.queryRows<{ name: string }>(sql`
    SELECT table_name AS name FROM information_schema.tables
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' ORDER BY table_name`);
  const patterns = texts.map((text) => `%${text}%`);
  const matchCounts = await Promise.all(
    tables.map(({ name }) =>
      database.execute(
        sql`SELECT FROM ${raw(name)} AS entry WHERE entry::text ILIKE ANY (${patterns})`,
      ),
    ),
  );
  return tables.filter((_table, index) => matchCounts[index] !== 0).map(({ name }) => name);
}

async function submitPhoto(
  player: TestUser,
  organizer: TestUser,
  hunt: HuntJson,
  caption?: string,
): Promise<{ mediaKey: string; photoId: string }> {
  const task = await createTask(organizer, hunt, { type: "photo" });
  const mediaKey = await uploadImage(player);
  const { completion } = await completeTask(player, task, { mediaKey, caption });
  return { mediaKey, photoId: String(completion.photoId) };
}

test("only audit entries, hunts, media and participants outlive the user that they reference", async () => {
  const foreignKeys = await database.queryRows(sql`
    SELECT source.table_name, source.column_name, reference.delete_rule
    FROM information_schema.referential_constraints AS reference
    JOIN information_schema.key_column_usage AS source USING (constraint_schema, constraint_name)
    WHERE reference.unique_constraint_name = 'users_pkey' AND reference.delete_rule <> 'CASCADE'
    ORDER BY source.table_name, source.column_name`);
  expect(foreignKeys).toEqual([
    { tableName: "audit_entries", columnName: "actor_id", deleteRule: "SET NULL" },
    { tableName: "audit_entries", columnName: "organizer_id", deleteRule: "SET NULL" },
    { tableName: "hunts", columnName: "owner_id", deleteRule: "SET NULL" },
    // A media row is removed with its files, after the commit.
    { tableName: "media", columnName: "uploader_id", deleteRule: "SET NULL" },
    { tableName: "participants", columnName: "user_id", deleteRule: "SET NULL" },
  ]);
});

describe("deleting a player's account", () => {
  test("leaves none of its data in any table", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server, {
      task: { answers: ["Blue Door"] },
    });
    const gpsTask = await createTask(organizer, hunt, { type: "gps" });
    const player = await createPlayer(server, hunt, { name: "Zenobia" });
    const otherPhoto = await submitPhoto(await createPlayer(server, hunt), organizer, hunt);
    await sendCompletion(player, task, { answer: "Wrong guess" });
    await completeTask(player, task, { answer: "blue   door" });
    await completeTask(player, gpsTask, { lat: 0.000123456, lng: 0.000234567, accuracyM: 12.345 });
    const { mediaKey } = await submitPhoto(player, organizer, hunt, "Private caption");
    await player.fetchJson("PUT", `/photos/${otherPhoto.photoId}/like`);
    await player.fetchJson("POST", `/photos/${otherPhoto.photoId}/comments`, {
      clientId: randomUUID(),
      body: "Private comment",
    });

    await deleteAccount(player);

    const answers = ["Wrong guess", "blue   door"];
    const location = ["0.000123456", "0.000234567", "12.345"];
    const content = [mediaKey, "Private caption", "Private comment"];
    expect(
      await listTablesContaining([player.id, "Zenobia", ...answers, ...location, ...content]),
    ).toEqual([]);
  });

  test("removes its photo, avatar and unattached files", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt);
    const previousFiles = await listMediaFiles(server);
    await submitPhoto(player, organizer, hunt);
    await player.fetchJson("PATCH", "/me", { avatarKey: await uploadImage(player) });
    await uploadImage(player);
    await deleteAccount(player);
    expect(await listMediaFiles(server)).toEqual(previousFiles);
  });

  test("corrects like counts", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const author = await createPlayer(server, hunt);
    const player = await createPlayer(server, hunt);
    const { photoId } = await submitPhoto(author, organizer, hunt);
    await author.fetchJson("PUT", `/photos/${photoId}/like`);
    await player.fetchJson("PUT", `/photos/${photoId}/like`);
    await deleteAccount(player);
    expect(await author.fetchJson("GET", `/photos/${photoId}`)).toMatchObject({ likeCount: 1 });
  });

  test("keeps its points under the name Deleted player", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt, { name: "Ana" });
    await completeTask(player, task);
    await deleteAccount(player);
    expect(await getRanking(organizer, hunt)).toEqual([["Deleted player", 100]]);
  });

  test("pushes the new name to other members", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt, { name: "Ana" });
    await completeTask(player, task);
    const socket = await subscribeToHunt(organizer, hunt);
    await deleteAccount(player);
    expect(await socket.waitForMessage("leaderboard")).toMatchObject({
      entries: [{ name: "Deleted player", score: 100 }],
    });
  });

  test("removes its credential", async () => {
    const user = await createUser(server);
    await deleteAccount(user);
    const response = await sendSignIn(server, {
      deviceCredential: user.deviceCredential,
      expectedUserId: user.id,
    });
    expect(getOutcome(response)).toBe("404 account_not_found");
  });

  test("removes its recovery code", async () => {
    const user = await createUser(server);
    const recoveryCode = await createRecoveryCode(user);
    await deleteAccount(user);
    expect(getOutcome(await sendRestore(server, recoveryCode))).toBe("404 unknown_recovery_code");
  });
});

describe("deleting an owner's account", () => {
  async function listOutcomes(owner: TestUser): Promise<unknown[]> {
    return (await owner.fetchJson<JsonPage<typeof OwnedHunt>>("GET", "/me/owned-hunts")).items;
  }

  test("deletes a hunt without other players", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    await joinHunt(organizer, hunt);
    expect(await listOutcomes(organizer)).toMatchObject([{ id: hunt.id, outcome: "deleted" }]);
    await deleteAccount(organizer);
    expect(await listTablesContaining([hunt.id])).toEqual([]);
  });

  test("passes a hunt with players to its first co-organizer", async () => {
    const game = await createLaunchedHunt(server);
    const { hunt, organizer } = game;
    const player = await createPlayer(server, hunt);
    const successor = await addCoOrganizer(game, "Cleo");
    server.clock.setTime("2030-06-01T09:40:00Z");
    await addCoOrganizer(game, "Dan");
    expect(await listOutcomes(organizer)).toMatchObject([
      { outcome: "transferred", successorName: "Cleo" },
    ]);
    await deleteAccount(organizer);
    expect(await player.fetchJson("GET", `/hunts/${hunt.id}`)).toMatchObject({
      ownerId: successor.id,
      status: "launched",
    });
  });

  test("ends and archives any other hunt, and tells its players", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const socket = await subscribeToHunt(await createPlayer(server, hunt), hunt);
    expect(await listOutcomes(organizer)).toMatchObject([{ outcome: "archived" }]);
    await deleteAccount(organizer);
    expect(
      await socket.waitForMessage("hunt", (message) => message.hunt.status === "archived"),
    ).toMatchObject({
      hunt: { ownerId: null, endsAt: "2030-06-01T09:30:00.000Z" },
    });
  });

  test("deletes a hunt whose other players have all left", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    await (await createPlayer(server, hunt)).fetchJson("POST", `/hunts/${hunt.id}/leave`);
    await deleteAccount(organizer);
    expect(await listTablesContaining([hunt.id])).toEqual([]);
  });

  test("revokes the big screen of a hunt that nobody organizes any more", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    await createPlayer(server, hunt);
    const path = `/hunts/${hunt.id}/public-display`;
    const { url } = await organizer.fetchJson<{ url: string }>("PUT", path);
    await deleteAccount(organizer);
    expect(await listTablesContaining([new URL(url).hash.slice(1)])).toEqual([]);
  });

  test("archives a hunt that has not started", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server, {
      hunt: { startsAt: "2030-06-01T10:00:00Z" },
    });
    const player = await createPlayer(server, hunt);
    await deleteAccount(organizer);
    expect(await player.fetchJson("GET", `/hunts/${hunt.id}`)).toMatchObject({
      status: "archived",
      endsAt: "2030-06-01T09:30:00.000Z",
    });
  });

  test("grants the rank rewards of the hunt that it ends", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    await createReward(organizer, hunt, { topRank: 1 });
    const player = await createPlayer(server, hunt);
    await completeTask(player, task);
    await deleteAccount(organizer);
    expect(await player.fetchJson("GET", `/hunts/${hunt.id}/rewards`)).toMatchObject({
      items: [{ grant: { grantedAt: "2030-06-01T09:30:00.000Z" } }],
    });
  });

  test("pushes the tasks whose images it removes", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const task = await createTask(organizer, hunt, { imageKey: await uploadImage(organizer) });
    const socket = await subscribeToHunt(await createPlayer(server, hunt), hunt);
    await deleteAccount(organizer);
    expect(await socket.waitForMessage("tasks")).toMatchObject({
      items: [{ id: task.id, imageKey: null }],
    });
  });

  test("removes its images from a hunt that remains", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    await createPlayer(server, hunt);
    const previousFiles = await listMediaFiles(server);
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, {
      logoKey: await uploadImage(organizer),
      backgroundKey: await uploadImage(organizer),
    });
    await createReward(organizer, hunt, { topRank: 1, imageKey: await uploadImage(organizer) });
    await deleteAccount(organizer);
    expect(await listMediaFiles(server)).toEqual(previousFiles);
  });
});
