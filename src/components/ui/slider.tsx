import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Field, type FieldProps } from "./field";
import { Text } from "./text";

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 4;

interface SliderProps extends FieldProps {
  value: number;
  /** The value with its unit, such as "50 m". */
  valueText: string;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

export function Slider({
  value,
  valueText,
  onChange,
  min,
  max,
  step = 1,
  ...fieldProps
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const clampValue = (number: number): number => Math.min(Math.max(number, min), max);
  const thumbOffset = ((clampValue(value) - min) / (max - min)) * travel;

  function handleTouch({ x }: { x: number }): void {
    const exactValue = min + ((x - THUMB_SIZE / 2) / travel) * (max - min);
    const nextValue = clampValue(Math.round(exactValue / step) * step);
    if (nextValue !== value) onChange(nextValue);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <Field
      {...fieldProps}
      accessory={
        <Text variant="label" isTabular>
          {valueText}
        </Text>
      }
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={fieldProps.label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(clampValue(value + (nativeEvent.actionName === "increment" ? step : -step)))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 justify-center"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-outline/50">
            <View className="h-full bg-accent" style={{ width: thumbOffset + THUMB_SIZE / 2 }} />
          </View>
          <View
            className="absolute rounded-full border-4 border-accent bg-white"
            style={{ left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </View>
      </GestureDetector>
    </Field>
  );
}
