import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import type { MediaSize } from "@/shared/api/media-client";
import { useMediaSource } from "@/shared/hooks/use-media-source";
import { TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

interface MediaImageProps extends Omit<ImageProps, "source" | "placeholder" | "className"> {
  mediaKey: string;
  size: MediaSize;
  joinCode?: string;
  /** A blurred preview that shows until the image has loaded. */
  thumbhash?: string | null;
}

/** An uploaded image, cached on disk. `style` gives its dimensions. */
export function MediaImage({
  mediaKey,
  size,
  joinCode,
  thumbhash,
  ...props
}: MediaImageProps): ReactElement {
  return (
    <Image
      source={useMediaSource(mediaKey, size, joinCode)}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={props.contentFit ?? "cover"}
      recyclingKey={mediaKey}
      cachePolicy="memory-disk"
      transition={TRANSITION_DURATION_MS}
      accessibilityLabel=""
      {...props}
    />
  );
}
