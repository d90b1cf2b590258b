import type DataLoader from "dataloader";

import { createBatchLoader } from "./batch-loader.js";
import {
  type CompletionState,
  findCompletionStates,
  type SubmissionKey,
} from "./completion-state.js";
import { type CompletionWrite, insertCompletions } from "./completion-writes.js";
import { isConflict, type Queryable } from "./database.js";

/** Combines the reads, and the writes, of concurrent submissions into one statement each. */
export interface CompletionBatches {
  states: DataLoader<SubmissionKey, CompletionState | undefined>;
  writes: DataLoader<CompletionWrite, boolean>;
}

/** A conflict of one write fails the whole statement, so all of its writes count as skipped. */
async function writeBatch(
  database: Queryable,
  writes: readonly CompletionWrite[],
): Promise<boolean[]> {
  try {
    return await insertCompletions(database, writes);
  } catch (error) {
    if (isConflict(error)) return writes.map(() => false);
    throw error;
  }
}

export function createCompletionBatches(database: Queryable): CompletionBatches {
  return {
    states: createBatchLoader((keys) => findCompletionStates(database, keys)),
    writes: createBatchLoader((writes) => writeBatch(database, writes)),
  };
}
