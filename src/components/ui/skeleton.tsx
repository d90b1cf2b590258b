import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { useIsInverse } from "./surface";

const PULSE_DURATION_MS = 900;

/** A pulsing block. `className` gives its size and radius. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ flex: 1, opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={mergeClasses("overflow-hidden rounded-row", className)}>
      <Animated.View style={pulseStyle}>
        <View className={useIsInverse() ? "flex-1 bg-black/10" : "flex-1 bg-surfaceRaised"} />
      </Animated.View>
    </View>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  rowClassName?: string;
  className?: string;
}

export function SkeletonList({
  rowCount = 5,
  rowClassName,
  className,
}: SkeletonListProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={mergeClasses("gap-2", className)}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} className={mergeClasses("h-[72px]", rowClassName)} />
      ))}
    </View>
  );
}
