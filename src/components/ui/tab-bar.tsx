import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { BackgroundFade } from "./gradient-fill";
import { Icon, type IconComponent } from "./icon";
import { useBottomPadding } from "./screen-footer";
import { Text } from "./text";

const TAB_BAR_HEIGHT = 66;

/** Returns the padding that lets scrolling content end above the tab bar or home indicator. */
export function useContentBottomInset(hasTabBar: boolean): number {
  return useBottomPadding() + (hasTabBar ? TAB_BAR_HEIGHT + 12 : 0);
}

interface TabBarProps<Value extends string> {
  tabs: readonly { value: Value; label: string; icon: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A pill that floats over the bottom of its parent. */
export function TabBar<Value extends string>({
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 px-gutter pt-5"
      style={{ paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <BackgroundFade start={0} end={0.7} />
      <View
        role="tablist"
        className="flex-row rounded-full border border-white/10 bg-surface p-1.5"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const tone = isSelected ? "primary" : "secondary";
          return (
            <Pressable
              key={tab.value}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              className={mergeClasses(
                "min-w-11 shrink grow items-center justify-center gap-0.5 rounded-full px-1.5 active:opacity-70",
                isSelected && "bg-accentFill",
              )}
            >
              <Icon icon={tab.icon} tone={tone} size={20} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {tab.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
