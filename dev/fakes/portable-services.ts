import type { DeviceServices } from "@/shared/interfaces/device-services";

import {
  subscribeToKey,
  takeResult,
  type DeviceState,
  type DeviceStore,
  type SharedItem,
} from "./device-store";
import { createFakeLocation } from "./location";
import { createFakeNotifications } from "./notifications";

type PortableServices = Pick<
  DeviceServices,
  | "appInfo"
  | "clipboard"
  | "documentPicker"
  | "haptics"
  | "location"
  | "network"
  | "notifications"
  | "printing"
  | "sharing"
  | "systemSettings"
>;

/** The fakes that need no browser, and that Jest therefore uses too. `createTextFile` returns a URI. */
export function createPortableServices(
  store: DeviceStore,
  createTextFile: (fileName: string, text: string) => string,
): PortableServices {
  const { getState, setState } = store;

  function recordHaptic(haptic: DeviceState["playedHaptics"][number]): void {
    setState({ playedHaptics: [...getState().playedHaptics, haptic] });
  }

  async function recordSharedItem(item: SharedItem): Promise<void> {
    setState({ sharedItems: [...getState().sharedItems, item] });
  }

  async function recordOpenedSettings(page: DeviceState["openedSettings"][number]): Promise<void> {
    setState({ openedSettings: [...getState().openedSettings, page] });
  }

  return {
    appInfo: { deviceName: "Preview phone", version: "1.0.0" },
    clipboard: {
      getText: async () => getState().clipboardText,
      setText: async (text) => setState({ clipboardText: text }),
    },
    documentPicker: {
      async pickDocument() {
        const document = takeResult(store, "nextDocument");
        if (!document) return null;
        const uri = createTextFile(document.name, document.text);
        return {
          uri,
          name: document.name,
          sizeBytes: new TextEncoder().encode(document.text).length,
        };
      },
    },
    haptics: {
      playSelection: () => recordHaptic("selection"),
      playLightImpact: () => recordHaptic("lightImpact"),
      playSuccess: () => recordHaptic("success"),
      playError: () => recordHaptic("error"),
    },
    location: createFakeLocation(store),
    network: {
      onConnectivityChange(listener) {
        // netinfo also reports the current state to a new listener.
        listener(!getState().isOffline);
        return subscribeToKey(store, "isOffline", (isOffline) => listener(!isOffline));
      },
    },
    notifications: createFakeNotifications(store),
    printing: {
      async createPdf(html, fileName) {
        setState({ printedDocuments: [...getState().printedDocuments, { fileName, html }] });
        return createTextFile(`${fileName}.html`, html);
      },
    },
    sharing: {
      get canShareImageCaption() {
        return getState().canShareImageCaption;
      },
      shareText: (text) => recordSharedItem({ kind: "text", text }),
      shareFile: (file) => recordSharedItem({ kind: "file", ...file }),
      shareImage: (image) =>
        recordSharedItem({
          kind: "image",
          ...image,
          caption: getState().canShareImageCaption ? image.caption : "",
        }),
    },
    systemSettings: {
      openAppSettings: () => recordOpenedSettings("app"),
      openLocationSettings: () => recordOpenedSettings("location"),
    },
  };
}
