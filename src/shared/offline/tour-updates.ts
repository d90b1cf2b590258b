import { matchQuery, type Query } from "@tanstack/react-query";

import { watchQueryData } from "@/shared/api/cache-updates";
import { huntKeys } from "@/shared/api/hunts.queries";
import { getPagedItems, type PagedData } from "@/shared/api/paging";
import { prefetchHunt } from "@/shared/api/prefetch-hunt";
import { type Reward, rewardKeys } from "@/shared/api/rewards.queries";
import { taskKeys } from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { getHuntPhase } from "@/shared/domain/hunt-phase";
import { listTourMediaKeys } from "@/shared/domain/tour";
import type { Clock } from "@/shared/services/clock";
import type { UserServices } from "@/shared/services/user-services";

function isOpenTour(hunt: Hunt, now: number): boolean {
  const phase = getHuntPhase(hunt, now);
  return hunt.format === "tour" && hunt.isParticipant && (phase === "upcoming" || phase === "live");
}

/** Returns the hunt's id if `query` holds a hunt, its tasks or its rewards, which name its images. */
function findImageHuntId(query: Query): string | undefined {
  const huntId = query.queryKey[1];
  if (typeof huntId !== "string") return undefined;
  const queryKeys = [huntKeys.detail(huntId), taskKeys.list(huntId), rewardKeys.list(huntId)];
  return queryKeys.some((queryKey) => matchQuery({ queryKey, exact: true }, query))
    ? huntId
    : undefined;
}

function storeTourImages(
  { queryClient, tourImages }: UserServices,
  huntId: string,
  now: number,
): void {
  const hunt = queryClient.getQueryData<Hunt>(huntKeys.detail(huntId));
  const tasks = queryClient.getQueryData<Task[]>(taskKeys.list(huntId));
  const rewards = queryClient.getQueryData<Reward[]>(rewardKeys.list(huntId));
  if (!hunt || !tasks || !rewards || !isOpenTour(hunt, now)) return;
  // The next update retries a failure, and the tour's home reports one that remains.
  tourImages.storeImages(huntId, listTourMediaKeys(hunt, tasks, rewards)).catch(() => undefined);
}

/** Only a subscribed tour receives events, so the others are refetched. */
function refetchStoredTours(services: UserServices, now: number): void {
  const { queryClient } = services;
  const data = queryClient.getQueryData<PagedData<Hunt>>(huntKeys.list("playing"));
  for (const hunt of data ? getPagedItems(data) : []) {
    const isStored = queryClient.getQueryData(taskKeys.list(hunt.id)) !== undefined;
    if (isStored && isOpenTour(hunt, now)) void prefetchHunt(services, hunt.id);
  }
}

/**
 * Keeps the stored tours current on every screen: their data whenever My Hunts is fetched, and their
 * images whenever their data changes. Returns a function that stops doing so.
 */
export function startTourUpdates(services: UserServices, clock: Clock): () => void {
  return watchQueryData(services.queryClient, (query, isFetched) => {
    const huntId = findImageHuntId(query);
    if (huntId) storeTourImages(services, huntId, clock.getNow());
    const isListFetch = isFetched && matchQuery({ queryKey: huntKeys.list("playing") }, query);
    if (isListFetch) refetchStoredTours(services, clock.getNow());
  });
}
