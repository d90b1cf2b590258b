import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  hashKey,
  type InfiniteData,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import {
  type PersistedClient,
  type PersistQueryClientProviderProps,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";

import { SECOND_MS } from "@/shared/domain/duration";
import type { FileStore } from "@/shared/interfaces/file-store";

import { isRefusal } from "./api-error";

type PersistedQuery = PersistedClient["clientState"]["queries"][number];
type PersistOptions = PersistQueryClientProviderProps["persistOptions"];

/** Increment it when a cached response changes shape incompatibly. */
const CACHE_FORMAT_VERSION = 1;

/** All accounts share one entry, so the size limits hold for the whole phone. */
export const CACHE_STORAGE_KEY = "queryCache";

/**
 * The size limit of each kind of query. The tasks of one hunt take up to 10 MB: 200 tasks with every
 * text at its longest, at 4 bytes per character.
 */
const CACHE_BYTE_LIMITS = { essential: 20_000_000, other: 1_500_000 };

const DEFERRED_WRITE_DELAY_MS = 30 * SECOND_MS;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

/** Keeps the last good data of a query whose refetch failed, and only the first page of a list. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const compactData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: compactData,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recent queries of each kind that fit in its limit. */
export function serializeCache(client: PersistedClient, byteLimits = CACHE_BYTE_LIMITS): string {
  const encoder = new TextEncoder();
  const remainingBytes = { ...byteLimits };
  const recentQueries = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  for (const query of recentQueries) {
    const kind = query.meta?.persistence === "essential" ? "essential" : "other";
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes[kind]) continue;
    remainingBytes[kind] -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(userId: string, fileStore: FileStore): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: fileStore,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
    }),
    // A cache with another buster, and so another user's cache, is deleted instead of restored.
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      // Data that the server now refuses, as after a removal from a hunt, must not return on restart.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persistence !== "none" && !isRefusal(state.error),
    },
  };
}

/** A leaderboard or a dashboard changes every second, and each write serializes the whole cache. */
function getWriteUrgency(event: QueryCacheNotifyEvent): "immediate" | "deferred" | null {
  const persistence = event.query.meta?.persistence;
  if (persistence === "none") return null;
  if (event.type === "removed") return "immediate";
  if (event.type !== "updated") return null;
  // A reset removes data that the user may no longer see.
  if (event.action.type === "setState") return "immediate";
  if (event.action.type !== "success") return null;
  const isFirstData = event.query.state.dataUpdateCount === 1;
  return persistence === "essential" || isFirstData ? "immediate" : "deferred";
}

/** Writes the cache as it changes, and before the app is suspended. Returns a function that stops. */
export function startPersistence(queryClient: QueryClient, options: PersistOptions): () => void {
  let deferredWrite: ReturnType<typeof setTimeout> | undefined;

  function writeCache(): void {
    clearTimeout(deferredWrite);
    deferredWrite = undefined;
    void persistQueryClientSave({ ...options, queryClient });
  }

  const removeCacheListener = queryClient.getQueryCache().subscribe((event) => {
    const urgency = getWriteUrgency(event);
    if (urgency === "immediate") writeCache();
    if (urgency === "deferred") deferredWrite ??= setTimeout(writeCache, DEFERRED_WRITE_DELAY_MS);
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active" && deferredWrite !== undefined) writeCache();
  });

  return () => {
    clearTimeout(deferredWrite);
    removeCacheListener();
    appStateSubscription.remove();
  };
}

/** Writes the cache now, without the usual delay. Rejects unless each of `queryKeys` is stored. */
export async function persistQueries(
  queryClient: QueryClient,
  options: PersistOptions,
  queryKeys: QueryKey[],
): Promise<void> {
  await persistQueryClientSave({ ...options, queryClient });
  // The persister ignores a failed write, and `serializeCache` leaves out what does not fit.
  const storedClient = await options.persister.restoreClient();
  const storedHashes = new Set(storedClient?.clientState.queries.map(({ queryHash }) => queryHash));
  const missingHashes = queryKeys.map(hashKey).filter((hash) => !storedHashes.has(hash));
  if (missingHashes.length > 0) throw new Error(`Queries not stored: ${missingHashes.join(", ")}`);
}
