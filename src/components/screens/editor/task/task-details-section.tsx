import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FormNumberField, FormTextField } from "@/components/widgets/form/form-fields";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { TASK_LIMITS, type TaskFormControl } from "./task-form.schema";

const POINTS_STEP = 10;

export function TaskTitleField({ control }: { control: TaskFormControl }): ReactElement {
  const words = useVocabulary();
  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      placeholder={`What ${words.players} see in the ${words.task} list`}
      characterLimit={TASK_LIMITS.title.maxLength}
    />
  );
}

export function TaskDetailsSection({ control }: { control: TaskFormControl }): ReactElement {
  const isInfo = useWatch({ control, name: "type" }) === "info";
  return (
    <>
      <FormTextField
        control={control}
        name="instructions"
        label={isInfo ? "Text to read" : "Instructions"}
        placeholder={
          isInfo ? "A blank line starts a new paragraph" : "Optional: a clue, a story or directions"
        }
        characterLimit={TASK_LIMITS.instructions.maxLength}
        multiline
      />
      <FormNumberField
        control={control}
        name="points"
        label="Points"
        min={TASK_LIMITS.points.minimum}
        max={TASK_LIMITS.points.maximum}
        step={POINTS_STEP}
      />
    </>
  );
}
