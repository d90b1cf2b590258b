import { createStore, type StoreApi } from "zustand/vanilla";

import type { Position } from "@/shared/interfaces/location";
import type { LocalNotification, NotificationData } from "@/shared/interfaces/notifications";

/** A prompt grants "undetermined" and refuses "denied". "blocked" shows no prompt. */
import { DEMO_SPREADSHEET } from "../demo/task-spreadsheet";

type PermissionSetting = "undetermined" | "granted" | "denied" | "blocked";

export interface PermissionSettings {
  camera: PermissionSetting;
  location: PermissionSetting | "approximate";
  notifications: PermissionSetting;
}

export interface DeviceSettings {
  permissions: PermissionSettings;
  /** Null while the device has no fix. */
  position: Position | null;
  areLocationServicesEnabled: boolean;
  isOffline: boolean;
  hasMapsKey: boolean;
  canShareImageCaption: boolean;
}

export type SharedItem =
  | { kind: "text"; text: string }
  | { kind: "file"; uri: string; mimeType: string; title: string }
  | { kind: "image"; uri: string; mimeType: string; caption: string };

export interface DeviceState extends DeviceSettings {
  /** The URI that the gallery returns next. Null cancels, and undefined picks a sample image. */
  nextImageUri: string | null | undefined;
  pendingImageUri: string | null;
  /** The file that the document picker returns next. Null cancels. */
  nextDocument: { name: string; text: string } | null;
  /** Each scan and press is a new object, so that a repeated value is still a change. */
  lastScan: { payload: string } | null;
  lastNotificationPress: { data: NotificationData } | null;
  clipboardText: string;
  sharedItems: SharedItem[];
  printedDocuments: { fileName: string; html: string }[];
  displayedNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { date: string })[];
  openedSettings: ("app" | "location")[];
  playedHaptics: ("selection" | "lightImpact" | "success" | "error")[];
}

/** Everything that the fakes read and record. */
export type DeviceStore = StoreApi<DeviceState>;

/** Praça do Comércio, Lisbon. */
export const DEFAULT_POSITION: Position = {
  lat: 38.7078,
  lng: -9.1366,
  accuracyM: 5,
  isMocked: false,
};

export function createInitialDeviceState(): DeviceState {
  return {
    permissions: { camera: "granted", location: "granted", notifications: "granted" },
    position: DEFAULT_POSITION,
    areLocationServicesEnabled: true,
    isOffline: false,
    hasMapsKey: true,
    canShareImageCaption: true,
    nextImageUri: undefined,
    pendingImageUri: null,
    nextDocument: DEMO_SPREADSHEET,
    lastScan: null,
    lastNotificationPress: null,
    clipboardText: "",
    sharedItems: [],
    printedDocuments: [],
    displayedNotifications: [],
    scheduledNotifications: [],
    openedSettings: [],
    playedHaptics: [],
  };
}

export function createDeviceStore(): DeviceStore {
  return createStore(createInitialDeviceState);
}

/** Calls `listener` whenever the value of `key` changes, and returns a function that removes it. */
export function subscribeToKey<Key extends keyof DeviceState>(
  store: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}

/** Returns the value of a one-time result, and resets it. */
export function takeResult<Key extends "nextImageUri" | "pendingImageUri" | "nextDocument">(
  store: DeviceStore,
  key: Key,
): DeviceState[Key] {
  const value = store.getState()[key];
  store.setState({ [key]: store.getInitialState()[key] });
  return value;
}
