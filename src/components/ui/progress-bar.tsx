import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { useIsInverse } from "./surface";

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  progress: number;
  label: string;
  color?: string;
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  color = colors.accent,
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses(
        "h-1.5 overflow-hidden rounded-full",
        useIsInverse() ? "bg-black/10" : "bg-white/10",
        className,
      )}
    >
      <Animated.View
        style={[{ height: "100%", borderRadius: 3, backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}
