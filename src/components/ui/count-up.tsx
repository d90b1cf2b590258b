import { type ReactElement, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { Text, type TextProps } from "./text";

const COUNT_DURATION_MS = 800;

interface CountUpProps extends Omit<TextProps, "children"> {
  value: number;
  formatValue?: (value: number) => string;
}

/** Counts from zero to `value`, and then from the displayed number whenever `value` changes. */
export function CountUp({ value, formatValue = String, ...textProps }: CountUpProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(0);
  const latestCount = useRef(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startCount = latestCount.current;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function updateCount() {
      const progress = Math.min((performance.now() - startTime) / COUNT_DURATION_MS, 1);
      const easedProgress = 1 - (1 - progress) ** 3;
      latestCount.current = Math.round(startCount + (value - startCount) * easedProgress);
      setCount(latestCount.current);
      if (progress < 1) frameId = requestAnimationFrame(updateCount);
    });
    return () => cancelAnimationFrame(frameId);
  }, [value, isMotionReduced]);

  return (
    <Text isTabular aria-label={formatValue(value)} {...textProps}>
      {formatValue(isMotionReduced ? value : count)}
    </Text>
  );
}
