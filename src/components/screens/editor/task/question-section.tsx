import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useController, useFieldArray } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { ChoicesField } from "./choices-field";
import { RemoveRowButton } from "./remove-row-button";
import { TASK_LIMITS, type TaskFormControl } from "./task-form.schema";

const { minItems, maxItems } = TASK_LIMITS.answers;

const ANSWER_MODES = [
  { value: "typed", label: "Typed answer" },
  { value: "choices", label: "Multiple choice" },
] as const;

export function QuestionSection({ control }: { control: TaskFormControl }): ReactElement {
  const words = useVocabulary();
  const { field } = useController({ control, name: "isMultipleChoice" });
  return (
    <>
      <FormTextField
        control={control}
        name="question"
        label="Question"
        placeholder={`What do ${words.players} need to find out?`}
        characterLimit={TASK_LIMITS.question.maxLength}
        multiline
        inputClassName="min-h-20"
      />
      <ChipRow
        options={ANSWER_MODES}
        value={field.value ? "choices" : "typed"}
        onChange={(mode) => field.onChange(mode === "choices")}
      />
      {field.value ? <ChoicesField control={control} /> : <AnswersField control={control} />}
    </>
  );
}

function AnswersField({ control }: { control: TaskFormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "answers" });
  return (
    <Field label="Accepted answers" hint="Capitals, accents and extra spaces don’t matter.">
      <View className="gap-2">
        {fields.map(({ id }, index) => (
          <FormTextField
            key={id}
            control={control}
            name={`answers.${index}.text`}
            label={`Answer ${index + 1}`}
            isLabelHidden
            placeholder={index === 0 ? "The correct answer" : "Another way to say it"}
            autoCorrect={false}
            right={
              fields.length > minItems && (
                <RemoveRowButton
                  label={`Remove answer ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        ))}
        <Button
          label="Add an answer"
          icon={Plus}
          variant="secondary"
          size="small"
          isDisabled={fields.length >= maxItems}
          disabledReason={`A question can have up to ${maxItems} answers.`}
          onPress={() => append({ text: "" })}
        />
      </View>
    </Field>
  );
}
