import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useMarkRead } from "@/shared/api/notifications.queries";
import { isAnnouncementKind } from "@/shared/domain/announcement-text";

import type { NotificationTarget } from "./notification-target";

/** Returns a function that opens a notification's subject and marks the notification read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    ({ notificationId, kind, huntId, photoId }) => {
      if (notificationId) markRead(notificationId);

      if (!huntId) navigation.navigate("Inbox");
      else if (photoId) navigation.navigate("PhotoDetail", { huntId, photoId });
      else if (isAnnouncementKind(kind)) navigation.navigate("Announcements", { huntId });
      else if (kind === "content_reported")
        navigation.navigate("Review", { huntId, tab: "reports" });
      else if (kind === "winners_outdated") navigation.navigate("Dashboard", { huntId });
      else {
        const screen = kind === "reward_earned" ? "Rewards" : "Tasks";
        navigation.navigate("Main", { screen: "Hunt", params: { huntId, screen } }, { pop: true });
      }
    },
    [navigation, markRead],
  );
}
