import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/shared/theme/merge-classes";

interface TeamOptionProps {
  name: string;
  detail: string;
  avatar: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TeamOption({
  name,
  detail,
  avatar,
  isSelected,
  isDisabled = false,
  onPress,
}: TeamOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${detail}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClasses(
        "min-h-[68px] flex-row items-center gap-3 rounded-row border-2 px-3 py-2 active:opacity-80",
        isSelected ? "border-accent bg-accent/10" : "border-transparent bg-surface",
      )}
    >
      {avatar}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={isDisabled ? "secondary" : "primary"} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      </View>
      {isSelected && <Icon icon={CircleCheck} tone="accent" />}
      {isDisabled && <Icon icon={Lock} tone="secondary" size={18} />}
    </Pressable>
  );
}
