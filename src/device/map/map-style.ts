import type { MapStyleElement } from "react-native-maps";

import { colors } from "@/shared/theme/tokens";

export const mapColors = {
  land: "#1B1C22",
  road: "#32333D",
  park: "#1C3328",
  water: "#172A45",
  label: "#9A9CAB",
  user: "#3D9BFF",
  circleFill: `${colors.accent}33`,
} as const;

/** For Google Maps on Android. Apple Maps has its own dark style. */
export const googleMapStyle: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: mapColors.label }] },
  { elementType: "labels.text.stroke", stylers: [{ color: mapColors.land }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: mapColors.park }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.road }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.water }] },
];
