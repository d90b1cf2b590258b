import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { noticeAppearances } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Notification } from "@/shared/api/types";
import { formatRelativeTime } from "@/shared/domain/format-time";
import { describeNotification } from "@/shared/domain/notification-text";
import { mergeClasses } from "@/shared/theme/merge-classes";

import { notificationAppearances } from "./notification-appearances";

interface NotificationRowProps {
  notification: Notification;
  now: number;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const { kind, isRead, createdAt } = notification;
  const { icon, tone } = notificationAppearances[kind];
  const { title, body } = describeNotification(notification);
  const time = formatRelativeTime(createdAt, now);
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${isRead ? "" : "Unread: "}${title}. ${body} ${time}`}
      className={mergeClasses("flex-row gap-3 p-3", !isRead && "bg-accent/20")}
    >
      <IconTile icon={icon} tone={noticeAppearances[tone].tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone="secondary" numberOfLines={3}>
          {body}
        </Text>
        <View className="flex-row items-center gap-1.5 pt-1">
          {!isRead && <View className="size-2 rounded-full bg-accentText" />}
          <Text variant="caption" tone={isRead ? "secondary" : "accent"}>
            {time}
          </Text>
        </View>
      </View>
    </Card>
  );
}
