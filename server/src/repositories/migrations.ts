import { readdir } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { runner } from "node-pg-migrate";
import pg from "pg";
import sql from "sql-template-tag";

import { CONNECTION_TIMEOUT_MS, type Queryable } from "./database.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const dbClient = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await dbClient.connect();
  try {
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: "migrations",
      direction: "up",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => undefined,
    });
    return migrations.map(({ name }) => name);
  } finally {
    await dbClient.end();
  }
}

export async function listPendingMigrations(database: Queryable): Promise<string[]> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const table = await database.queryOptional(
    sql`SELECT WHERE to_regclass('migrations') IS NOT NULL`,
  );
  const applied = table
    ? await database.queryRows<{ name: string }>(sql`SELECT name FROM migrations`)
    : [];
  return fileNames
    .map((fileName) => path.parse(fileName).name)
    .filter((fileStem) => !applied.some(({ name }) => name === fileStem));
}
