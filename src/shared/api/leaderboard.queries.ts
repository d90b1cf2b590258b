import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";

import { SECOND_MS } from "@/shared/domain/duration";
import { canSeeLeaderboard } from "@/shared/domain/hunt-visibility";
import {
  applyLeaderboardMessage,
  getLeaderboardSummary,
  type Leaderboard,
  type LeaderboardPage,
  type LiveLeaderboard,
  mergeLeaderboard,
  type OwnEntry,
} from "@/shared/domain/leaderboard";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { type ApiClient, getData } from "./client";
import { huntKeys, useHunt } from "./hunts.queries";
import { API_LIMITS } from "./limits.generated";
import type { MessageOf } from "./types";

type Cursor = string | undefined;
type LeaderboardPages = InfiniteData<LeaderboardPage, Cursor>;

/** Rows below the live ones have no events, so they are polled at this interval per loaded page. */
const POLL_INTERVAL_PER_PAGE_MS = 10 * SECOND_MS;

export const leaderboardKeys = {
  pages: (huntId: string) => [...huntKeys.scope(huntId), "leaderboard", "pages"] as const,
  live: (huntId: string) => [...huntKeys.scope(huntId), "leaderboard", "live"] as const,
};

export function applyLeaderboardEvent(
  queryClient: QueryClient,
  message: MessageOf<"leaderboard">,
): void {
  queryClient.setQueryData<LiveLeaderboard>(leaderboardKeys.live(message.huntId), (live) =>
    applyLeaderboardMessage(live, message),
  );
}

function getLeaderboardQueryOptions(
  api: ApiClient,
  huntId: string,
): Omit<
  UseInfiniteQueryOptions<LeaderboardPage, Error, LeaderboardPages, QueryKey, Cursor>,
  "select"
> {
  return {
    queryKey: leaderboardKeys.pages(huntId),
    async queryFn({ client, pageParam: cursor }) {
      const live = client.getQueryData<LiveLeaderboard>(leaderboardKeys.live(huntId));
      const query = { cursor, limit: API_LIMITS.liveLeaderboardRows };
      const page = await getData(
        api.GET("/hunts/{huntId}/leaderboard", { params: { path: { huntId }, query } }),
      );
      return { ...page, revision: live?.revision ?? 0 };
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

function useLiveLeaderboard(huntId: string): UseQueryResult<LiveLeaderboard> {
  return useQuery<LiveLeaderboard>({ queryKey: leaderboardKeys.live(huntId), queryFn: skipToken });
}

/** When the last leaderboard event arrived, in epoch milliseconds. 0 before the first one. */
export function useLiveLeaderboardUpdatedAt(huntId: string): number {
  return useLiveLeaderboard(huntId).dataUpdatedAt;
}

/** The loaded rows. The top ones are live while the hunt is subscribed to. */
export function useLeaderboard(
  huntId: string,
  { isPolling }: { isPolling: boolean },
): UseInfiniteQueryResult<Leaderboard | undefined> {
  const live = useLiveLeaderboard(huntId).data;
  const select = useCallback(
    ({ pages: [firstPage, ...laterPages] }: LeaderboardPages) =>
      firstPage && mergeLeaderboard([firstPage, ...laterPages], live),
    [live],
  );
  return useInfiniteQuery({
    ...getLeaderboardQueryOptions(useUserServices().api, huntId),
    select,
    refetchInterval({ state }) {
      const pages = state.data?.pages ?? [];
      // A page that was read while all rows were live has no cursor to the rows added since.
      const needsCursor =
        pages[0]?.nextCursor === null && (live?.rankedCount ?? 0) > API_LIMITS.liveLeaderboardRows;
      const hasLowerRows = pages.length > 1 || needsCursor;
      return isPolling && hasLowerRows && pages.length * POLL_INTERVAL_PER_PAGE_MS;
    },
  });
}

interface OwnStanding extends OwnEntry {
  /** The count of players or teams with points. */
  rankedCount: number;
}

/**
 * The live standing of the player or their team. Undefined until loaded, for a non-player, and
 * while the leaderboard is withheld.
 */
export function useOwnStanding(huntId: string): OwnStanding | undefined {
  const live = useLiveLeaderboard(huntId).data;
  const hunt = useHunt(huntId).data;
  const isWithheld = !hunt || !canSeeLeaderboard(hunt);
  const { data } = useInfiniteQuery({
    ...getLeaderboardQueryOptions(useUserServices().api, huntId),
    ...(isWithheld && { enabled: false }),
  });
  const firstPage = data?.pages[0];
  if (isWithheld || !firstPage) return undefined;
  const { ownEntry, rankedCount } = getLeaderboardSummary(firstPage, live);
  return ownEntry ? { ...ownEntry, rankedCount } : undefined;
}
