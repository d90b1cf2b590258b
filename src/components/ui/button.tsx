import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors } from "@/shared/theme/tokens";

import { Text } from "./text";

const getButtonClasses = cva(
  "min-h-14 flex-row items-center justify-center gap-2 rounded-full px-5 py-2 active:opacity-80",
  {
    variants: {
      variant: { primary: "bg-accentFill", secondary: "bg-surfaceRaised", plain: "" },
      isDisabled: { true: "bg-surfaceRaised" },
    },
  },
);

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "primary" | "secondary" | "plain";
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, which guards against a double tap. */
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClasses(getButtonClasses({ variant, isDisabled }), className)}
    >
      {isLoading && <ActivityIndicator color={colors.text} aria-hidden />}
      <Text variant="label" tone={isDisabled ? "secondary" : "primary"} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
