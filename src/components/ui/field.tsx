import { cva } from "class-variance-authority";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Icon } from "./icon";
import { useIsInverse } from "./surface";
import { Text } from "./text";

const getFieldBoxClasses = cva("min-h-14 flex-row items-center rounded-row border", {
  variants: {
    isInverse: { false: "border-outline bg-background", true: "border-outlineInverse" },
    isFocused: { true: "border-accent" },
    hasError: { true: "border-danger" },
    isDisabled: { true: "opacity-50" },
  },
});

interface FieldState {
  isFocused?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
}

/** Returns the classes of the outlined box that all fields share. */
export function useFieldBoxClasses(state: FieldState): string {
  return mergeClasses(getFieldBoxClasses({ ...state, isInverse: useIsInverse() }));
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" accessible aria-live="polite" className="flex-row gap-1.5 px-1">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} tone="danger" size={16} />
      </View>
      <Text variant="detail" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
}

interface FieldLayoutProps extends FieldProps {
  /** Shown opposite the label. */
  accessory?: ReactNode;
  isLabelHidden?: boolean;
  children: ReactNode;
}

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  accessory,
  isLabelHidden = false,
  className,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View className={mergeClasses("gap-1.5", className)}>
      {!isLabelHidden && (
        <View className="flex-row items-end justify-between gap-3 px-1">
          <Text variant="detail" tone="secondary" className="shrink">
            {label}
          </Text>
          {accessory}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="detail" tone="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
