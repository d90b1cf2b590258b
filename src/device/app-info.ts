import Constants from "expo-constants";

import type { AppInfo } from "@/shared/interfaces/app-info";

export const appInfo: AppInfo = {
  deviceName: Constants.deviceName ?? null,
  version: Constants.expoConfig?.version ?? null,
};
