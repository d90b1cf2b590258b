import { InfiniteQueryObserver } from "@tanstack/react-query";

import {
  getInboxQueryOptions,
  refetchInbox,
  storeNotification,
} from "@/shared/api/notifications.queries";
import type { PushMessage, PushService } from "@/shared/interfaces/push-service";
import type { UserServices } from "@/shared/services/user-services";

/**
 * Receives notifications over the WebSocket, and fetches the missed ones on each connection. Both
 * go into the inbox query, whose unread notifications are the messages.
 */
export function createServerPushService({ api, queryClient, realtime }: UserServices): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  function observeInbox(): () => void {
    const observer = new InfiniteQueryObserver(queryClient, {
      ...getInboxQueryOptions(api),
      notifyOnChangeProps: ["data"],
    });
    return observer.subscribe(({ data }) => {
      const notifications = data?.pages[0]?.items.filter(({ isRead }) => !isRead) ?? [];
      if (notifications.length > 0) listeners.forEach((listener) => listener({ notifications }));
    });
  }

  return {
    register() {
      const removeListeners = [
        observeInbox(),
        realtime.onMessage("notification", ({ notification }) =>
          storeNotification(queryClient, notification),
        ),
        realtime.onMessage("authenticated", () => refetchInbox(queryClient)),
        realtime.onMessage("inbox", () => refetchInbox(queryClient)),
      ];
      return () => removeListeners.forEach((removeListener) => removeListener());
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
