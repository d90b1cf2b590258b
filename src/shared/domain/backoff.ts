export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/**
 * Returns the delay after `failureCount` (1 or more) consecutive failures: between half and all of
 * an exponentially growing ceiling. `jitter` is a random number in [0, 1).
 */
export function getBackoffDelay(
  failureCount: number,
  { initialDelayMs, maxDelayMs }: BackoffPolicy,
  jitter = Math.random(),
): number {
  const ceilingMs = Math.min(maxDelayMs, initialDelayMs * 2 ** (failureCount - 1));
  return Math.round((ceilingMs * (1 + jitter)) / 2);
}
