import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors } from "@/shared/theme/tokens";

import { Icon, type IconComponent } from "./icon";
import { type Tone, useIsInverse } from "./surface";
import { Text } from "./text";

const MAX_BADGE_COUNT = 99;

const getIconButtonClasses = cva("items-center justify-center rounded-full active:opacity-70", {
  variants: {
    variant: {
      solid: "bg-surface",
      raised: "bg-surfaceRaised",
      frosted: "bg-black/50",
      accent: "bg-accentFill",
      plain: "",
    },
    size: { regular: "size-12", small: "size-11" },
    isInverse: { true: "" },
    isDisabled: { true: "opacity-40" },
  },
  compoundVariants: [
    { variant: ["solid", "raised"], isInverse: true, className: "bg-surfaceInverseRaised" },
  ],
});

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `frosted` is for use over imagery, `raised` on a card or sheet. */
  variant?: "solid" | "raised" | "frosted" | "accent" | "plain";
  size?: "regular" | "small";
  tone?: Tone;
  isFilled?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "solid",
  size = "regular",
  tone,
  isFilled,
  badgeCount = 0,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const isInverse = useIsInverse();
  const hasDarkFill = variant === "frosted" || variant === "accent";
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClasses(
        getIconButtonClasses({ variant, size, isInverse, isDisabled }),
        className,
      )}
    >
      <Icon
        icon={icon}
        tone={tone}
        isFilled={isFilled}
        color={hasDarkFill && !tone ? colors.text : undefined}
      />
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5 h-5 min-w-5 items-center justify-center rounded-full bg-accentFill px-1">
          <Text variant="caption" className="text-text" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
