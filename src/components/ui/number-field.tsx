import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, Ref } from "react";
import type { TextInput } from "react-native";

import type { FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface NumberFieldProps extends FieldProps {
  /** The text as typed, so that the form can report an empty or invalid number. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  min: number;
  max: number;
  step?: number;
  placeholder?: string;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

/** An integer field with stepper buttons, which keep the value between `min` and `max`. */
export function NumberField({ min, max, step = 1, ...fieldProps }: NumberFieldProps): ReactElement {
  const { label, value, onChangeText, isDisabled = false } = fieldProps;
  const number = Number.parseInt(value, 10) || 0;

  function addToValue(delta: number): void {
    onChangeText(String(Math.min(Math.max(number + delta, min), max)));
  }

  return (
    <TextField
      {...fieldProps}
      // The number pad has no minus key.
      keyboardType={min < 0 ? "numbers-and-punctuation" : "number-pad"}
      selectTextOnFocus
      inputClassName="px-1 font-display"
      style={{ textAlign: "center" }}
      left={
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          variant="raised"
          size="small"
          className="ml-1.5"
          isDisabled={isDisabled || number <= min}
          onPress={() => addToValue(-step)}
        />
      }
      right={
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          variant="raised"
          size="small"
          className="mr-1.5"
          isDisabled={isDisabled || number >= max}
          onPress={() => addToValue(step)}
        />
      }
    />
  );
}
