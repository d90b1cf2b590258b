import DataLoader from "dataloader";

/** A batch collects keys while the previous one runs, so batches grow with the load. */
export function createBatchLoader<Key, Value>(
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
