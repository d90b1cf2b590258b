import { cva } from "class-variance-authority";
import { type ReactElement, useRef, useState } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Icon, type IconComponent } from "./icon";
import { InverseContext, type Tone, useIsInverse, usePalette } from "./surface";
import { Text } from "./text";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain" | "link";

const getButtonClasses = cva(
  "flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-80",
  {
    variants: {
      fill: {
        primary: "bg-accentFill",
        secondary: "bg-surfaceRaised",
        danger: "bg-dangerInverse",
        plain: "",
        link: "",
      },
      size: { regular: "min-h-14 px-3", small: "min-h-11 px-4" },
      isInverse: { true: "" },
    },
    compoundVariants: [{ fill: "secondary", isInverse: true, className: "bg-black/10" }],
  },
);

const variantTones: Record<ButtonVariant, Tone> = {
  primary: "primary",
  secondary: "primary",
  danger: "primary",
  plain: "secondary",
  link: "accent",
};

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is loading until the promise settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shown above the button while it is disabled. */
  disabledReason?: string;
  /** Shows a spinner and ignores presses, which guards against a double tap. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  disabledReason,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const isInverse = useIsInverse();
  const { isPending, handlePress } = useGuardedPress(onPress);
  const isBusy = isLoading || isPending;
  const isTextOnly = variant === "plain" || variant === "link";
  const fill = isDisabled && !isTextOnly ? "secondary" : variant;
  const hasDarkFill = fill === "primary" || fill === "danger";

  return (
    <View className={mergeClasses("gap-3", className)}>
      {isDisabled && disabledReason ? (
        <Text variant="detail" tone="secondary" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={handlePress}
        className={mergeClasses(getButtonClasses({ fill, size, isInverse }))}
      >
        <InverseContext value={isInverse && !hasDarkFill}>
          <ButtonContent
            label={label}
            icon={icon}
            isBusy={isBusy}
            tone={isDisabled ? "secondary" : variantTones[variant]}
            textVariant={size === "small" ? "detailStrong" : isTextOnly ? "bodyStrong" : "label"}
          />
        </InverseContext>
      </Pressable>
    </View>
  );
}

interface ButtonContentProps extends Pick<ButtonProps, "label" | "icon"> {
  isBusy: boolean;
  tone: Tone;
  textVariant: "label" | "bodyStrong" | "detailStrong";
}

function ButtonContent({
  label,
  icon,
  isBusy,
  tone,
  textVariant,
}: ButtonContentProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      {isBusy && <ActivityIndicator color={palette[tone]} aria-hidden />}
      {!isBusy && icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant={textVariant} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </>
  );
}

function useGuardedPress(onPress: () => unknown): { isPending: boolean; handlePress: () => void } {
  const [isPending, setIsPending] = useState(false);
  // The ref also blocks a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, handlePress };
}
