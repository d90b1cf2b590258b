import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";

import { ActionSheet } from "@/components/ui/action-sheet";
import { PressableField } from "@/components/ui/pressable-field";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import { useTasks } from "@/shared/api/tasks.queries";
import { listPrerequisiteOptions } from "@/shared/domain/clue-chain";

import type { TaskFormControl } from "./task-form.schema";

const NO_PREREQUISITE_LABEL = "Open from the start";

interface PrerequisiteFieldProps {
  control: TaskFormControl;
  huntId: string;
  /** Undefined for a new task. */
  taskId?: string;
}

export function PrerequisiteField({
  control,
  huntId,
  taskId,
}: PrerequisiteFieldProps): ReactElement {
  const { field } = useController({ control, name: "prerequisiteTaskId" });
  const [isOpen, setIsOpen] = useState(false);
  const options = listPrerequisiteOptions(useTasks(huntId).data ?? [], taskId);
  const hasOptions = options.length > 0;
  return (
    <>
      <PressableField
        label="Unlocks after"
        hint={
          hasOptions
            ? "Players see nothing of this task until they finish that one."
            : "To make a clue chain, add a task that comes before this one."
        }
        value={options.find(({ id }) => id === field.value)?.title}
        placeholder={NO_PREREQUISITE_LABEL}
        icon={ChevronDown}
        isDisabled={!hasOptions}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Unlocks after"
        actions={[
          {
            label: NO_PREREQUISITE_LABEL,
            isSelected: field.value === null,
            onPress: () => field.onChange(null),
          },
          ...options.map(({ id, title, type }) => ({
            label: title,
            icon: taskTypeAppearances[type].icon,
            isSelected: id === field.value,
            onPress: () => field.onChange(id),
          })),
        ]}
      />
    </>
  );
}
