import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { useIsInverse } from "./surface";
import { Text } from "./text";

/** Joins its `StatTile` children into one rounded block. Tiles that do not fit wrap. */
export function StatTiles({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-1 overflow-hidden rounded-card">{children}</View>;
}

interface StatTileProps {
  value: string | number;
  /** Smaller text after the value, such as "/ 12 done". */
  suffix?: string;
  label?: string;
  /** Shown under the value, such as a `ProgressBar`. */
  children?: ReactNode;
}

export function StatTile({ value, suffix, label, children }: StatTileProps): ReactElement {
  const fillClass = useIsInverse() ? "bg-surfaceInverseRaised" : "bg-surface";
  return (
    <View className={`min-w-[30%] max-w-full grow rounded-md p-4 ${fillClass}`}>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text
          variant="title"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {value}
        </Text>
        {suffix ? (
          <Text variant="label" tone="secondary">
            {suffix}
          </Text>
        ) : null}
      </View>
      {label ? (
        <Text variant="detail" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children ? <View className="pt-2">{children}</View> : null}
    </View>
  );
}
