import { destination, type Logger, pino } from "pino";

import type { Config } from "./config.js";
import { createCompletionBatches } from "./repositories/completion-batches.js";
import { createDatabase } from "./repositories/database.js";
import { JobQueue } from "./repositories/job-queue.js";
import { SharedReads } from "./repositories/shared-reads.js";
import { SignalBus } from "./repositories/signal-bus.js";
import { createDiskStorage } from "./storage/disk-storage.js";
import { createS3Storage } from "./storage/s3-storage.js";
import type { Clock, Context } from "./usecases/context.js";
import { createRateLimiters } from "./usecases/rate-limits.js";
import { SessionCache } from "./usecases/sessions/session-cache.js";

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 200;

const systemClock: Clock = { getTime: () => new Date() };

/** Creates the services without connecting to anything. */
export function createContext(
  config: Config,
  { clock = systemClock, logger = createLogger(config) }: { clock?: Clock; logger?: Logger } = {},
): Context {
  const database = createDatabase({
    databaseUrl: config.databaseUrl,
    poolSize: config.databasePoolSize,
    onConnectionError: (error) => logger.warn({ err: error }, "A database connection failed"),
  });
  const signals = new SignalBus(database, config.databaseUrl, (error) => {
    logger.warn({ err: error }, "The signal bus failed");
  });
  return {
    clock,
    completionBatches: createCompletionBatches(database),
    database,
    jobs: new JobQueue(database, (error) => logger.error({ err: error }, "The job queue failed")),
    logger,
    mediaStorage: config.s3 ? createS3Storage(config.s3) : createDiskStorage(config.mediaDirectory),
    operatorLinks: config.operatorLinks,
    storeLinks: config.storeLinks,
    publicOrigin: config.publicOrigin,
    notificationBatches: new SharedReads(),
    rateLimiters: createRateLimiters(database),
    sessionCache: new SessionCache(database, signals),
    signals,
  };
}

function createLogger({ logLevel }: Config): Logger {
  // A PostgreSQL error's detail quotes row values, and its client holds the password.
  const redact = { paths: ["err.detail", "err.client"], remove: true };
  const output = destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
  return pino({ level: logLevel, redact }, output);
}

export async function startContext({ signals, jobs }: Context): Promise<void> {
  await signals.listen();
  await jobs.start();
}

export async function closeContext({ signals, jobs, database }: Context): Promise<void> {
  await jobs.close();
  await signals.close();
  await database.close();
}
