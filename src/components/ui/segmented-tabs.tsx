import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import type { ChoiceProps } from "./chip";
import { Text } from "./text";

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap justify-center gap-x-9">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-end gap-2 active:opacity-70"
          >
            <Text
              variant="bodyStrong"
              tone={isSelected ? "accent" : "secondary"}
              className="text-center"
            >
              {option.label}
            </Text>
            <View className={mergeClasses("h-[3px] rounded-full", isSelected && "bg-accent")} />
          </Pressable>
        );
      })}
    </View>
  );
}
