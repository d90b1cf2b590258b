import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, beforeEach, inject } from "vitest";

import { createTemporaryDatabase } from "../../scripts/databases.js";
import { buildApp } from "../../src/app.js";
import { type Config, parseConfig } from "../../src/config.js";
import { closeContext, createContext, startContext } from "../../src/context.js";
import type { Api } from "../../src/gateways/rest/api.js";
import type { Clock, Context } from "../../src/usecases/context.js";

/** The time at which every test begins. The default hunt runs from 09:00 to 11:00 that day. */
export const START_TIME = "2030-06-01T09:30:00.000Z";

class TestClock implements Clock {
  private time = new Date(START_TIME);

  getTime(): Date {
    return this.time;
  }

  setTime(isoTime: string): void {
    this.time = new Date(isoTime);
  }
}

export interface TestServer {
  app: Api;
  clock: TestClock;
  config: Config;
  context: Context;
  origin: string;
  close(): Promise<void>;
}

/** Starts the app on loopback. Job workers do not run; a test calls their use cases. */
export async function startTestServer(config: Config, clock: TestClock): Promise<TestServer> {
  const context = await createContext(config, { clock });
  await startContext(context);
  const app = await buildApp(config, context);
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  async function closeServer(): Promise<void> {
    await app.close();
    await closeContext(context);
  }
  return { app, clock, config, context, origin, close: closeServer };
}

/** Gives the calling test file a server with its own database and media directory. */
export async function setUpTestServer(variables: NodeJS.ProcessEnv = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject("templateDatabaseUrl"), { isCopy: true });
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "waypost-test-"));
  const config = parseConfig({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: "error",
    // Tests block the event loop that they share with the server.
    MAX_EVENT_LOOP_DELAY_MS: "0",
    ...variables,
  });
  const server = await startTestServer(config, new TestClock());

  beforeEach(() => server.clock.setTime(START_TIME));
  afterAll(async () => {
    await server.close();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  });
  return server;
}
