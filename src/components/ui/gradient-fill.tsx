import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { applyOpacity, colors, type Gradient } from "@/shared/theme/tokens";

/** Covers its parent with a diagonal gradient. */
export function GradientFill({ gradient }: { gradient: Gradient }): ReactElement {
  return (
    <LinearGradient
      pointerEvents="none"
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fades its parent into the screen background, between two fractions of its height. */
export function BackgroundFade({
  start = 0.35,
  end = 1,
}: {
  start?: number;
  end?: number;
}): ReactElement {
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[applyOpacity(colors.background, 0), colors.background]}
      locations={[start, end]}
      style={StyleSheet.absoluteFill}
    />
  );
}
