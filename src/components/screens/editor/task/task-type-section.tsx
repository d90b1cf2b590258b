import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Field } from "@/components/ui/field";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import type { TaskType } from "@/shared/api/types";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { TilePicker } from "../common/tile-picker";
import type { TaskFormControl } from "./task-form.schema";

const TASK_TYPES: TaskType[] = ["photo", "question", "qr", "gps", "info"];
const typeOptions = TASK_TYPES.map((type) => ({ value: type, ...taskTypeAppearances[type] }));

/** Each continues a sentence that starts with "Players" or "Visitors". */
const typeHints: Record<TaskType, string> = {
  photo: "take a photo or pick one.",
  question: "type an answer or pick one of your choices.",
  qr: "find and scan a code that you print.",
  gps: "check in when they reach a place.",
  info: "read your text and move on.",
};

export function TaskTypeSection({ control }: { control: TaskFormControl }): ReactElement {
  const words = useVocabulary();
  const { field } = useController({ control, name: "type" });
  return (
    <Field
      label="Type"
      hint={`${capitalizeText(words.players)} ${typeHints[field.value]}`}
      isLabelHidden
    >
      <TilePicker
        label="Type"
        options={typeOptions}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
