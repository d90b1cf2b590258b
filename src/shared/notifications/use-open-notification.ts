import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { shallow } from "zustand/shallow";

import { useMarkRead } from "@/shared/api/notifications.queries";
import { isAnnouncementKind } from "@/shared/domain/announcement-text";
import type { RootStackParams } from "@/shared/interfaces/routes";

import type { NotificationTarget } from "./notification-target";

type RootRoute = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

function getTargetRoute({ kind, huntId, photoId }: NotificationTarget): RootRoute {
  if (!huntId) return { name: "Inbox", params: undefined };
  if (photoId) return { name: "PhotoDetail", params: { huntId, photoId } };
  if (isAnnouncementKind(kind)) return { name: "Announcements", params: { huntId } };
  if (kind === "content_reported") return { name: "Review", params: { huntId, tab: "reports" } };
  if (kind === "winners_outdated") return { name: "Dashboard", params: { huntId } };
  const screen = kind === "reward_earned" ? "Rewards" : "Tasks";
  return { name: "Main", params: { screen: "Hunt", params: { huntId, screen } } };
}

/** Returns a function that opens a notification's subject and marks the notification read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    (target) => {
      if (target.notificationId) markRead(target.notificationId);

      const { name, params } = getTargetRoute(target);
      const topRoute = navigation.getState()?.routes.at(-1);
      if (name === "Main") {
        navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
      } else if (topRoute?.name !== name || !shallow(topRoute.params, params)) {
        // `navigate` would reuse an open screen of this name, and discard what is typed in it.
        navigation.dispatch(StackActions.push(name, params));
      }
    },
    [navigation, markRead],
  );
}
