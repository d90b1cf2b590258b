import type { ImageSource } from "expo-image";
import { useMemo } from "react";
import { useStore } from "zustand";

import type { MediaSize } from "@/shared/api/media-client";
import { useUserServices } from "@/shared/providers/user-services.provider";

/** Returns a media key's downloaded file, or else its authorized URL. Undefined without a key. */
export function useMediaSource(
  mediaKey: string | null | undefined,
  size: MediaSize,
  joinCode?: string,
): ImageSource | undefined {
  const { media, tourImages } = useUserServices();
  const fileUri = useStore(
    tourImages.store,
    ({ images }) => images.find((image) => image.mediaKey === mediaKey)?.uri,
  );
  return useMemo(() => {
    if (fileUri) return { uri: fileUri };
    return mediaKey ? media.getImageSource(mediaKey, size, joinCode) : undefined;
  }, [media, fileUri, mediaKey, size, joinCode]);
}
