import { QueryClient } from "@tanstack/react-query";

import { SECOND_MS } from "@/shared/domain/duration";

import { ApiError, isRefusal } from "./api-error";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Offline play needs `essential` data, which no other data evicts. `none` is never persisted. */
      persistence?: "essential" | "none";
      /** Once loaded, the query is not refetched when a hunt's subscription begins. */
      isSnapshot?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 2;

/** A network error is not retried here: queries refetch when the connection returns. */
function shouldRetry(retryCount: number, error: Error): boolean {
  const isTemporary = error instanceof ApiError && error.status !== 401 && !isRefusal(error);
  return isTemporary && retryCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The connectivity signal can be wrong, so it never pauses a request.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: 30 * SECOND_MS,
        // A garbage-collected query would also leave the persisted cache, which offline play needs.
        gcTime: Infinity,
      },
      mutations: { networkMode: "always", gcTime: Infinity },
    },
  });
}
