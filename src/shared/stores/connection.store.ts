import { createStore, type StoreApi } from "zustand";

interface ConnectionState {
  /** True from a failed request or a lost network until the server next answers. */
  isOffline: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isOffline: false }));
}
