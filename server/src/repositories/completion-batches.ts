import DataLoader from "dataloader";

import {
  type CompletionState,
  findCompletionStates,
  type SubmissionKey,
} from "./completion-state.js";
import { type CompletionWrite, insertCompletions } from "./completion-writes.js";
import type { Queryable } from "./database.js";

/** Combines the reads, and the writes, of the requests of one event loop turn into one statement. */
export interface CompletionBatches {
  states: DataLoader<SubmissionKey, CompletionState | undefined>;
  writes: DataLoader<CompletionWrite, boolean>;
}

const BATCH_OPTIONS = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

export function createCompletionBatches(database: Queryable): CompletionBatches {
  return {
    states: new DataLoader((keys) => findCompletionStates(database, keys), BATCH_OPTIONS),
    writes: new DataLoader((writes) => insertCompletions(database, writes), BATCH_OPTIONS),
  };
}
