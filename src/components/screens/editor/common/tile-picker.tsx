import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useDevice } from "@/shared/providers/device.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";
import { applyOpacity, colors } from "@/shared/theme/tokens";

export interface TileOption<Value> {
  value: Value;
  label: string;
  icon: IconComponent;
  color: string;
}

interface TilePickerProps<Value> {
  label: string;
  options: readonly TileOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice, as two columns of tiles, or one for large text. */
export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TilePickerProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const { haptics } = useDevice();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            className={mergeClasses(
              "min-h-14 grow flex-row items-center gap-2.5 rounded-row border px-3.5 py-2 active:opacity-70",
              isLargeText ? "basis-full" : "basis-[45%]",
            )}
            style={{
              borderColor: isSelected ? option.color : colors.surface,
              backgroundColor: isSelected ? applyOpacity(option.color, 0.13) : colors.surface,
            }}
          >
            <Icon icon={option.icon} color={option.color} />
            <Text
              variant="detailStrong"
              tone={isSelected ? "primary" : "secondary"}
              className="shrink"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
