import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Coordinates } from "./location";

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessibility label. */
  label: string;
  /** A pending marker is a violet pin, and a done marker a green disc with a check mark. */
  variant: "pending" | "done";
  /** Shown inside a pending marker, for the stops of a tour. */
  number?: number;
}

export interface MapCircle extends Coordinates {
  radiusM: number;
}

interface MapLine {
  points: Coordinates[];
  /** A dotted white line points to a target, and a solid violet line joins the stops of a route. */
  variant: "dotted" | "route";
}

interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Moves the viewport so that the markers, the circle and the user's position are all visible. */
  fitToContent: () => void;
  /** Centers the viewport on `center` at street level. */
  centerOn: (center: Coordinates) => void;
}

/** The map fits its content when it first has any. After that, only `MapHandle` and gestures move it. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  markers?: MapMarker[];
  circle?: MapCircle | null;
  line?: MapLine | null;
  userPosition?: Coordinates | null;
  /** The edges that other views cover. Content is fitted inside them. */
  padding?: Partial<MapPadding>;
  /** False disables gestures, for a preview inside a scroll view. Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
}

export interface Maps {
  /** False on an Android build without a Google Maps key, where mounting `MapView` would crash. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
