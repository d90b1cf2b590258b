import type { ReactElement } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";

import type { MapMarker } from "@/shared/interfaces/maps";
import { colors, fontFamilies } from "@/shared/theme/tokens";

import { mapColors } from "./map-style";

/** Every icon is a square of this size, which is also its touch target. */
export const MARKER_SIZE = 44;

const CENTER = MARKER_SIZE / 2;

/** Returns where the coordinate lies in the icon's height: the tip of a pin or the center of a disc. */
export function getMarkerAnchorY({ variant }: MapMarker): number {
  return variant === "pending" ? 1 : 0.5;
}

export function MarkerIcon({ marker }: { marker: MapMarker }): ReactElement {
  if (marker.variant === "done") {
    return (
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={15}
          fill={colors.success}
          stroke={mapColors.land}
          strokeWidth={2}
        />
        <Path
          d="M16 22.5l4 4 8-9"
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }

  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Path d="M22 44C14 35 5 27 5 17a17 17 0 0 1 34 0c0 10-9 18-17 27z" fill={colors.accentFill} />
      {marker.number === undefined ? (
        <Circle cx={CENTER} cy={17} r={6} fill={colors.text} />
      ) : (
        <Text
          x={CENTER}
          y={22}
          textAnchor="middle"
          fontFamily={fontFamilies["display-strong"]}
          fontSize={marker.number < 100 ? 14 : 11}
          fill={colors.text}
        >
          {String(marker.number)}
        </Text>
      )}
    </Svg>
  );
}

export function UserPositionIcon(): ReactElement {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={mapColors.user} opacity={0.25} />
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={8.5}
        fill={mapColors.user}
        stroke={colors.text}
        strokeWidth={3}
      />
    </Svg>
  );
}
