/** Runs `operation` once the earlier ones have settled, and settles as it does. */
type RunInSeries = (operation: () => Promise<void>) => Promise<void>;

export function createSerialQueue(): RunInSeries {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
