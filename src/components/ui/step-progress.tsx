import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { applyOpacity, colors, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { ProgressBar } from "./progress-bar";
import { usePalette } from "./surface";

/** More steps would be too narrow to tell apart, so they become one continuous bar. */
const MAX_STEP_COUNT = 30;
const CURRENT_STEP_GROWTH = 2.5;

export type StepStatus = "done" | "current" | "pending";

interface StepProgressProps {
  steps: StepStatus[];
  label: string;
}

/** One segment per step. The current step is wider. */
export function StepProgress({ steps, label }: StepProgressProps): ReactElement {
  const doneCount = steps.filter((status) => status === "done").length;
  if (steps.length > MAX_STEP_COUNT) {
    return <ProgressBar label={label} progress={doneCount / steps.length} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={doneCount}
      className="flex-row gap-[3px]"
    >
      {steps.map((status, index) => (
        <Step key={index} status={status} />
      ))}
    </View>
  );
}

function Step({ status }: { status: StepStatus }): ReactElement {
  const { primary } = usePalette();
  const stepColors = {
    done: colors.accent,
    current: primary,
    pending: applyOpacity(primary, 0.12),
  };
  const growth = status === "current" ? CURRENT_STEP_GROWTH : 1;
  const growthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(growth, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View
      style={[{ height: 6, borderRadius: 3, backgroundColor: stepColors[status] }, growthStyle]}
    />
  );
}
