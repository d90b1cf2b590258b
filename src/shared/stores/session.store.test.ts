import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAppServices } from "@/shared/services/app-services";

import {
  createTestDevice,
  PICKED_IMAGE_URI,
  type TestDevice,
} from "../../../test/doubles/test-device";
import { createSession, createUser } from "../../../test/fixtures/entities";
import { createErrorResponse, FAKE_API_URL, FakeServer } from "../../../test/support/fake-server";
import type { ApiClient } from "../api/client";
import type { SessionStore } from "./session.store";

const OUTBOX_KEY = "outbox.user-1";

let server: FakeServer;
let device: TestDevice;
let store: SessionStore;
let api: ApiClient;

beforeEach(async () => {
  await AsyncStorage.clear();
  server = new FakeServer()
    .on("POST /sessions", () => createSession())
    .on("DELETE /sessions/current", () => undefined)
    .on("DELETE /me", () => undefined);
  device = createTestDevice();
  ({ sessionStore: store, publicApi: api } = createAppServices(FAKE_API_URL, device));
  await store.getState().signIn();
  await AsyncStorage.setItem(OUTBOX_KEY, JSON.stringify({ version: 1, entries: [] }));
});

it("deleting the account clears its storage, files, reminders and credential", async () => {
  await device.fileStore.setItem("queryCache", "{}");
  await device.files.persistFile(PICKED_IMAGE_URI, "outbox.user-1.photo.jpg");
  const reminder = { id: "reminder", title: "Soon", body: "Soon", data: {} };
  await device.notifications.schedule(reminder, new Date("2100-01-01"));

  await store.getState().deleteAccount(api);

  expect(await AsyncStorage.getAllKeys()).not.toContain(OUTBOX_KEY);
  expect(await device.fileStore.getItem("queryCache")).toBeNull();
  expect(await device.files.listPersistedFileNames()).toEqual([]);
  expect(await device.notifications.listScheduledIds()).toEqual([]);
  expect(await device.secureStore.getItem("deviceCredential")).toBeNull();
});

it("stays signed in when the sign-out request fails", async () => {
  server.isReachable = false;

  await expect(store.getState().signOut(api, { removeAccount: true })).rejects.toThrow(
    "unreachable",
  );
  expect(store.getState().session?.token).toBe("token-1");
});

it("signs out when the server has already ended the session", async () => {
  server.on("DELETE /sessions/current", () => createErrorResponse(401, "unauthenticated"));
  await store.getState().signOut(api, { removeAccount: false });

  expect(store.getState()).toMatchObject({ session: null, rememberedUser: { id: "user-1" } });
});

it("does not report its own sign-out as an expiry when the socket closes first", async () => {
  const reasons: unknown[] = [];
  store.subscribe(({ signOutReason }) => reasons.push(signOutReason));
  server.on("DELETE /sessions/current", () => store.getState().expireSession("token-1"));
  await store.getState().signOut(api, { removeAccount: false });

  expect(reasons).toEqual([null]);
});

it("asks for the remembered user when it signs in again", async () => {
  await store.getState().expireSession("token-1");
  await store.getState().signIn();

  expect(server.getRequests("POST /sessions")[1]?.body).toMatchObject({ expectedUserId: "user-1" });
});

it("reports an account that was deleted on another phone", async () => {
  await store.getState().expireSession("token-1");
  server.on("POST /sessions", () => createErrorResponse(404, "account_not_found"));
  await store.getState().signIn();

  expect(store.getState()).toMatchObject({ session: null, signOutReason: "accountNotFound" });
});

it("keeps the outbox when the same account is restored", async () => {
  server.on("POST /sessions/restore", () => createSession({ token: "token-2" }));
  await store.getState().restoreAccount("CODE");

  expect(await AsyncStorage.getAllKeys()).toContain(OUTBOX_KEY);
});

it("drops the outbox when another account is restored", async () => {
  server.on("POST /sessions/restore", () => createSession({ user: createUser({ id: "user-2" }) }));
  await store.getState().restoreAccount("CODE");

  expect(await AsyncStorage.getAllKeys()).not.toContain(OUTBOX_KEY);
});
