import { destination, type Logger, pino } from "pino";

import type { Config } from "./config.js";
import { createCompletionBatches } from "./repositories/completion-batches.js";
import { createDatabase } from "./repositories/database.js";
import { JobQueue } from "./repositories/job-queue.js";
import { SharedReads } from "./repositories/shared-reads.js";
import { SignalBus } from "./repositories/signal-bus.js";
import { createDiskStorage } from "./storage/disk-storage.js";
import type { MediaStorage } from "./storage/media-storage.js";
import type { Clock, Context } from "./usecases/context.js";
import { createRateLimiters } from "./usecases/rate-limits.js";
import { SessionCache } from "./usecases/sessions/session-cache.js";

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 200;

const systemClock: Clock = { getTime: () => new Date() };

/** Creates the services without connecting to anything. */
export async function createContext(
  config: Config,
  { clock = systemClock, logger = createLogger(config) }: { clock?: Clock; logger?: Logger } = {},
): Promise<Context> {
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
    mediaStorage: await createMediaStorage(config),
    operatorLinks: config.operatorLinks,
    storeLinks: config.storeLinks,
    publicOrigin: config.publicOrigin,
    notificationBatches: new SharedReads(),
    rateLimiters: createRateLimiters(database),
    sessionCache: new SessionCache(database, signals),
    signals,
  };
}

/** The S3 SDK is loaded only when it is used, because it takes about 20 MB of memory. */
async function createMediaStorage({ s3, mediaDirectory }: Config): Promise<MediaStorage> {
  if (!s3) return createDiskStorage(mediaDirectory);
  const { createS3Storage } = await import("./storage/s3-storage.js");
  return createS3Storage(s3);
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
