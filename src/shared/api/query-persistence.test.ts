import AsyncStorage from "@react-native-async-storage/async-storage";
import { dehydrate, hydrate, type QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { mockAppState } from "../../../test/support/app-state";
import { ApiError } from "./api-error";
import { createQueryClient } from "./query-client";
import {
  CacheLimitError,
  createPersistOptions,
  persistQueries,
  serializeCache,
  startPersistence,
} from "./query-persistence";

function persistAndRestore(queryClient: QueryClient, maxBytes?: number): QueryClient {
  const clientState = dehydrate(queryClient, createPersistOptions("user-1").dehydrateOptions);
  const json = serializeCache({ buster: "", timestamp: 0, clientState }, maxBytes);
  const restoredClient = createQueryClient();
  hydrate(restoredClient, (JSON.parse(json) as PersistedClient).clientState);
  return restoredClient;
}

function getQueryKeys(queryClient: QueryClient): unknown[] {
  return queryClient.getQueriesData({}).map(([[key]]) => key);
}

const LARGE_TEXT = "x".repeat(2_000);

it("drops the oldest query when the cache exceeds its size limit", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["old"], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(["new"], LARGE_TEXT, { updatedAt: 2 });

  expect(getQueryKeys(persistAndRestore(queryClient, 3_000))).toEqual(["new"]);
});

it("keeps an essential query before a newer one", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(["old"], { meta: { persistence: "essential" } });
  queryClient.setQueryData(["old"], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(["new"], LARGE_TEXT, { updatedAt: 2 });

  expect(getQueryKeys(persistAndRestore(queryClient, 3_000))).toEqual(["old"]);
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

it("rejects with CacheLimitError when a required query exceeds the size limit", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["tasks"], "x".repeat(1_500_001));

  await expect(persistQueries(queryClient, "user-1", [["tasks"]])).rejects.toThrow(CacheLimitError);
});

it("does not blame the size limit when the storage write fails", async () => {
  await AsyncStorage.clear();
  jest.spyOn(AsyncStorage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
  const queryClient = createQueryClient();
  queryClient.setQueryData(["tasks"], ["task-1"]);

  await expect(persistQueries(queryClient, "user-1", [["tasks"]])).rejects.not.toBeInstanceOf(
    CacheLimitError,
  );
});

it("does not store a query whose refetch the server refused", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["hunt"], "cached");
  await queryClient.prefetchQuery({
    queryKey: ["hunt"],
    queryFn: () => Promise.reject(new ApiError(404, "not_found")),
    staleTime: 0,
  });

  const { queries } = dehydrate(queryClient, createPersistOptions("user-1").dehydrateOptions);

  expect(queries).toEqual([]);
});
