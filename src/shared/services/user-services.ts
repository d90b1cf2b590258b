import type { QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import {
  API_BASE_PATH,
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
} from "@/shared/api/client";
import { createTransferClient, type TransferClient } from "@/shared/api/transfer-client";
import { createMediaClient, type MediaClient } from "@/shared/api/media-client";
import { createQueryClient } from "@/shared/api/query-client";
import type { Session } from "@/shared/api/types";
import type { DeviceServices } from "@/shared/interfaces/device-services";
import { TourImages } from "@/shared/offline/tour-images";
import { Outbox } from "@/shared/outbox/outbox";
import { createOutboxSenders } from "@/shared/outbox/outbox-kinds";
import { OutboxStorage } from "@/shared/outbox/outbox-storage";
import { registerEventHandlers } from "@/shared/realtime/event-handlers";
import { RealtimeClient } from "@/shared/realtime/realtime-client";
import {
  createNotificationStore,
  type NotificationStore,
} from "@/shared/stores/notification.store";

import type { AppServices } from "./app-services";

/** The services of one session. Each session gets its own, so no data passes between accounts. */
export interface UserServices {
  api: ApiClient;
  media: MediaClient;
  transfers: TransferClient;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  outbox: Outbox;
  tourImages: TourImages;
  notificationStore: NotificationStore;
}

export function createUserServices(
  { token, user }: Session,
  app: AppServices,
  { files, random }: DeviceServices,
): UserServices {
  const expireSession = (): void => void app.sessionStore.getState().expireSession(token);
  const clientOptions: Required<ApiClientOptions> = {
    ...app.clientOptions,
    token,
    onResponse(status, serverTime) {
      app.clientOptions.onResponse(status, serverTime);
      if (status === 401) expireSession();
    },
  };
  const api = createApiClient(clientOptions);
  const transfers = createTransferClient(clientOptions, files);
  const media = createMediaClient(clientOptions, transfers);
  const queryClient = createQueryClient();

  const realtime = new RealtimeClient({
    token,
    createSocket: () =>
      new WebSocket(`${app.apiUrl.replace(/^http/, "ws")}${API_BASE_PATH}/events`),
    onInvalidSession: expireSession,
    // Some networks block only WebSockets, so an HTTP request decides whether the app is offline.
    onConnectFailure: () => void app.publicApi.GET("/health").catch(() => undefined),
  });
  registerEventHandlers(realtime, queryClient);

  const outbox = new Outbox({
    storage: new OutboxStorage(user.id, files),
    senders: createOutboxSenders({ api, queryClient, user }),
    uploadPhoto: (fileName, onProgress) => {
      const uri = files.getPersistedFileUri(fileName);
      return media.uploadImage({ uri, mimeType: "image/jpeg" }, onProgress);
    },
    createUuid: () => random.createUuid(),
    getNow: () => app.clock.getNow(),
    isInForeground: () => AppState.currentState !== "background",
  });

  return {
    api,
    media,
    transfers,
    queryClient,
    realtime,
    outbox,
    tourImages: new TourImages(user.id, files, media.downloadImage),
    notificationStore: createNotificationStore(user.id),
  };
}
