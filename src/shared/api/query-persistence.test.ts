import { dehydrate, hydrate, type QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { createTestDevice } from "../../../test/doubles/test-device";
import { createTask } from "../../../test/fixtures/entities";
import { mockAppState } from "../../../test/support/app-state";
import { ApiError } from "./api-error";
import { API_LIMITS, REQUEST_LIMITS } from "./limits.generated";
import { createQueryClient } from "./query-client";
import {
  createPersistOptions,
  persistQueries,
  serializeCache,
  startPersistence,
} from "./query-persistence";
import type { Task } from "./types";

const { dehydrateOptions } = createPersistOptions("user-1", createTestDevice().fileStore);

/** Each kind of query has room for one `LARGE_TEXT`. */
function persistAndRestore(queryClient: QueryClient): QueryClient {
  const clientState = dehydrate(queryClient, dehydrateOptions);
  const json = serializeCache(
    { buster: "", timestamp: 0, clientState },
    { essential: 3_000, other: 3_000 },
  );
  const restoredClient = createQueryClient();
  hydrate(restoredClient, (JSON.parse(json) as PersistedClient).clientState);
  return restoredClient;
}

function getQueryKeys(queryClient: QueryClient): unknown[] {
  return queryClient.getQueriesData({}).map(([[key]]) => key);
}

function createLargestTask(): Task {
  const limits = REQUEST_LIMITS.createTask;
  const createText = ({ maxLength }: { maxLength: number }): string => "𠮷".repeat(maxLength);
  return createTask({
    title: createText(limits.title),
    instructions: createText(limits.instructions),
    revealText: createText(limits.revealText),
    hint: createText(limits.hint),
    question: createText(limits.question),
    answers: Array.from({ length: limits.answers.maxItems }, () =>
      createText(limits.answers.items),
    ),
  });
}

const LARGE_TEXT = "x".repeat(2_000);

it("drops the oldest query when the cache exceeds its size limit", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["old"], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(["new"], LARGE_TEXT, { updatedAt: 2 });

  expect(getQueryKeys(persistAndRestore(queryClient))).toEqual(["new"]);
});

it("does not evict an essential query for a newer one of another kind", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(["old"], { meta: { persistence: "essential" } });
  queryClient.setQueryData(["old"], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(["new"], LARGE_TEXT, { updatedAt: 2 });

  expect(getQueryKeys(persistAndRestore(queryClient))).toEqual(["new", "old"]);
});

it("keeps the data of a query whose refetch failed", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["tasks"], ["task-1"], { updatedAt: 1 });
  await queryClient.prefetchQuery({
    queryKey: ["tasks"],
    queryFn: () => Promise.reject(new Error("Offline")),
  });

  expect(persistAndRestore(queryClient).getQueryData(["tasks"])).toEqual(["task-1"]);
});

it("keeps only the first page of a paged list", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["photos"], { pages: ["first", "second"], pageParams: [null, "c1"] });

  expect(persistAndRestore(queryClient).getQueryData(["photos"])).toEqual({
    pages: ["first"],
    pageParams: [null],
  });
});

describe("startPersistence", () => {
  /** Starts with a leaderboard and essential progress already in the cache. */
  function watchWrites(): { queryClient: QueryClient; persistClient: jest.Mock } {
    const queryClient = createQueryClient();
    queryClient.setQueryDefaults(["progress"], { meta: { persistence: "essential" } });
    queryClient.setQueryData(["progress"], 0);
    queryClient.setQueryData(["leaderboard"], 0);
    const persistClient = jest.fn();
    const persister = { persistClient, restoreClient: jest.fn(), removeClient: jest.fn() };
    startPersistence(queryClient, { persister });
    return { queryClient, persistClient };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("writes twice in a minute of leaderboard events", () => {
    const { queryClient, persistClient } = watchWrites();

    for (let second = 1; second <= 60; second += 1) {
      queryClient.setQueryData(["leaderboard"], second);
      jest.advanceTimersByTime(1_000);
    }

    expect(persistClient).toHaveBeenCalledTimes(2);
  });

  it.each([
    ["a change of essential data", "progress"],
    ["the first data of a query", "photos"],
  ])("writes %s at once", (_description, key) => {
    const { queryClient, persistClient } = watchWrites();

    queryClient.setQueryData([key], 1);

    expect(persistClient).toHaveBeenCalledTimes(1);
  });

  it("writes a deferred change when the app leaves the foreground", () => {
    const setAppState = mockAppState();
    const { queryClient, persistClient } = watchWrites();
    queryClient.setQueryData(["leaderboard"], 1);

    setAppState("background");

    expect(persistClient).toHaveBeenCalledTimes(1);
  });
});

it("rejects when a required query exceeds the size limit", async () => {
  const options = createPersistOptions("user-1", createTestDevice().fileStore);
  const queryClient = createQueryClient();
  queryClient.setQueryData(["tasks"], "x".repeat(1_500_001));

  await expect(persistQueries(queryClient, options, [["tasks"]])).rejects.toThrow("not stored");
});

it("rejects when the write of a required query fails", async () => {
  const { fileStore } = createTestDevice();
  jest.spyOn(fileStore, "setItem").mockRejectedValue(new Error("Disk full"));
  const options = createPersistOptions("user-1", fileStore);
  const queryClient = createQueryClient();
  queryClient.setQueryData(["tasks"], ["task-1"]);

  await expect(persistQueries(queryClient, options, [["tasks"]])).rejects.toThrow("not stored");
});

it("stores the tasks of a hunt that is at every limit", async () => {
  const options = createPersistOptions("user-1", createTestDevice().fileStore);
  const queryClient = createQueryClient();
  const tasks = Array.from({ length: API_LIMITS.tasksPerHunt }, createLargestTask);
  queryClient.setQueryDefaults(["tasks"], { meta: { persistence: "essential" } });
  queryClient.setQueryData(["tasks"], tasks);

  await expect(persistQueries(queryClient, options, [["tasks"]])).resolves.toBeUndefined();
});

it("does not store a query whose refetch the server refused", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["hunt"], "cached");
  await queryClient.prefetchQuery({
    queryKey: ["hunt"],
    queryFn: () => Promise.reject(new ApiError(404, "not_found")),
    staleTime: 0,
  });

  const { queries } = dehydrate(queryClient, dehydrateOptions);

  expect(queries).toEqual([]);
});
