import { useEffect } from "react";

import { refetchQueries } from "@/shared/api/cache-updates";
import { photoKeys } from "@/shared/api/photo-cache";
import { useUserServices } from "@/shared/providers/user-services.provider";

/**
 * While `isEnabled`, receives the likes and comments of `photoId`, or the hunt's new photos if it
 * is null. The hunt must be subscribed to. Removals arrive without a watch.
 */
export function usePhotoWatch(huntId: string, photoId: string | null, isEnabled = true): void {
  const { realtime, queryClient } = useUserServices();

  useEffect(() => {
    if (!isEnabled) return;
    const removeListener = realtime.onMessage("watchingPhotos", (watch) => {
      if (photoId === null ? !watch.isStreamOpen : watch.photoId !== photoId) return;
      removeListener();
      // Changes from before the watch were not pushed.
      const queryKey = photoId ? photoKeys.scope(huntId, photoId) : photoKeys.lists(huntId);
      void refetchQueries(queryClient, queryKey);
    });
    const stopWatching = realtime.watchPhotos(photoId ? { photoId } : { isStreamOpen: true });
    return () => {
      removeListener();
      stopWatching();
    };
  }, [realtime, queryClient, huntId, photoId, isEnabled]);
}
