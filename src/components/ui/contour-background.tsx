import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { CONTOUR_VIEW_SIZE, createContourPath } from "@/shared/theme/contour-path";
import { selectGradient } from "@/shared/theme/seed";
import { colors, type Gradient } from "@/shared/theme/tokens";

import { BackgroundFade, GradientFill } from "./gradient-fill";

interface ContourBackgroundProps {
  /** Selects the lines, and the gradient unless `gradient` is given. */
  seed: string;
  gradient?: Gradient;
  /** Fades the lower part into the screen background. */
  hasFade?: boolean;
}

/** Covers its parent with a gradient and contour lines. */
export const ContourBackground = memo(function ContourBackground({
  seed,
  gradient = selectGradient(seed),
  hasFade = false,
}: ContourBackgroundProps): ReactElement {
  const path = useMemo(() => createContourPath(seed), [seed]);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <GradientFill gradient={gradient} />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CONTOUR_VIEW_SIZE} ${CONTOUR_VIEW_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={path} fill="none" stroke={colors.text} strokeOpacity={0.17} strokeWidth={1.1} />
      </Svg>
      {hasFade && <BackgroundFade />}
    </View>
  );
});
