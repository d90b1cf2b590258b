import type { ComponentType } from "react";

import type { AppInfo } from "./app-info";
import type { Camera } from "./camera";
import type { Clipboard } from "./clipboard";
import type { DateTimePickerProps } from "./date-time-picker";
import type { DocumentPicker } from "./document-picker";
import type { FileStore } from "./file-store";
import type { Files } from "./files";
import type { Gallery } from "./gallery";
import type { Haptics } from "./haptics";
import type { ImageProcessor } from "./image-processor";
import type { Location } from "./location";
import type { Maps } from "./maps";
import type { Network } from "./network";
import type { Notifications } from "./notifications";
import type { Printing } from "./printing";
import type { Random } from "./random";
import type { SecureStore } from "./secure-store";
import type { Sharing } from "./sharing";
import type { SystemSettings } from "./system-settings";
import type { ViewCapture } from "./view-capture";

/** Everything that needs a phone. An entry point creates the services and passes them to `<App>`. */
export interface DeviceServices {
  appInfo: AppInfo;
  camera: Camera;
  clipboard: Clipboard;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPicker;
  files: Files;
  fileStore: FileStore;
  gallery: Gallery;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  location: Location;
  maps: Maps;
  network: Network;
  notifications: Notifications;
  printing: Printing;
  random: Random;
  secureStore: SecureStore;
  sharing: Sharing;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
}
