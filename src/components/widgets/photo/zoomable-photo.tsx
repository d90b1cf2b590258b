import Maximize from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { FullScreenImage } from "@/components/widgets/media/full-screen-image";
import { MediaImage } from "@/components/widgets/media/media-image";
import type { Photo } from "@/shared/domain/photos";

/** The frame crops a taller or wider photo. The full-screen view shows all of it. */
const MIN_FRAME_ASPECT_RATIO = 1;
const MAX_FRAME_ASPECT_RATIO = 1.8;

/** The photo in a rounded frame. A tap opens it full screen, where it zooms. */
export function ZoomablePhoto({ photo }: { photo: Photo }): ReactElement {
  const [isFullScreen, setIsFullScreen] = useState(false);
  const aspectRatio = photo.width / photo.height;
  const frameAspectRatio = Math.min(
    Math.max(aspectRatio, MIN_FRAME_ASPECT_RATIO),
    MAX_FRAME_ASPECT_RATIO,
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label="View photo full screen"
        onPress={() => setIsFullScreen(true)}
        className="overflow-hidden rounded-card bg-surface active:opacity-90"
        style={{ aspectRatio: frameAspectRatio }}
      >
        <PhotoLayers photo={photo} />
        <View className="absolute bottom-3 right-3 size-9 items-center justify-center rounded-full bg-black/50">
          <Icon icon={Maximize} size={16} />
        </View>
      </Pressable>
      {isFullScreen && (
        <FullScreenImage
          label="Photo"
          aspectRatio={aspectRatio}
          onClose={() => setIsFullScreen(false)}
        >
          <PhotoLayers photo={photo} />
        </FullScreenImage>
      )}
    </>
  );
}

/** The grid's cached thumbnail shows at once, and offline, under the full-size image. */
function PhotoLayers({ photo }: { photo: Photo }): ReactElement {
  return (
    <>
      <MediaImage
        mediaKey={photo.storageKey}
        size="thumbnail"
        thumbhash={photo.thumbhash}
        style={StyleSheet.absoluteFill}
      />
      <MediaImage
        mediaKey={photo.storageKey}
        size="full"
        allowDownscaling={false}
        fallback={null}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
