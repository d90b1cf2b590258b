import { buildApp } from "./app.js";
import { type Config, StartupError } from "./config.js";
import { closeContext, createContext, startContext } from "./context.js";
import { startMergingCounts } from "./gateways/jobs/merge-counts.js";
import { startWorkers } from "./gateways/jobs/start-workers.js";
import { buildMetricsServer } from "./gateways/metrics/metrics-server.js";
import { listPendingMigrations } from "./repositories/migrations.js";
import { explainDatabaseFailure } from "./startup.js";

/** Room for every player of a full hunt to connect at once. The kernel may lower it. */
const LISTEN_BACKLOG = 8192;

export interface RunningServer {
  origin: string;
  metricsOrigin: string | undefined;
  /** Finishes the requests and jobs in progress, and releases every connection. */
  close(): Promise<void>;
}

function explainListenFailure(address: string): (error: unknown) => never {
  return (error) => {
    throw new StartupError(`Cannot listen on ${address}: ${String(error)}`);
  };
}

export async function startServer(config: Config): Promise<RunningServer> {
  const context = await createContext(config);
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
  const { metricsHost, metricsPort } = config;
  const metricsServer = metricsPort === undefined ? undefined : buildMetricsServer(app, context);
  const metricsOrigin = await metricsServer
    ?.listen({ host: metricsHost, port: metricsPort })
    .catch(
      explainListenFailure(`METRICS_HOST ${metricsHost}, METRICS_PORT ${String(metricsPort)}`),
    );
  const origin = await app
    .listen({ host: config.host, port: config.port, backlog: LISTEN_BACKLOG })
    .catch(explainListenFailure(`HOST ${config.host}, PORT ${config.port}`));
  const stopMergingCounts = startMergingCounts(context);
  return {
    origin,
    metricsOrigin,
    async close() {
      stopMergingCounts();
      await app.close();
      await metricsServer?.close();
      await closeContext(context);
    },
  };
}
