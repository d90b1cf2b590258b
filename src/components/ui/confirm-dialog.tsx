import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { Dialog } from "./dialog";
import type { IllustrationName } from "./illustrations";
import { TextField, type TextFieldProps } from "./text-field";

interface QuestionOptions {
  title: string;
  message?: string;
  illustration?: IllustrationName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmOptions extends QuestionOptions {
  /** Text that the user must type to enable the confirm button. */
  typedConfirmation?: string;
}

export interface PromptOptions extends QuestionOptions {
  input: Pick<
    TextFieldProps,
    "label" | "placeholder" | "characterLimit" | "multiline" | "inputMode"
  > & {
    initialValue?: string;
    isOptional?: boolean;
  };
}

export type ConfirmDialogOptions = ConfirmOptions & Partial<Pick<PromptOptions, "input">>;

function isTextAccepted(text: string, { typedConfirmation, input }: ConfirmDialogOptions): boolean {
  if (typedConfirmation !== undefined) return text === typedConfirmation.trim();
  if (!input) return true;
  if (text === "") return input.isOptional ?? false;
  return Array.from(text).length <= (input.characterLimit ?? Infinity);
}

interface ConfirmDialogProps {
  options: ConfirmDialogOptions;
  /** Receives the trimmed text on confirmation, and null on cancellation. */
  onResult: (text: string | null) => void;
}

export function ConfirmDialog({ options, onResult }: ConfirmDialogProps): ReactElement {
  const { title, message, illustration, typedConfirmation, input } = options;
  const [text, setText] = useState(input?.initialValue ?? "");
  const trimmedText = text.trim();
  return (
    <Dialog
      isOpen
      title={title}
      message={message}
      illustration={illustration}
      onClose={() => onResult(null)}
    >
      {typedConfirmation !== undefined && (
        <TextField
          label={`Type “${typedConfirmation}” to confirm`}
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {input && (
        <TextField
          label={input.label}
          placeholder={input.placeholder}
          characterLimit={input.characterLimit}
          multiline={input.multiline}
          inputMode={input.inputMode}
          value={text}
          onChangeText={setText}
          autoFocus
        />
      )}
      <View className="gap-2">
        <Button
          label={options.confirmLabel}
          variant={options.isDestructive ? "danger" : "primary"}
          isDisabled={!isTextAccepted(trimmedText, options)}
          onPress={() => onResult(trimmedText)}
        />
        <Button
          label={options.cancelLabel ?? "Cancel"}
          variant="plain"
          size="small"
          onPress={() => onResult(null)}
        />
      </View>
    </Dialog>
  );
}
