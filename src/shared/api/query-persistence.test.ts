import { dehydrate, hydrate, type QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { createQueryClient } from "./query-client";
import { createPersistOptions, serializeCache } from "./query-persistence";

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
