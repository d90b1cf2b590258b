import { type ApiClient, type ApiClientOptions, createApiClient } from "@/shared/api/client";
import type { DeviceServices } from "@/shared/interfaces/device-services";
import { type ConnectionStore, createConnectionStore } from "@/shared/stores/connection.store";
import { createSessionStore, type SessionStore } from "@/shared/stores/session.store";

import { Clock } from "./clock";

/** The services that live as long as one `<App>`, whoever is signed in. */
export interface AppServices {
  apiUrl: string;
  /** Sends no token: for the endpoints that start a session. */
  publicApi: ApiClient;
  clientOptions: ApiClientOptions;
  clock: Clock;
  connectionStore: ConnectionStore;
  sessionStore: SessionStore;
}

export function createAppServices(apiUrl: string, device: DeviceServices): AppServices {
  const clock = new Clock();
  const connectionStore = createConnectionStore();
  const clientOptions: ApiClientOptions = {
    apiUrl,
    onResponse(_status, serverTime) {
      if (serverTime !== null) clock.synchronize(serverTime);
      connectionStore.setState({ isOffline: false });
    },
    onNetworkError: () => connectionStore.setState({ isOffline: true }),
  };
  const publicApi = createApiClient(clientOptions);
  const sessionStore = createSessionStore(publicApi, device);
  return { apiUrl, publicApi, clientOptions, clock, connectionStore, sessionStore };
}
