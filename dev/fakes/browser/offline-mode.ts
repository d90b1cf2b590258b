import { subscribeToKey, type DeviceStore } from "../device-store";

/** Makes requests and sockets to `apiUrl` fail while the store is offline. Metro stays connected. */
export function installOfflineMode(store: DeviceStore, apiUrl: string): void {
  const apiHost = new URL(apiUrl).host;
  const isApiUrl = (url: string | URL): boolean => new URL(url, location.href).host === apiHost;

  const browserFetch = window.fetch.bind(window);
  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const url = input instanceof Request ? input.url : input;
    if (store.getState().isOffline && isApiUrl(url)) throw new TypeError("Failed to fetch");
    return browserFetch(input, init);
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (!isApiUrl(url)) return;

      const closeIfOffline = (isOffline: boolean): void => {
        if (isOffline) this.close();
      };
      this.addEventListener("close", subscribeToKey(store, "isOffline", closeIfOffline));
      closeIfOffline(store.getState().isOffline);
    }

    /** A phone that has lost its network drops the message. Chromium would also log an error. */
    override send(...parameters: Parameters<WebSocket["send"]>): void {
      if (this.readyState !== this.CLOSING) super.send(...parameters);
    }
  };

  window.addEventListener("offline", () => store.setState({ isOffline: true }));
  window.addEventListener("online", () => store.setState({ isOffline: false }));
}
