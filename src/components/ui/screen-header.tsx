import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Menu from "lucide-react-native/icons/menu";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { IconButton } from "./icon-button";
import { Text } from "./text";
import { useIsNarrowWindow } from "./use-is-narrow-window";

const leftButtons = {
  back: { icon: ChevronLeft, label: "Back" },
  close: { icon: X, label: "Close" },
  menu: { icon: Menu, label: "Open menu" },
};

export interface ScreenHeaderProps {
  /** A string is shown as the heading; an element, such as a `StatusPill`, replaces it. */
  title?: ReactNode;
  left?: { type: keyof typeof leftButtons; onPress: () => void };
  /** Usually one `IconButton`. */
  right?: ReactNode;
  /** Centred under the title. */
  subtitle?: ReactNode;
  /** Makes the left button translucent, for a header over imagery. */
  isFrosted?: boolean;
}

/** Includes the top safe-area inset. */
export function ScreenHeader({
  title,
  left,
  right,
  subtitle,
  isFrosted = false,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      pointerEvents="box-none"
      className="px-gutter pb-3"
      style={{ paddingTop: Math.max(insets.top, 12) + 8 }}
    >
      <View pointerEvents="box-none" className="min-h-12 flex-row items-center gap-2">
        <View className="min-w-12">
          {left && (
            <IconButton
              {...leftButtons[left.type]}
              variant={isFrosted ? "frosted" : "solid"}
              onPress={left.onPress}
            />
          )}
        </View>
        <View pointerEvents="box-none" className="flex-1 items-center">
          {typeof title === "string" ? (
            <Text
              role="heading"
              variant="subheading"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className={mergeClasses(
                "max-w-full text-center",
                isNarrow && "text-[15px] leading-[20px]",
              )}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        <View className="min-w-12 flex-row justify-end gap-2">{right}</View>
      </View>
      {subtitle ? (
        <View className="items-center pt-0.5">
          {typeof subtitle === "string" ? (
            <Text
              variant="detail"
              tone="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className="text-center"
            >
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
      ) : null}
    </View>
  );
}
