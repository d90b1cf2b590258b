import type { DeviceControls } from "./fakes/device-controls";
import type { TestLoginName } from "./test-logins";

/** The browser preview's `window.waypostDev`. It is defined once the fakes are ready. */
export interface DevControls extends DeviceControls {
  /** Signs in as a test login and restarts the app. */
  switchUser: (displayName: TestLoginName) => Promise<void>;
  /** Signs in with any credential of 64 hex digits and restarts the app. `displayName` renames the user. */
  signIn: (deviceCredential: string, displayName?: string) => Promise<void>;
  /** Remounts the app, which keeps only what it has stored. */
  restartApp: () => void;
  /** Emits a reward notification about the user's latest hunt through the fake `PushService`. */
  sendSampleNotification: () => Promise<void>;
  /** Reads a file, such as a shared item's `uri`. */
  readFileAsBase64: (uri: string) => Promise<string>;
  /** Lists the files in the document directory. */
  listPersistedFileNames: () => Promise<string[]>;
}

declare global {
  interface Window {
    waypostDev: DevControls;
  }
}
