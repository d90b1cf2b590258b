import { randomBytes } from "node:crypto";

import { config as loadEnvironmentFile } from "dotenv";
import pg from "pg";

import { type Config, loadConfig } from "../src/config.js";
import { CONNECTION_TIMEOUT_MS } from "../src/repositories/database.js";
import { explainDatabaseFailure } from "../src/startup.js";

const UNKNOWN_DATABASE = "3D000";

/** Like `loadConfig`, with the repository root's `.env` as a further fallback. */
export function loadDevelopmentConfig(): Config {
  loadEnvironmentFile({ path: [".env", "../.env"], quiet: true });
  return loadConfig();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, "postgres"), statement);
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return explainDatabaseFailure(databaseUrl, async () => {
    try {
      await runStatement(databaseUrl, "SELECT 1");
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
      const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
      await runMaintenanceStatement(
        databaseUrl,
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database beside the one of `databaseUrl`: empty, or a copy of that one. */
export async function createTemporaryDatabase(
  databaseUrl: string,
  { isCopy = false } = {},
): Promise<TemporaryDatabase> {
  const name = `waypost_temporary_${randomBytes(8).toString("hex")}`;
  const template = pg.escapeIdentifier(isCopy ? getDatabaseName(databaseUrl) : "template0");
  await explainDatabaseFailure(databaseUrl, () =>
    runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
    ),
  );
  return {
    url: replaceDatabaseName(databaseUrl, name),
    drop: () => runMaintenanceStatement(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
