import type { Logger } from "pino";

import type { OperatorLinks, StoreLinks } from "../domain/operator-links.js";
import type { CompletionBatches } from "../repositories/completion-batches.js";
import type { Database } from "../repositories/database.js";
import type { JobQueue } from "../repositories/job-queue.js";
import type { SharedReads } from "../repositories/shared-reads.js";
import type { SignalBus } from "../repositories/signal-bus.js";
import type { MediaStorage } from "../storage/media-storage.js";
import type { RateLimiters } from "./rate-limits.js";
import type { SessionCache } from "./sessions/session-cache.js";

export interface Clock {
  getTime(): Date;
}

/** The services that use cases run on. */
export interface Context {
  clock: Clock;
  completionBatches: CompletionBatches;
  database: Database;
  jobs: JobQueue;
  logger: Logger;
  mediaStorage: MediaStorage;
  operatorLinks: OperatorLinks;
  /** The origin of links to this server, if the operator has set it. */
  publicOrigin: string | undefined;
  notificationBatches: SharedReads<void>;
  rateLimiters: RateLimiters;
  sessionCache: SessionCache;
  signals: SignalBus;
  storeLinks: StoreLinks;
}

/** The authenticated caller. */
export interface Actor {
  userId: string;
  deviceId: string;
  sessionId: string;
  ipAddress: string;
}
