import type { ReactElement, ReactNode } from "react";
import { Pressable, TextInput, View } from "react-native";

import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/shared/theme/merge-classes";

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" tone="accent">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  /** Set for a button that is one option of a radio group. */
  isChecked?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isChecked, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      className={mergeClasses(
        "h-9 justify-center rounded-full px-3 active:opacity-70",
        isChecked ? "bg-accentFill" : "bg-surfaceRaised",
      )}
      onPress={onPress}
    >
      <Text variant="caption">{label}</Text>
    </Pressable>
  );
}

interface PanelOptionsProps<Value> {
  label: string;
  /** Maps each option's label to its value. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelOptions<Value>({
  label,
  options,
  value,
  onChange,
}: PanelOptionsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row items-center gap-2">
      <Text variant="caption" tone="secondary" className="w-20">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-1">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <PanelButton
            key={optionLabel}
            label={optionLabel}
            isChecked={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </View>
  );
}

interface PanelInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function PanelInput({ label, value, onChange }: PanelInputProps): ReactElement {
  return (
    <View className="flex-1 gap-1">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        className="h-9 rounded-xl bg-surface px-3 font-body text-[14px] text-text"
        value={value}
        onChangeText={onChange}
      />
    </View>
  );
}
