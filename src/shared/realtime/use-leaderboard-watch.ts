import { useEffect } from "react";

import { useUserServices } from "@/shared/providers/user-services.provider";

/** While `isEnabled`, receives the top rows of a large hunt too, not only the own standing. */
export function useLeaderboardWatch(isEnabled: boolean): void {
  const { realtime } = useUserServices();
  useEffect(() => {
    if (!isEnabled) return;
    realtime.setLeaderboardOpen(true);
    return () => realtime.setLeaderboardOpen(false);
  }, [realtime, isEnabled]);
}
