import { createStore, type StoreApi } from "zustand";

import { hasErrorCode } from "@/shared/api/api-error";
import { type ApiClient, getData } from "@/shared/api/client";
import type { Session, User } from "@/shared/api/types";
import type { DeviceServices } from "@/shared/interfaces/device-services";
import { clearAccountData } from "@/shared/services/account-data";
import { DEVICE_CREDENTIAL_KEY, getDeviceIdentity } from "@/shared/services/device-identity";

export const SESSION_KEY = "session";
const REMEMBERED_USER_KEY = "rememberedUser";

/** Why the user is signed out, if they did not choose to be. */
export type SignOutReason = "expired" | "deviceRevoked" | "accountNotFound";

export interface SessionState {
  session: Session | null;
  /** While signed out, the user whose credential, cache and outbox the phone still holds. */
  rememberedUser: User | null;
  signOutReason: SignOutReason | null;
  /** Loads the stored session, with no network call. */
  restoreSession: () => Promise<void>;
  signIn: () => Promise<void>;
  /** Replaces the phone's account with the one that `recoveryCode` belongs to. */
  restoreAccount: (recoveryCode: string) => Promise<User>;
  updateUser: (user: User) => Promise<void>;
  /** `api` is the session's client. Unless `removeAccount` is set, the phone remembers the user. */
  signOut: (api: ApiClient, options: { removeAccount: boolean }) => Promise<void>;
  deleteAccount: (api: ApiClient) => Promise<void>;
  /** Removes the account's credential and data from the phone, with no network call. */
  forgetAccount: () => Promise<void>;
  /** Handles a 401 for `token`. A late response to an earlier session's request is ignored. */
  expireSession: (token: string) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** Returns the user whose account is on this phone, signed in or not. */
export function selectAccountUser({ session, rememberedUser }: SessionState): User | null {
  return session?.user ?? rememberedUser;
}

export function createSessionStore(publicApi: ApiClient, device: DeviceServices): SessionStore {
  const { secureStore } = device;
  /** True while the app ends its own session, which also closes its socket as invalid. */
  let isEndingSession = false;

  async function runSessionEnding<Result>(action: () => Promise<Result>): Promise<Result> {
    isEndingSession = true;
    try {
      return await action();
    } finally {
      isEndingSession = false;
    }
  }

  async function readItem<Value>(key: string): Promise<Value | null> {
    try {
      return JSON.parse((await secureStore.getItem(key)) ?? "null") as Value | null;
    } catch {
      // Signing in again reaches the same account through the device credential.
      return null;
    }
  }

  async function requestRestore(recoveryCode: string): Promise<Session> {
    const body = { ...(await getDeviceIdentity(device)), recoveryCode };
    return getData(publicApi.POST("/sessions/restore", { body }));
  }

  return createStore<SessionState>((set, get) => {
    async function startSession(session: Session): Promise<void> {
      const previousUser = selectAccountUser(get());
      await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
      await secureStore.removeItem(REMEMBERED_USER_KEY);
      try {
        const isReplaced = previousUser && previousUser.id !== session.user.id;
        if (isReplaced) await clearAccountData(previousUser.id, device);
      } finally {
        set({ session, rememberedUser: null, signOutReason: null });
      }
    }

    /** Returns to Sign-in. The credential, the cache and the outbox remain. */
    async function endSession(signOutReason: SignOutReason | null): Promise<void> {
      const rememberedUser = selectAccountUser(get());
      set({ session: null, rememberedUser, signOutReason });
      await secureStore.setItem(REMEMBERED_USER_KEY, JSON.stringify(rememberedUser));
      await secureStore.removeItem(SESSION_KEY);
    }

    return {
      session: null,
      rememberedUser: null,
      signOutReason: null,

      async restoreSession() {
        const session = await readItem<Session>(SESSION_KEY);
        set({
          session,
          rememberedUser: session ? null : await readItem<User>(REMEMBERED_USER_KEY),
        });
      },

      async signIn() {
        // Without expectedUserId, the credential of a deleted account would create a new one.
        const expectedUserId = get().rememberedUser?.id;
        const body = { ...(await getDeviceIdentity(device)), expectedUserId };
        try {
          await startSession(await getData(publicApi.POST("/sessions", { body })));
        } catch (error) {
          if (hasErrorCode(error, "device_revoked")) set({ signOutReason: "deviceRevoked" });
          else if (hasErrorCode(error, "account_not_found"))
            set({ signOutReason: "accountNotFound" });
          else throw error;
        }
      },

      restoreAccount: (recoveryCode) =>
        runSessionEnding(async () => {
          const session = await requestRestore(recoveryCode).catch(async (error: unknown) => {
            if (!hasErrorCode(error, "device_revoked")) throw error;
            await secureStore.removeItem(DEVICE_CREDENTIAL_KEY);
            return requestRestore(recoveryCode);
          });
          await startSession(session);
          return session.user;
        }),

      async updateUser(user) {
        const { session } = get();
        if (session?.user.id !== user.id) return;
        set({ session: { ...session, user } });
        await secureStore.setItem(SESSION_KEY, JSON.stringify({ ...session, user }));
      },

      signOut: (api, { removeAccount }) =>
        runSessionEnding(async () => {
          const params = { query: { removeDevice: removeAccount } };
          await api.DELETE("/sessions/current", { params }).catch((error: unknown) => {
            // The session has already ended, for example by a request whose response was lost.
            if (!hasErrorCode(error, "unauthenticated")) throw error;
          });
          await (removeAccount ? get().forgetAccount() : endSession(null));
        }),

      deleteAccount: (api) =>
        runSessionEnding(async () => {
          await api.DELETE("/me").catch(async (error: unknown) => {
            if (hasErrorCode(error, "unauthenticated")) await endSession("expired");
            throw error;
          });
          await get().forgetAccount();
        }),

      async forgetAccount() {
        const user = selectAccountUser(get());
        for (const key of [SESSION_KEY, REMEMBERED_USER_KEY, DEVICE_CREDENTIAL_KEY]) {
          await secureStore.removeItem(key);
        }
        set({ session: null, rememberedUser: null, signOutReason: null });
        if (user) await clearAccountData(user.id, device);
      },

      async expireSession(token) {
        if (!isEndingSession && get().session?.token === token) await endSession("expired");
      },
    };
  });
}
