import { Image, type ImageProps, type ImageSource } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { MediaSize } from "@/shared/api/media-client";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import { useMediaSource } from "@/shared/hooks/use-media-source";
import { colors, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

interface MediaImageProps extends Pick<ImageProps, "contentFit" | "allowDownscaling" | "onLoad"> {
  mediaKey: string;
  size: MediaSize;
  /** Gives the image its dimensions. */
  style: ImageProps["style"] & StyleProp<ViewStyle>;
  joinCode?: string;
  /** A blurred preview that shows until the image has loaded. */
  thumbhash?: string | null;
  /** Replaces an image that fails to load. Defaults to an icon; null shows what lies beneath. */
  fallback?: ReactNode;
}

/** An uploaded image, cached on disk. A failed load is retried when the connection returns. */
export function MediaImage({
  mediaKey,
  size,
  joinCode,
  thumbhash,
  style,
  fallback = <UnavailableImage thumbhash={thumbhash} style={style} />,
  ...props
}: MediaImageProps): ReactNode {
  const source = useMediaSource(mediaKey, size, joinCode);
  const isOffline = useIsOffline();
  const [failedSource, setFailedSource] = useState<ImageSource>();
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline) setFailedSource(undefined);
  }

  if (source === failedSource) return fallback;
  return (
    <Image
      source={source}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={props.contentFit ?? "cover"}
      recyclingKey={mediaKey}
      cachePolicy="memory-disk"
      transition={TRANSITION_DURATION_MS}
      accessibilityLabel=""
      style={style}
      onError={() => setFailedSource(source)}
      {...props}
    />
  );
}

function UnavailableImage({
  thumbhash,
  style,
}: Pick<MediaImageProps, "thumbhash" | "style">): ReactElement {
  return (
    <View accessible role="img" aria-label="Image unavailable" style={[styles.unavailable, style]}>
      {thumbhash ? (
        <Image
          placeholder={{ thumbhash }}
          placeholderContentFit="cover"
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, styles.preview]}
        />
      ) : null}
      <Icon icon={ImageOff} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.surfaceRaised,
  },
  preview: { opacity: 0.4 },
});
