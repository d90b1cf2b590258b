import { useEffect } from "react";

import { prefetchHunt } from "@/shared/api/prefetch-hunt";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt } from "@/shared/api/types";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { useIsOffline } from "./use-is-offline";

/** Stores the hunt for offline play, again after its images change or the connection returns. */
export function useHuntPrefetch({ id, logoKey, backgroundKey, rewardCount }: Hunt): void {
  const services = useUserServices();
  const isOffline = useIsOffline();
  const taskImageKeys = useTasks(id)
    .data?.map((task) => task.imageKey)
    .join("");
  useEffect(() => {
    if (!isOffline) void prefetchHunt(services, id);
  }, [services, isOffline, id, logoKey, backgroundKey, rewardCount, taskImageKeys]);
}
