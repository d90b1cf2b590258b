import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import EyeOff from "lucide-react-native/icons/eye-off";
import Heart from "lucide-react-native/icons/heart";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { MediaImage } from "@/components/widgets/media/media-image";
import { UploadProgress } from "@/components/widgets/outbox/upload-progress";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import type { Photo } from "@/shared/domain/photos";
import { useLikeState } from "@/shared/hooks/use-photo-like";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useDevice } from "@/shared/providers/device.provider";
import { colors, COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

/** Half of the gap between two tiles. */
export const TILE_MARGIN = 4;

export const TILE_CLASSES = "m-1 aspect-[6/7] overflow-hidden rounded-tile bg-surface";

const TAG_CLASSES = "min-h-7 flex-row items-center gap-1 rounded-full bg-black/70 px-2.5";

export const PhotoTile = memo(function PhotoTile({ photo }: { photo: Photo }): ReactElement {
  const navigation = useNavigation();
  const { isLiked, likeCount } = useLikeState(photo);
  const labelParts = [
    `Photo by ${photo.author.displayName}`,
    photo.taskTitle,
    formatCount(likeCount, "like"),
    photo.hidden && "hidden",
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() =>
        navigation.navigate("PhotoDetail", { huntId: photo.huntId, photoId: photo.id })
      }
      className={`${TILE_CLASSES} justify-end active:opacity-80`}
    >
      <MediaImage
        mediaKey={photo.storageKey}
        size="thumbnail"
        thumbhash={photo.thumbhash}
        style={StyleSheet.absoluteFill}
      />
      {photo.hidden && (
        <View className="absolute inset-0 items-center justify-center bg-black/60">
          <StatusPill label="Hidden" icon={EyeOff} tone="warning" />
        </View>
      )}
      <View className="flex-row justify-between gap-1 p-1.5">
        <View className={`${TAG_CLASSES} shrink`}>
          <TagText text={photo.author.displayName} />
        </View>
        <View className={TAG_CLASSES}>
          <Icon
            icon={Heart}
            size={14}
            isFilled={isLiked}
            color={isLiked ? colors.taskPhoto : colors.text}
          />
          <TagText text={formatNumber(likeCount)} />
        </View>
      </View>
    </Pressable>
  );
});

function TagText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      className="shrink text-[13px]"
    >
      {text}
    </Text>
  );
}

/** The user's photo while it is still in the outbox. */
export function QueuedPhotoTile({ entry }: { entry: OutboxEntry }): ReactElement {
  const navigation = useNavigation();
  const { files } = useDevice();
  const isRefused = entry.status === "refused";
  const status = isRefused ? "Not accepted" : "Waiting to upload";
  return (
    <Pressable
      role="button"
      aria-label={`Your photo, ${status}`}
      onPress={() => navigation.navigate("Uploads")}
      className={`${TILE_CLASSES} active:opacity-80`}
    >
      <Image
        source={entry.photo && files.getPersistedFileUri(entry.photo.fileName)}
        accessibilityLabel=""
        recyclingKey={entry.clientId}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-center justify-center gap-2 bg-black/60 px-2">
        <Icon
          icon={isRefused ? CircleAlert : CloudUpload}
          tone={isRefused ? "danger" : "warning"}
          size={28}
        />
        <Text variant="detailStrong" className="text-center">
          {status}
        </Text>
        <UploadProgress clientId={entry.clientId} />
      </View>
    </Pressable>
  );
}
