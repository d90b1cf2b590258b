import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { FormTextField } from "@/components/widgets/form/form-fields";

import { TASK_LIMITS, type TaskFormControl } from "./task-form.schema";

const { minItems, maxItems } = TASK_LIMITS.answers;

export function QuestionSection({ control }: { control: TaskFormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "answers" });
  return (
    <>
      <FormTextField
        control={control}
        name="question"
        label="Question"
        placeholder="What do players need to find out?"
        characterLimit={TASK_LIMITS.question.maxLength}
        multiline
        inputClassName="min-h-20"
      />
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
                  <IconButton
                    icon={X}
                    label={`Remove answer ${index + 1}`}
                    variant="plain"
                    size="small"
                    tone="secondary"
                    className="mr-1.5"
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
    </>
  );
}
