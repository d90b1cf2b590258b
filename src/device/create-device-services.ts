import type { DeviceServices } from "@/shared/interfaces/device-services";

import { appInfo } from "./app-info";
import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { DateTimePicker } from "./date-time-picker";
import { documentPicker } from "./document-picker";
import { fileStore } from "./file-store";
import { files } from "./files";
import { gallery } from "./gallery";
import { haptics } from "./haptics";
import { imageProcessor } from "./image-processor";
import { location } from "./location";
import { createMaps } from "./map/maps";
import { createNetwork } from "./network";
import { createNotifications } from "./notifications";
import { printing } from "./printing";
import { random } from "./random";
import { secureStore } from "./secure-store";
import { sharing } from "./sharing";
import { systemSettings } from "./system-settings";
import { viewCapture } from "./view-capture";

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    appInfo,
    camera,
    clipboard,
    DateTimePicker,
    documentPicker,
    files,
    fileStore,
    gallery,
    haptics,
    imageProcessor,
    location,
    maps: createMaps(),
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    printing,
    random,
    secureStore,
    sharing,
    systemSettings,
    viewCapture,
  };
}
