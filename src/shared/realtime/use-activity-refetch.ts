import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { SECOND_MS } from "@/shared/domain/duration";
import { useUserServices } from "@/shared/providers/user-services.provider";

type Refetch = (options?: { cancelRefetch: boolean }) => Promise<unknown>;

/**
 * Keeps an organizer's query live while its screen is focused. It refetches on focus and after
 * each `activity` event, one request at a time and with a pause of `intervalMs` between requests.
 */
export function useActivityRefetch(huntId: string, refetch: Refetch, intervalMs = SECOND_MS): void {
  const { realtime } = useUserServices();
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      let isBusy = false;
      let hasNewActivity = false;
      let timer: ReturnType<typeof setTimeout> | undefined;

      async function runRefetch(cancelRefetch = true): Promise<void> {
        isBusy = true;
        hasNewActivity = false;
        await refetch({ cancelRefetch });
        if (isFocused) timer = setTimeout(endPause, intervalMs);
      }

      function endPause(): void {
        isBusy = false;
        if (hasNewActivity) void runRefetch();
      }

      const removeListener = realtime.onMessage("activity", (message) => {
        if (message.huntId !== huntId) return;
        hasNewActivity = true;
        if (!isBusy) void runRefetch();
      });
      // Shares the request that a query starts when it mounts.
      void runRefetch(false);

      return () => {
        isFocused = false;
        clearTimeout(timer);
        removeListener();
      };
    }, [realtime, huntId, refetch, intervalMs]),
  );
}
