import { buildApp } from "./app.js";
import { type Config, StartupError } from "./config.js";
import { closeContext, createContext, startContext } from "./context.js";
import { startWorkers } from "./gateways/jobs/start-workers.js";
import { listPendingMigrations } from "./repositories/migrations.js";
import { explainDatabaseFailure } from "./startup.js";

export interface RunningServer {
  origin: string;
  /** Finishes the requests and jobs in progress, and releases every connection. */
  close(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const context = createContext(config);
  const pendingMigrations = await explainDatabaseFailure(config.databaseUrl, () =>
    listPendingMigrations(context.database),
  );
  if (pendingMigrations.length > 0) {
    throw new StartupError(
      `The database lacks ${pendingMigrations.join(", ")}. Run: npm run migrate`,
    );
  }
  await startContext(context);
  await startWorkers(context);
  const app = await buildApp(config, context);
  const origin = await app
    .listen({ host: config.host, port: config.port })
    .catch((error: unknown) => {
      throw new StartupError(
        `Cannot listen on HOST ${config.host}, PORT ${config.port}: ${String(error)}`,
      );
    });
  return {
    origin,
    async close() {
      await app.close();
      await closeContext(context);
    },
  };
}
