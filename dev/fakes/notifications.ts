import type { Notifications } from "@/shared/interfaces/notifications";

import { subscribeToKey, type DeviceStore } from "./device-store";
import { createFakePermissionService, readPermission } from "./permission";

function excludeId<Item extends { id: string }>(items: Item[], excludedId: string): Item[] {
  return items.filter(({ id }) => id !== excludedId);
}

/** Records notifications. A scheduled notification stays scheduled: no timer displays it. */
export function createFakeNotifications(store: DeviceStore): Notifications {
  const { getState, setState } = store;

  return {
    ...createFakePermissionService(store, "notifications"),

    async display(notification) {
      if (readPermission(store, "notifications").status !== "granted") return;
      const others = excludeId(getState().displayedNotifications, notification.id);
      setState({ displayedNotifications: [...others, notification] });
    },

    async schedule(notification, date) {
      if (date.getTime() <= Date.now()) return;
      const others = excludeId(getState().scheduledNotifications, notification.id);
      setState({
        scheduledNotifications: [...others, { ...notification, date: date.toISOString() }],
      });
    },

    async cancel(notificationId) {
      setState({
        scheduledNotifications: excludeId(getState().scheduledNotifications, notificationId),
      });
    },

    listScheduledIds: async () => getState().scheduledNotifications.map(({ id }) => id),

    onPress(listener) {
      function deliverPress(): void {
        const press = getState().lastNotificationPress;
        if (!press) return;
        setState({ lastNotificationPress: null });
        listener(press.data);
      }

      deliverPress();
      return subscribeToKey(store, "lastNotificationPress", deliverPress);
    },
  };
}
