import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import type { MediaSize } from "@/shared/api/media-client";
import { useUserServices } from "@/shared/providers/user-services.provider";

/** Returns the authorized expo-image source of a media key, or undefined without a key. */
export function useMediaSource(
  mediaKey: string | null | undefined,
  size: MediaSize,
  joinCode?: string,
): ImageSource | undefined {
  const { media } = useUserServices();
  return useMemo(
    () => (mediaKey ? media.getImageSource(mediaKey, size, joinCode) : undefined),
    [media, mediaKey, size, joinCode],
  );
}
