/** Serves the API on a temporary database and media directory, for the app's tests. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { migrateDatabase } from "../src/repositories/migrations.js";
import { startServer } from "../src/server.js";
import { runEntryPoint, waitForShutdownSignal } from "../src/startup.js";
import { createTemporaryDatabase, loadDevelopmentConfig } from "./databases.js";

await runEntryPoint(async () => {
  const config = loadDevelopmentConfig();
  const database = await createTemporaryDatabase(config.databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "waypost-media-"));
  try {
    await migrateDatabase(database.url);
    const server = await startServer({
      ...config,
      databaseUrl: database.url,
      mediaDirectory,
      s3: undefined,
      metricsPort: undefined,
      maxEventLoopDelayMs: 0,
    });
    console.log(`listening on ${server.origin}`);
    await waitForShutdownSignal();
    await server.close();
  } finally {
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }
});
