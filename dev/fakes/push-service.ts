import { randomUUID } from "expo-crypto";

import { getData } from "@/shared/api/client";
import type { Hunt, Notification } from "@/shared/api/types";
import type { PushMessage, PushService } from "@/shared/interfaces/push-service";
import { createServerPushService } from "@/shared/realtime/server-push-service";
import type { UserServices } from "@/shared/services/user-services";

const listeners = new Set<(message: PushMessage) => void>();
let registeredServices: UserServices | undefined;

function createSampleNotification(hunt: Hunt): Notification {
  return {
    id: randomUUID(),
    kind: "reward_earned",
    huntId: hunt.id,
    huntTitle: hunt.title,
    huntFormat: hunt.format,
    huntStartsAt: hunt.startsAt,
    huntEndsAt: hunt.endsAt,
    photoId: null,
    senderName: null,
    text: "A sample reward",
    announcedTime: null,
    createdAt: new Date().toISOString(),
    isRead: false,
  };
}

/** Emits a notification about the user's latest hunt. The server's inbox does not list it. */
export async function sendSampleNotification(): Promise<void> {
  if (!registeredServices) throw new Error("Sending a notification requires a signed-in user");
  for (const role of ["playing", "organizing"] as const) {
    const { items } = await getData(
      registeredServices.api.GET("/hunts", { params: { query: { role, limit: 1 } } }),
    );
    if (items.length === 0) continue;
    listeners.forEach((listener) =>
      listener({ notifications: items.map(createSampleNotification) }),
    );
    return;
  }
  throw new Error("Sending a notification requires a user who has a hunt");
}

/** Delivers the messages of a local emitter as well as the server's. */
export function createFakePushService(services: UserServices): PushService {
  const serverPushService = createServerPushService(services);
  return {
    register() {
      const unregister = serverPushService.register();
      registeredServices = services;
      return () => {
        unregister();
        registeredServices = undefined;
      };
    },

    onMessage(listener) {
      const removeServerListener = serverPushService.onMessage(listener);
      listeners.add(listener);
      return () => {
        removeServerListener();
        listeners.delete(listener);
      };
    },
  };
}
