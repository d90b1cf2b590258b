import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  LocalNotification,
  NotificationData,
  Notifications,
} from "@/shared/interfaces/notifications";

import { toPermission } from "./permission";

const CHANNEL_ID = "hunts";

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Hunt updates",
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { id, title, body, data }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ensureChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger,
  });
}

function getNotificationData({
  notification,
}: ExpoNotifications.NotificationResponse): NotificationData {
  const entries = Object.entries(notification.request.content.data ?? {});
  return Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await ensureChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    display: (notification) =>
      submitNotification(
        notification,
        Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      ),

    async schedule(notification, date) {
      if (date.getTime() <= Date.now()) return;
      await submitNotification(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      });
    },

    cancel: (notificationId) => ExpoNotifications.cancelScheduledNotificationAsync(notificationId),

    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    onPress(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        // Otherwise the next subscriber would take this response for the one that launched the app.
        ExpoNotifications.clearLastNotificationResponse();
        listener(getNotificationData(response));
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
