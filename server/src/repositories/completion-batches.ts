import type DataLoader from "dataloader";

import { createBatchLoader } from "./batch-loader.js";
import {
  type CompletionState,
  findCompletionStates,
  type SubmissionKey,
} from "./completion-state.js";
import { type CompletionWrite, insertCompletions } from "./completion-writes.js";
import type { Queryable } from "./database.js";

/** Combines the reads, and the writes, of concurrent submissions into one statement each. */
export interface CompletionBatches {
  states: DataLoader<SubmissionKey, CompletionState | undefined>;
  writes: DataLoader<CompletionWrite, boolean>;
}

export function createCompletionBatches(database: Queryable): CompletionBatches {
  return {
    states: createBatchLoader((keys) => findCompletionStates(database, keys)),
    writes: createBatchLoader((writes) => insertCompletions(database, writes)),
  };
}
