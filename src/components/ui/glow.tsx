import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { colors } from "@/shared/theme/tokens";

/** A violet radial glow that covers its parent, behind a celebration. */
export function Glow(): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow" cx="50%" cy="36%" r="42%" gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </View>
  );
}
