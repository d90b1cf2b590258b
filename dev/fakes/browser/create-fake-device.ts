import AsyncStorage from "@react-native-async-storage/async-storage";
import { captureRef } from "react-native-view-shot";

import { random } from "@/device/random";
import type { DeviceServices } from "@/shared/interfaces/device-services";

import { subscribeToKey, takeResult, type DeviceStore } from "../device-store";
import { createPortableServices } from "../portable-services";
import { createTextFile, readBlob } from "./blobs";
import { createFakeCamera } from "./camera";
import { FakeDateTimePicker } from "./date-time-picker";
import { createFakeFiles } from "./files";
import { fakeImageProcessor } from "./image-processor";
import { FakeMapView } from "./map-view";
import { renderScene } from "./scenes";
import { fakeSecureStore } from "./secure-store";

/** A phone's user changes these settings outside the app, which then returns to the foreground. */
function reportForegroundOnSettingsChange(store: DeviceStore): void {
  const reportForeground = (): void => void document.dispatchEvent(new Event("visibilitychange"));
  subscribeToKey(store, "permissions", reportForeground);
  subscribeToKey(store, "areLocationServicesEnabled", reportForeground);
}

export async function createFakeDevice(store: DeviceStore): Promise<DeviceServices> {
  const files = await createFakeFiles();
  reportForegroundOnSettingsChange(store);

  return {
    ...createPortableServices(store, createTextFile),
    camera: createFakeCamera(store),
    DateTimePicker: FakeDateTimePicker,
    files,
    fileStore: AsyncStorage,
    gallery: {
      async pickImage() {
        const uri = takeResult(store, "nextImageUri");
        return uri === undefined ? renderScene("gallery") : uri;
      },
      takePendingImage: async () => takeResult(store, "pendingImageUri"),
    },
    imageProcessor: fakeImageProcessor,
    maps: {
      get isAvailable() {
        return store.getState().hasMapsKey;
      },
      MapView: FakeMapView,
    },
    random,
    secureStore: fakeSecureStore,
    viewCapture: {
      async captureView(viewRef, mimeType) {
        const format = mimeType === "image/png" ? "png" : "jpg";
        const dataUri = await captureRef(viewRef, { format, result: "data-uri" });
        return URL.createObjectURL(await readBlob(dataUri));
      },
    },
  };
}
