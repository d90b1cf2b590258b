import pg from "pg";
import { expect, test } from "vitest";

import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
  createTask,
  sendCompletion,
} from "../support/fixtures.js";
import { listMediaFiles, uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";

const server = await setUpTestServer();

async function listNonEmptyTables(): Promise<string[]> {
  const { pool } = server.context.database;
  const tables = await pool.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY name",
  );
  const names: string[] = [];
  for (const { name } of tables.rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${pg.escapeIdentifier(name)} LIMIT 1`);
    if (rowCount === 1) names.push(name);
  }
  return names;
}

test("deleting a hunt leaves none of its rows or files", async () => {
  const { hunt, organizer, task } = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, {
    logoKey: await uploadImage(organizer),
    backgroundKey: await uploadImage(organizer),
  });
  await createReward(organizer, hunt, {
    thresholdPoints: 10,
    imageKey: await uploadImage(organizer),
  });
  const photoTask = await createTask(organizer, hunt, { type: "photo" });
  const player = await createPlayer(server, hunt, { teamName: "Owls" });
  await sendCompletion(player, task, { answer: "Louvre" });
  const { completion } = await completeTask(player, photoTask, {
    mediaKey: await uploadImage(player),
  });
  expect(completion.photoId).not.toBeNull();

  await organizer.fetchJson("DELETE", `/hunts/${hunt.id}`);

  expect(await listNonEmptyTables()).toEqual([
    "devices",
    "migrations",
    "rate_limits",
    "sessions",
    "users",
  ]);
  expect(await listMediaFiles(server)).toEqual([]);
});
