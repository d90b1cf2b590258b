import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  right?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, right, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={mergeClasses("flex-row items-center justify-between gap-3 px-1", className)}>
      <Text role="heading" variant="label" className="shrink">
        {title}
      </Text>
      {right}
    </View>
  );
}
