import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import { type Fault, OutboxHarness } from "../../../test/support/outbox-harness";

const faultArbitrary = fc.constantFrom<Fault>(
  "none",
  "dropRequest",
  "dropResponse",
  "duplicate",
  "timeout",
  401,
  403,
  429,
  503,
);

const stepArbitrary = fc.record({
  action: fc.constantFrom("answer", "photo", "restart", "flush", "expireMedia"),
  delayMs: fc.constantFrom(0, 500, 4_000, 20_000),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("applies every entry exactly once or leaves it visibly refused", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 15, size: "max" }),
    fc.array(faultArbitrary, { maxLength: 30, size: "max" }),
    async (steps, faults) => {
      await AsyncStorage.clear();
      const harness = new OutboxHarness();
      harness.faults = [...faults];
      await harness.restart();

      for (const [index, { action, delayMs }] of steps.entries()) {
        if (action === "answer") void harness.submitAnswer(`task-${index}`, "right");
        if (action === "photo") void harness.submitPhoto(`task-${index}`);
        if (action === "restart") await harness.restart();
        if (action === "flush") harness.outbox.flush();
        if (action === "expireMedia") harness.mediaKeys.clear();
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      await jest.runAllTimersAsync();
      await harness.restart();

      const entries = harness.getEntries();
      const settledClientIds = [...harness.awardedClientIds, ...entries.map((e) => e.clientId)];
      expect(new Set(settledClientIds)).toEqual(new Set(harness.createdClientIds));
      expect(new Set(harness.awardedClientIds).size).toBe(harness.awardedClientIds.length);
      expect(entries.filter((entry) => entry.status !== "refused" || !entry.lastError)).toEqual([]);
      expect(harness.fileNames).toEqual(new Set(entries.flatMap((e) => e.photo?.fileName ?? [])));
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 200 });
});
