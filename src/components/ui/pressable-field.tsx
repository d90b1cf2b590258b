import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Field, type FieldProps, useFieldBoxClasses } from "./field";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface PressableFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A field that opens a picker, for dates and choices. */
export function PressableField({
  value,
  placeholder,
  icon,
  onPress,
  isDisabled = false,
  ...fieldProps
}: PressableFieldProps): ReactElement {
  const boxClasses = useFieldBoxClasses({ isDisabled, hasError: Boolean(fieldProps.error) });
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={fieldProps.label}
        accessibilityValue={{ text: value }}
        disabled={isDisabled}
        onPress={onPress}
        className={mergeClasses(boxClasses, "gap-2 px-4 py-2 active:opacity-70")}
      >
        <Text variant="bodyStrong" tone={value ? "primary" : "secondary"} className="flex-1">
          {value || placeholder}
        </Text>
        {icon && <Icon icon={icon} tone="secondary" size={18} />}
      </Pressable>
    </Field>
  );
}
