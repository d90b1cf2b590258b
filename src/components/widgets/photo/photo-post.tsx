import Camera from "lucide-react-native/icons/camera";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { formatCount } from "@/shared/domain/format-number";
import type { Photo } from "@/shared/domain/photos";
import { colors } from "@/shared/theme/tokens";

import { AuthorAvatar } from "./author-avatar";
import { LikeButton } from "./like-button";
import { RelativeTime } from "./relative-time";
import { SharePhotoButton } from "./share-photo-button";
import { ZoomablePhoto } from "./zoomable-photo";

interface PhotoPostProps {
  photo: Photo;
  huntTitle: string;
  isReadOnly: boolean;
}

/** Everything of Photo Detail above the comments. */
export function PhotoPost({ photo, huntTitle, isReadOnly }: PhotoPostProps): ReactElement {
  return (
    <View className="gap-3 pb-3">
      {photo.hidden && (
        <Notice
          tone="warning"
          icon={EyeOff}
          message="Hidden. Only organizers can see this photo."
        />
      )}
      <ZoomablePhoto photo={photo} />
      <View className="flex-row items-center gap-3">
        <AuthorAvatar author={photo.author} size={44} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {photo.author.displayName}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {photo.teamName ? `${photo.teamName} · ` : null}
            <RelativeTime time={photo.createdAt} />
          </Text>
        </View>
        <LikeButton photo={photo} isDisabled={isReadOnly} />
      </View>
      {photo.caption ? <Text selectable>{photo.caption}</Text> : null}
      <View className="flex-row items-center justify-end gap-3">
        {photo.taskTitle ? (
          <View className="flex-1 flex-row items-center gap-2">
            <Icon icon={Camera} size={18} color={colors.taskPhoto} />
            <Text variant="detailStrong" tone="secondary" numberOfLines={2} className="shrink">
              {photo.taskTitle}
            </Text>
          </View>
        ) : null}
        {!photo.hidden && <SharePhotoButton photo={photo} huntTitle={huntTitle} />}
      </View>
      <View className="border-t border-surface pt-4">
        <Text role="heading" variant="label">
          {photo.commentCount > 0 ? formatCount(photo.commentCount, "comment") : "Comments"}
        </Text>
      </View>
    </View>
  );
}
