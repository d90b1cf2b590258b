import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { mergeClasses } from "@/shared/theme/merge-classes";

const THUMB_TRAVEL = 20;

/** The drawing of a switch, for a control that handles the press itself. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View
      className={mergeClasses(
        "h-7 w-12 rounded-full p-[3px]",
        isOn ? "bg-accentFill" : "bg-outline",
      )}
    >
      <Animated.View style={[{ width: 22 }, thumbStyle]}>
        <View className="size-[22px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={mergeClasses(
        "min-h-11 justify-center active:opacity-80",
        isDisabled && "opacity-40",
      )}
    >
      <SwitchIndicator isOn={isOn} />
    </Pressable>
  );
}
