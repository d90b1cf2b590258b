import { createStore, type StoreApi } from "zustand";

import { type ApiClient, getData } from "@/shared/api/client";
import type { Session, User } from "@/shared/api/types";
import type { DeviceServices } from "@/shared/interfaces/device-services";

export const DEVICE_CREDENTIAL_KEY = "deviceCredential";
export const SESSION_KEY = "session";

const DEVICE_CREDENTIAL_BYTE_COUNT = 32;

export interface SessionState {
  session: Session | null;
  /** True after the server rejected the session, until the next sign-in. */
  hasExpired: boolean;
  /** Loads the stored session, with no network call. */
  restoreSession: () => Promise<void>;
  /** Returns this phone's credential. The first call creates and saves it. */
  getDeviceCredential: () => Promise<string>;
  signIn: () => Promise<void>;
  /** Stores `session` and opens the app with it. */
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Returns to Sign-in. The device credential and the outbox remain. */
  endSession: () => Promise<void>;
  /** Handles a 401 for `token`. A late response to an earlier session's request is ignored. */
  expireSession: (token: string) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function createSessionStore(
  api: ApiClient,
  { secureStore, random }: Pick<DeviceServices, "secureStore" | "random">,
): SessionStore {
  return createStore<SessionState>((set, get) => ({
    session: null,
    hasExpired: false,

    async restoreSession() {
      try {
        const json = await secureStore.getItem(SESSION_KEY);
        set({ session: json ? (JSON.parse(json) as Session) : null });
      } catch {
        // Signing in again reaches the same account through the device credential.
        set({ session: null });
      }
    },

    async getDeviceCredential() {
      const storedCredential = await secureStore.getItem(DEVICE_CREDENTIAL_KEY);
      if (storedCredential) return storedCredential;
      const credential = encodeHex(random.createBytes(DEVICE_CREDENTIAL_BYTE_COUNT));
      await secureStore.setItem(DEVICE_CREDENTIAL_KEY, credential);
      return credential;
    },

    async signIn() {
      // The credential is saved before the request, so a retry reaches the same account.
      const deviceCredential = await get().getDeviceCredential();
      const session = await getData(api.POST("/sessions", { body: { deviceCredential } }));
      await get().startSession(session);
    },

    async startSession(session) {
      await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
      set({ session, hasExpired: false });
    },

    async updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id) return;
      set({ session: { ...session, user } });
      await secureStore.setItem(SESSION_KEY, JSON.stringify({ ...session, user }));
    },

    async endSession() {
      set({ session: null });
      await secureStore.removeItem(SESSION_KEY);
    },

    async expireSession(token) {
      if (get().session?.token !== token) return;
      set({ hasExpired: true });
      await get().endSession();
    },
  }));
}
