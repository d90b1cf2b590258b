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
        <Text variant="caption" tone={isRead ? "secondary" : "accent"} className="pt-1">
          {time}
        </Text>
      </View>
      <View className={mergeClasses("mr-1 mt-1.5 size-2.5 rounded-full", !isRead && "bg-accent")} />
    </Card>
  );
}
