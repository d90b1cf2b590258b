import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useController, useFieldArray, useFormState } from "react-hook-form";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors } from "@/shared/theme/tokens";

import { RemoveRowButton } from "./remove-row-button";
import { TASK_LIMITS, type TaskFormControl } from "./task-form.schema";

const { minItems, maxItems } = TASK_LIMITS.choices;

export function ChoicesField({ control }: { control: TaskFormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "choices" });
  const error = useFormState({ control, name: "choices" }).errors.choices;
  return (
    <Field
      label="Choices"
      hint="Tick the correct choice. Each wrong one lowers the award, so guessing doesn’t pay."
      error={error?.root?.message ?? error?.message}
    >
      <View className="gap-2">
        {fields.map(({ id }, index) => (
          <FormTextField
            key={id}
            control={control}
            name={`choices.${index}.text`}
            label={`Choice ${index + 1}`}
            isLabelHidden
            placeholder={`Choice ${index + 1}`}
            inputClassName="pl-1"
            left={<CorrectCheckbox control={control} index={index} />}
            right={
              fields.length > minItems && (
                <RemoveRowButton
                  label={`Remove choice ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        ))}
        <Button
          label="Add a choice"
          icon={Plus}
          variant="secondary"
          size="small"
          isDisabled={fields.length >= maxItems}
          disabledReason={`A question can have up to ${maxItems} choices.`}
          onPress={() => append({ text: "", isCorrect: false })}
        />
      </View>
    </Field>
  );
}

function CorrectCheckbox({
  control,
  index,
}: {
  control: TaskFormControl;
  index: number;
}): ReactElement {
  const { field } = useController({
    control,
    name: `choices.${index}.isCorrect`,
    rules: { deps: "choices" },
  });
  return (
    <Pressable
      role="checkbox"
      aria-label={`Choice ${index + 1} is correct`}
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      className="ml-1.5 size-11 items-center justify-center active:opacity-60"
    >
      <View
        className={mergeClasses(
          "size-6 items-center justify-center rounded-lg border-2 border-outline",
          field.value && "border-success bg-success",
        )}
      >
        {field.value && <Icon icon={Check} size={16} color={colors.background} />}
      </View>
    </Pressable>
  );
}
