import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Field, type FieldProps, useFieldBoxClasses } from "./field";
import { useIsInverse, usePalette } from "./surface";
import { Text } from "./text";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "editable"> {
  value: string;
  /** Shows a counter of code points. Longer text is kept, so that validation can report it. */
  characterLimit?: number;
  isDisabled?: boolean;
  isLabelHidden?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isDisabled = false,
  isLabelHidden,
  left,
  right,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isInverse = useIsInverse();
  const palette = usePalette();
  const boxClasses = useFieldBoxClasses({ isFocused, isDisabled, hasError: Boolean(error) });
  const characterCount = Array.from(inputProps.value).length;
  const counter = characterLimit !== undefined &&
    (isFocused || characterCount > characterLimit) && (
      <Text
        variant="caption"
        isTabular
        tone={characterCount > characterLimit ? "danger" : "secondary"}
      >
        {characterCount} / {characterLimit}
      </Text>
    );

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      accessory={counter}
      isLabelHidden={isLabelHidden}
      className={className}
    >
      <View className={boxClasses}>
        {left}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isDisabled}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondary}
          selectionColor={palette.accent}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClasses(
            "min-w-0 flex-1 self-stretch px-4 py-3.5 font-body-strong text-[16px]",
            isInverse ? "text-textInverse" : "text-text",
            inputProps.multiline && "max-h-48 min-h-24",
            inputClassName,
          )}
          {...inputProps}
        />
        {right}
      </View>
    </Field>
  );
}
