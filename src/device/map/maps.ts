import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Maps } from "@/shared/interfaces/maps";

import { MapView } from "./map-view";

export function createMaps(): Maps {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return { isAvailable: Platform.OS === "ios" || hasGoogleMapsKey, MapView };
}
