import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { FieldError, useFieldBoxClasses } from "./field";
import { Text } from "./text";

interface CodeFieldProps {
  label: string;
  value: string;
  /** Receives upper-case letters and digits, at most `length` of them. */
  onChangeText: (code: string) => void;
  /** Picks the code out of pasted text, such as a link. Without a result, the text is the code. */
  findCode?: (text: string) => string | undefined;
  onSubmit?: () => void;
  length?: number;
  error?: string;
  autoFocus?: boolean;
}

export function CodeField({
  label,
  value,
  onChangeText,
  findCode,
  onSubmit,
  length = 6,
  error,
  autoFocus,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);
  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, index) => (
            <CodeBox
              key={index}
              character={value[index]}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
            />
          ))}
        </View>
        {/* No maxLength: it would truncate pasted text before its separators are removed. */}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChangeText(normalizeCode(findCode?.(text) ?? text).slice(0, length))
          }
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardAppearance="dark"
          returnKeyType="go"
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

function normalizeCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, "");
}

interface CodeBoxProps {
  character?: string;
  isFocused: boolean;
  hasError: boolean;
}

function CodeBox({ character, ...state }: CodeBoxProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        useFieldBoxClasses(state),
        "h-[62px] flex-1 justify-center rounded-tile",
      )}
    >
      <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches, and so no paste menu, to a view whose opacity is below 0.01.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    color: "transparent",
    opacity: 0.02,
  },
});
