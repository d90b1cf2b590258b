import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { noticeAppearances } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { notificationAppearances } from "@/components/widgets/notification/notification-appearances";
import { RelativeTime } from "@/components/widgets/photo/relative-time";
import type { Announcement } from "@/shared/api/announcements.queries";
import { describeAnnouncement } from "@/shared/domain/announcement-text";

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactElement {
  const { kind, teamName, createdAt } = announcement;
  const { icon, tone } = notificationAppearances[kind];
  const { title, body } = describeAnnouncement(announcement);
  return (
    <Card className="p-3 pb-4">
      <View accessible className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={noticeAppearances[tone].tone} size={44} />
          <View className="flex-1">
            <Text variant="label">
              {kind === "announcement" ? `To ${teamName ?? "everyone"}` : title}
            </Text>
            <Text variant="detail" tone="secondary">
              <RelativeTime time={createdAt} />
            </Text>
          </View>
        </View>
        <Text selectable className="px-1">
          {body}
        </Text>
      </View>
    </Card>
  );
}
