import type { Query, QueryClient, QueryFilters, QueryKey } from "@tanstack/react-query";

/** Refetches every query under `queryKey`, and abandons requests that started before this call. */
export async function refetchQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
  predicate?: QueryFilters["predicate"],
): Promise<void> {
  // `invalidateQueries` alone would keep a query's first request.
  await queryClient.cancelQueries({ queryKey, predicate, type: "active" });
  await queryClient.invalidateQueries({ queryKey, predicate });
}

/**
 * Applies a change from an event or a mutation to a cached query, if it has data. A request in
 * flight may predate the change and would overwrite it, so that request is restarted.
 */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  if (queryClient.isFetching({ queryKey }) > 0) void refetchQueries(queryClient, queryKey);
}

/** Each of `changedItems` replaces the item with the same id, or is appended if there is none. */
export function mergeById<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
): Item[] {
  return [...new Map([...items, ...changedItems].map((item) => [item.id, item])).values()];
}

/**
 * Calls `listener` when a query receives data. `isFetched` is false for data that an event or a
 * mutation wrote. Returns a function that removes the listener.
 */
export function watchQueryData(
  queryClient: QueryClient,
  listener: (query: Query, isFetched: boolean) => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    listener(event.query as Query, !event.action.manual);
  });
}
