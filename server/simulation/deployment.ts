import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

import sql from "sql-template-tag";

import { type ApiRequest, ResponseError } from "../bench/support/api-client.js";
import { type ServerProcess, startServerProcess } from "../bench/support/server-process.js";
import {
  createTemporaryDatabase,
  loadDevelopmentConfig,
  type TemporaryDatabase,
} from "../scripts/databases.js";
import { createDatabase, type Database } from "../src/repositories/database.js";

const ENTRY_POINT = fileURLToPath(new URL("../dist/main.js", import.meta.url));
const RETRY_DELAY_MS = 300;
const RETRY_TIMEOUT_MS = 120_000;

/** The production build on a temporary database and media directory. */
export class Deployment {
  /** The simulation's own connection, for checks and faults. */
  readonly database: Database;
  readonly mediaDirectory: string;
  retryCount = 0;
  private server: ServerProcess | undefined;

  private constructor(
    private readonly temporaryDatabase: TemporaryDatabase,
    private readonly directory: string,
  ) {
    this.database = createDatabase({
      databaseUrl: this.databaseUrl,
      poolSize: 1,
      onConnectionError: console.error,
    });
    this.mediaDirectory = path.join(directory, "media");
  }

  /** Creates an empty database and directory. No server runs yet. */
  static async create(): Promise<Deployment> {
    const temporaryDatabase = await createTemporaryDatabase(loadDevelopmentConfig().databaseUrl);
    return new Deployment(
      temporaryDatabase,
      await mkdtemp(path.join(tmpdir(), "waypost-simulation-")),
    );
  }

  get databaseUrl(): string {
    return this.temporaryDatabase.url;
  }

  async startServer(): Promise<void> {
    this.server = await startServerProcess([ENTRY_POINT], this.directory, {
      DATABASE_URL: this.databaseUrl,
    });
  }

  async killServer(): Promise<void> {
    await this.server?.stop("SIGKILL");
  }

  async cutDatabaseConnections(): Promise<void> {
    await this.database.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`);
  }

  /** Retries what the app's outbox retries: network errors, 429 and 5xx. */
  async sendRequest(request: ApiRequest): Promise<Buffer> {
    const deadline = performance.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      if (!this.server) throw new Error("startServer has not been called");
      try {
        return await this.server.api.sendRequest(request);
      } catch (error) {
        const isRefusal =
          error instanceof ResponseError && error.status < 500 && error.status !== 429;
        if (isRefusal || performance.now() > deadline) throw error;
        this.retryCount++;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  async fetchJson<Body>(request: ApiRequest): Promise<Body> {
    return JSON.parse((await this.sendRequest(request)).toString()) as Body;
  }

  async close(): Promise<void> {
    await this.killServer();
    await this.database.close();
    await this.temporaryDatabase.drop();
    await rm(this.directory, { recursive: true });
  }
}
