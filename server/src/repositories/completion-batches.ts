import DataLoader from "dataloader";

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

/** A batch collects keys while the previous one runs, so batches grow with the load. */
function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  let previousBatch: Promise<unknown> = Promise.resolve();
  return new DataLoader(
    (keys) => {
      const batch = loadBatch(keys);
      previousBatch = batch.catch(() => undefined);
      return batch;
    },
    {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: (dispatchBatch) =>
        void previousBatch.then(() => setImmediate(dispatchBatch)),
    },
  );
}

export function createCompletionBatches(database: Queryable): CompletionBatches {
  return {
    states: createBatchLoader((keys) => findCompletionStates(database, keys)),
    writes: createBatchLoader((writes) => insertCompletions(database, writes)),
  };
}
