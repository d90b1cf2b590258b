import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { huntKeys } from "@/shared/api/hunts.queries";
import { progressKeys } from "@/shared/api/progress.queries";
import { createPersistOptions, persistQueries } from "@/shared/api/query-persistence";
import { rewardKeys, useRewards } from "@/shared/api/rewards.queries";
import { taskKeys } from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { listTourMediaKeys } from "@/shared/domain/tour";
import { useDevice } from "@/shared/providers/device.provider";
import { useCurrentUser, useUserServices } from "@/shared/providers/user-services.provider";

type TourDownload =
  | { status: "ready" }
  | { status: "downloading"; storedCount: number; totalCount: number }
  | { status: "failed"; error: Error; retry: () => Promise<unknown> };

/**
 * Stores a joined tour on the phone, and again whenever its images change. It is `ready` only once
 * its images are files and its data has been read back from storage. Progress must have loaded.
 */
export function useTourDownload(hunt: Hunt, tasks: Task[]): TourDownload {
  const { queryClient, tourImages } = useUserServices();
  const { fileStore } = useDevice();
  const user = useCurrentUser();
  const rewardsQuery = useRewards(hunt.id);
  const mediaKeys = listTourMediaKeys(hunt, tasks, rewardsQuery.data ?? []);
  const storedCount = useStore(
    tourImages.store,
    ({ images }) => images.filter(({ mediaKey }) => mediaKeys.includes(mediaKey)).length,
  );

  async function storeTour(): Promise<true> {
    await tourImages.storeImages(hunt.id, mediaKeys);
    await persistQueries(queryClient, createPersistOptions(user.id, fileStore), [
      huntKeys.detail(hunt.id),
      taskKeys.list(hunt.id),
      progressKeys.detail(hunt.id),
      rewardKeys.list(hunt.id),
    ]);
    return true;
  }

  const downloadQuery = useQuery({
    queryKey: [...huntKeys.scope(hunt.id), "download", mediaKeys],
    queryFn: rewardsQuery.data ? storeTour : skipToken,
    // The result for an earlier set of images no longer describes the files.
    gcTime: 0,
    meta: { persistence: "none" },
  });

  const { error, isFetching, refetch } = rewardsQuery.data ? downloadQuery : rewardsQuery;
  if (error && !isFetching) return { status: "failed", error, retry: refetch };
  if (downloadQuery.isSuccess) return { status: "ready" };
  return { status: "downloading", storedCount, totalCount: mediaKeys.length };
}
