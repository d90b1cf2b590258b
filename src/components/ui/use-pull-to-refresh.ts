import { useState } from "react";

interface PullToRefresh {
  isRefreshing: boolean;
  startRefresh: () => void;
}

/** Tracks only the refreshes that the user pulls, so a background refetch shows no spinner. */
export function usePullToRefresh(onRefresh?: () => unknown): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
