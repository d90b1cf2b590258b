import type { ComponentType } from "react";

import type { AppProps } from "@/app";

import { getDevApiUrl } from "./api-url";
import type { DevControls } from "./controls";
import { DevApp, restartApp, signIn } from "./dev-app";
import { readBase64 } from "./fakes/browser/blobs";
import { createBrowserStore } from "./fakes/browser/browser-store";
import { createFakeDevice } from "./fakes/browser/create-fake-device";
import { installOfflineMode } from "./fakes/browser/offline-mode";
import { createDeviceControls } from "./fakes/device-controls";
import type { DeviceStore } from "./fakes/device-store";
import { sendSampleNotification } from "./fakes/push-service";
import { CONTROLS_READY_MESSAGE, DesktopPreview } from "./panel/desktop-preview";
import { Panel } from "./panel/panel";
import { PanelDrawer } from "./panel/panel-drawer";
import { TEST_LOGINS } from "./test-logins";

const DESKTOP_MIN_WIDTH = 840;

/** Reads a query parameter, and keeps it for the tab, because navigation rewrites the URL. */
function readPreviewOption(name: "apiPort" | "panel"): string | null {
  const storageKey = `waypost-dev:${name}`;
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(storageKey, value);
  return sessionStorage.getItem(storageKey);
}

function createDevControls(store: DeviceStore, appProps: AppProps): DevControls {
  return {
    ...createDeviceControls(store),
    async switchUser(displayName) {
      const login = TEST_LOGINS.find((candidate) => candidate.displayName === displayName);
      if (!login) throw new Error(`No test login has the displayName "${displayName}"`);
      await signIn(appProps, login.deviceCredential, displayName);
    },
    signIn: (deviceCredential, displayName) => signIn(appProps, deviceCredential, displayName),
    restartApp,
    sendSampleNotification,
    readFileAsBase64: readBase64,
    listPersistedFileNames: appProps.device.files.listPersistedFileNames,
  };
}

export async function createRoot(): Promise<ComponentType> {
  const isFramed = window.parent !== window;
  const hasPanel = !isFramed && readPreviewOption("panel") !== "0";
  if (hasPanel && window.innerWidth >= DESKTOP_MIN_WIDTH) return DesktopPreview;

  const apiUrl = getDevApiUrl(location.hostname, readPreviewOption("apiPort"));
  const store = createBrowserStore();
  installOfflineMode(store, apiUrl);
  const appProps = { apiUrl, device: await createFakeDevice(store) };
  const controls = createDevControls(store, appProps);
  window.waypostDev = controls;
  if (isFramed) window.parent.postMessage(CONTROLS_READY_MESSAGE, location.origin);

  return function BrowserRoot() {
    return (
      <>
        <DevApp {...appProps} />
        {hasPanel && (
          <PanelDrawer>
            <Panel controls={controls} />
          </PanelDrawer>
        )}
      </>
    );
  };
}
