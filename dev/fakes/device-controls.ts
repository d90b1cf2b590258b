import type { Coordinates, Position } from "@/shared/interfaces/location";

import {
  DEFAULT_POSITION,
  type DeviceState,
  type DeviceStore,
  type PermissionSettings,
} from "./device-store";

/** Drives the fakes. The developer panel, Playwright and Jest all use these controls. */
export interface DeviceControls {
  /** Also holds what the app has shared, printed, copied and displayed. */
  getState: () => DeviceState;
  subscribe: (listener: () => void) => () => void;
  /** Null removes the fix. Accuracy defaults to 5 m. */
  setLocation: (position: (Coordinates & Partial<Position>) | null) => void;
  setLocationServicesEnabled: (isEnabled: boolean) => void;
  setPermission: <Name extends keyof PermissionSettings>(
    name: Name,
    setting: PermissionSettings[Name],
  ) => void;
  setOffline: (isOffline: boolean) => void;
  setHasMapsKey: (hasMapsKey: boolean) => void;
  /** False makes sharing behave as on Android. */
  setCanShareImageCaption: (canShareImageCaption: boolean) => void;
  /** Shows `payload` to the scanner that is mounted now. */
  scanCode: (payload: string) => void;
  /** Sets the gallery's next result: a URI, such as a data URI, or null to cancel. */
  setNextImage: (uri: string | null) => void;
  /** Sets the image that was picked while Android had destroyed the app. */
  setPendingImage: (uri: string) => void;
  /** Sets the document picker's next result, or null to cancel. */
  setNextDocument: (document: { name: string; text: string } | null) => void;
  setClipboardText: (text: string) => void;
  /** Presses a displayed or scheduled notification. */
  pressNotification: (notificationId: string) => void;
}

export function createDeviceControls(store: DeviceStore): DeviceControls {
  const { getState, setState, subscribe } = store;

  return {
    getState,
    subscribe,
    setLocation: (position) =>
      setState({ position: position && { ...DEFAULT_POSITION, ...position } }),
    setLocationServicesEnabled: (isEnabled) => setState({ areLocationServicesEnabled: isEnabled }),
    setPermission: (name, setting) =>
      setState({ permissions: { ...getState().permissions, [name]: setting } }),
    setOffline: (isOffline) => setState({ isOffline }),
    setHasMapsKey: (hasMapsKey) => setState({ hasMapsKey }),
    setCanShareImageCaption: (canShareImageCaption) => setState({ canShareImageCaption }),
    scanCode: (payload) => setState({ lastScan: { payload } }),
    setNextImage: (uri) => setState({ nextImageUri: uri }),
    setPendingImage: (uri) => setState({ pendingImageUri: uri }),
    setNextDocument: (document) => setState({ nextDocument: document }),
    setClipboardText: (text) => setState({ clipboardText: text }),
    pressNotification(notificationId) {
      const { displayedNotifications, scheduledNotifications } = getState();
      const notification = [...displayedNotifications, ...scheduledNotifications].find(
        ({ id }) => id === notificationId,
      );
      if (!notification) throw new Error(`No notification has the id "${notificationId}"`);
      setState({ lastNotificationPress: { data: notification.data } });
    },
  };
}
