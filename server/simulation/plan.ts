import fc from "fast-check";

export const TASK_COUNT = 12;

/** What the network does to a request's first delivery. */
export type Delivery = "normal" | "duplicated" | "responseDropped";

export interface PlannedSubmission {
  taskIndex: number;
  delivery: Delivery;
  /** The time between completing the task and having a connection to send it. */
  offlineMs: number;
}

const submissionArbitrary = fc.record({
  taskIndex: fc.nat(TASK_COUNT - 1),
  delivery: fc.constantFrom<Delivery>("normal", "normal", "duplicated", "responseDropped"),
  offlineMs: fc.oneof(fc.integer({ min: 0, max: 500 }), fc.integer({ min: 0, max: 5000 })),
});

/** Returns each player's submissions. The same `seed` gives the same plan. */
export function createPlan(seed: number, playerCount: number): PlannedSubmission[][] {
  const playerArbitrary = fc.uniqueArray(submissionArbitrary, {
    minLength: 4,
    maxLength: 8,
    selector: ({ taskIndex }) => taskIndex,
  });
  return fc.sample(playerArbitrary, { seed, numRuns: playerCount });
}
