import { randomBytes, randomUUID } from "node:crypto";

import type { DeviceServices } from "@/shared/interfaces/device-services";
import type { FileStore } from "@/shared/interfaces/file-store";
import type { ImageMimeType, LocalImage } from "@/shared/interfaces/image-processor";
import type { SecureStore } from "@/shared/interfaces/secure-store";

import { createDeviceControls, type DeviceControls } from "../../dev/fakes/device-controls";
import { createDeviceStore, takeResult } from "../../dev/fakes/device-store";
import { createPortableServices } from "../../dev/fakes/portable-services";
import { createTestFiles } from "./test-files";
import { createTestCamera, TestDateTimePicker, TestMapView } from "./test-views";

export const PICKED_IMAGE_URI = "file:///cache/picked-image.jpg";
export const CAPTURED_VIEW_URI = "file:///cache/captured-view.png";

export interface TestDevice extends DeviceServices {
  controls: DeviceControls;
}

function createMemoryStore(): FileStore & SecureStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function describeImage(uri: string, mimeType: ImageMimeType): LocalImage {
  return { uri, mimeType, width: 512, height: 384, sizeBytes: 50_000 };
}

/**
 * Creates in-memory device services: online, with a position and with every permission granted.
 * Drive and inspect them through `controls`, and use `jest.spyOn` to make a method fail.
 */
export function createTestDevice(): TestDevice {
  const store = createDeviceStore();
  const files = createTestFiles(store);

  return {
    ...createPortableServices(store, files.createTextFile),
    controls: createDeviceControls(store),
    camera: createTestCamera(store),
    DateTimePicker: TestDateTimePicker,
    files,
    fileStore: createMemoryStore(),
    gallery: {
      async pickImage() {
        const uri = takeResult(store, "nextImageUri");
        return uri === undefined ? PICKED_IMAGE_URI : uri;
      },
      takePendingImage: async () => takeResult(store, "pendingImageUri"),
    },
    imageProcessor: {
      preparePhoto: async (uri) => describeImage(uri, "image/jpeg"),
      prepareLogo: async (uri) => describeImage(uri, "image/png"),
    },
    maps: {
      get isAvailable() {
        return store.getState().hasMapsKey;
      },
      MapView: TestMapView,
    },
    random: {
      createUuid: () => randomUUID(),
      createBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    },
    secureStore: createMemoryStore(),
    viewCapture: { captureView: async () => CAPTURED_VIEW_URI },
  };
}
