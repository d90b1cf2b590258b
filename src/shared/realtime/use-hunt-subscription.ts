import { useEffect } from "react";

import { useUserServices } from "@/shared/providers/user-services.provider";

/** Keeps the hunt's queries live while the component is mounted. Any number of callers may overlap. */
export function useHuntSubscription(huntId: string): void {
  const { realtime } = useUserServices();
  useEffect(() => realtime.subscribeToHunt(huntId), [realtime, huntId]);
}
