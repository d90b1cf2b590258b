import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { useIsInverse } from "./surface";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  className,
}: CardProps): ReactElement {
  const cardClasses = mergeClasses(
    "rounded-row p-4",
    useIsInverse() ? "bg-surfaceInverseRaised" : "bg-surface",
    className,
  );
  if (!onPress) return <View className={cardClasses}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={mergeClasses(cardClasses, "active:opacity-80")}
    >
      {children}
    </Pressable>
  );
}
