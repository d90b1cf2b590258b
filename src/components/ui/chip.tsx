import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { GUTTER } from "@/shared/theme/tokens";

import { Icon, type IconComponent } from "./icon";
import { InverseContext, useIsInverse } from "./surface";
import { Text } from "./text";

interface ChipProps {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  /** For use over imagery. */
  isFrosted?: boolean;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  isSelected,
  isFrosted = false,
  onPress,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const isInverse = useIsInverse();
  const hasLightFill = !isFrosted && isInverse !== Boolean(isSelected);
  const pill = (
    <View
      className={mergeClasses(
        "min-h-8 shrink flex-row items-center gap-1.5 rounded-full px-3 py-1",
        hasLightFill ? "bg-surfaceInverseRaised" : "bg-surfaceRaised",
        isFrosted && "bg-black/60",
      )}
    >
      <InverseContext value={hasLightFill}>
        {icon && <Icon icon={icon} size={16} />}
        <Text variant="detailStrong" numberOfLines={1} className="shrink">
          {label}
        </Text>
      </InverseContext>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70"
    >
      {pill}
    </Pressable>
  );
}

export interface ChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice filter. It scrolls through the gutters of its parent. */
export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER }}
    >
      <View role="radiogroup" className="flex-row gap-2 px-gutter">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
