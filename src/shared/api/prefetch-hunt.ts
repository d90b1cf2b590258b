import type { UserServices } from "@/shared/services/user-services";

import { getHuntQueryOptions } from "./hunts.queries";
import { getProgressQueryOptions } from "./progress.queries";
import { getRewardsQueryOptions } from "./rewards.queries";
import { getTasksQueryOptions } from "./tasks.queries";

function omitNulls(mediaKeys: (string | null)[]): string[] {
  return mediaKeys.filter((mediaKey) => mediaKey !== null);
}

/**
 * Stores everything that offline play needs: the hunt, its tasks, rewards and images, and the
 * user's progress. Never rejects: whatever is missing loads when its screen opens.
 */
export async function prefetchHunt(
  { api, media, queryClient }: UserServices,
  huntId: string,
): Promise<void> {
  try {
    const [hunt, rewards, tasks] = await Promise.all([
      queryClient.fetchQuery(getHuntQueryOptions(api, huntId)),
      queryClient.fetchQuery(getRewardsQueryOptions(api, huntId)),
      queryClient.fetchQuery(getTasksQueryOptions(api, huntId)),
    ]);
    const thumbnailKeys = [hunt.logoKey, ...rewards.map((reward) => reward.imageKey)];
    if (hunt.isParticipant) await queryClient.prefetchQuery(getProgressQueryOptions(api, huntId));
    // `startTourUpdates` stores a tour's images as files.
    if (hunt.format === "tour") return;
    await Promise.all([
      media.prefetchImages(omitNulls(thumbnailKeys), "thumbnail"),
      media.prefetchImages(
        omitNulls([hunt.backgroundKey, ...tasks.map((task) => task.imageKey)]),
        "full",
      ),
    ]);
  } catch {
    // Each query keeps its own error, which the screen that reads it shows.
  }
}
