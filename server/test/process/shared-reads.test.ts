import { expect, test } from "vitest";

import { SharedReads } from "../../src/repositories/shared-reads.js";

/** Returns a read that resolves with the number of its call. */
function createCountingRead(): () => Promise<number> {
  let readCount = 0;
  return () => Promise.resolve(++readCount);
}

test("callers that arrive during a read share the next one", async () => {
  const reads = new SharedReads<number>();
  const runRead = createCountingRead();
  const results = await Promise.all(["a", "a", "a", "a"].map((key) => reads.read(key, runRead)));
  expect(results).toEqual([1, 2, 2, 2]);
});

test("different keys share nothing", async () => {
  const reads = new SharedReads<number>();
  const runRead = createCountingRead();
  const results = await Promise.all(["a", "b", "c"].map((key) => reads.read(key, runRead)));
  expect(results).toEqual([1, 2, 3]);
});

test("a finished read is not reused", async () => {
  const reads = new SharedReads<number>();
  const runRead = createCountingRead();
  await Promise.all([reads.read("a", runRead), reads.read("a", runRead)]);
  expect(await reads.read("a", runRead)).toBe(3);
});

test("a failed read does not fail the callers of the next one", async () => {
  const reads = new SharedReads<number>();
  const results = await Promise.allSettled([
    reads.read("a", () => Promise.reject(new Error("Connection terminated"))),
    reads.read("a", createCountingRead()),
  ]);
  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});
