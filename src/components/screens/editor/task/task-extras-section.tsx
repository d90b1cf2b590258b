import ImageIcon from "lucide-react-native/icons/image";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { SectionHeader } from "@/components/ui/section-header";
import { FormNumberField, FormTextField } from "@/components/widgets/form/form-fields";
import { ImageFieldStatus } from "@/components/widgets/media/image-field-status";
import { MediaImage } from "@/components/widgets/media/media-image";
import { getImageActionLabel, type ImageField } from "@/components/widgets/media/use-image-field";
import type { Hunt, Task } from "@/shared/api/types";

import { PrerequisiteField } from "./prerequisite-field";
import { TASK_LIMITS, type TaskFormControl } from "./task-form.schema";

const HINT_COST_STEP = 5;

const extraRows = {
  imageKey: { label: "Add an image", description: "Shown above the title", icon: ImageIcon },
  hint: { label: "Add a hint", description: "For anyone who gets stuck", icon: Lightbulb },
  revealText: {
    label: "Add a reveal",
    description: "A story or fact, once it’s done",
    icon: Sparkles,
  },
  prerequisiteTaskId: {
    label: "Unlock after a task",
    description: "Makes a clue chain",
    icon: Lock,
  },
};

type ExtraName = keyof typeof extraRows;

const TOUR_EXTRAS: ExtraName[] = ["imageKey", "hint", "revealText"];
const HUNT_EXTRAS: ExtraName[] = [...TOUR_EXTRAS, "prerequisiteTaskId"];

interface TaskExtrasSectionProps {
  control: TaskFormControl;
  hunt: Hunt;
  task?: Task;
  image: ImageField;
}

/** The optional parts of a task. Each is one row until it is used. */
export function TaskExtrasSection({
  control,
  hunt,
  task,
  image,
}: TaskExtrasSectionProps): ReactElement {
  const isTour = hunt.format === "tour";
  const names = isTour ? TOUR_EXTRAS : HUNT_EXTRAS;
  const [expandedNames, setExpandedNames] = useState(() => names.filter((name) => task?.[name]));
  const isExpanded = (name: ExtraName): boolean =>
    name === "imageKey" ? image.mediaKey !== null : expandedNames.includes(name);
  const collapsedNames = names.filter((name) => !isExpanded(name));

  function addExtra(name: ExtraName): void {
    if (name === "imageKey") image.editImage();
    else setExpandedNames([...expandedNames, name]);
  }

  return (
    <>
      <SectionHeader title="Extras" className="pt-2" />
      <TaskImagePreview image={image} />
      <ImageFieldStatus field={image} />
      {isExpanded("hint") && <HintFields control={control} isFree={isTour} />}
      {isExpanded("revealText") && (
        <FormTextField
          control={control}
          name="revealText"
          label="Revealed on completion"
          placeholder="A story, a fact or the next clue"
          characterLimit={TASK_LIMITS.revealText.maxLength}
          multiline
        />
      )}
      {isExpanded("prerequisiteTaskId") && (
        <PrerequisiteField control={control} huntId={hunt.id} taskId={task?.id} />
      )}
      {collapsedNames.length > 0 && (
        <ListGroup className="py-1">
          {collapsedNames.map((name) => (
            <ListRow
              key={name}
              {...extraRows[name]}
              right={<Icon icon={Plus} tone="secondary" size={18} />}
              onPress={() => addExtra(name)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function TaskImagePreview({ image }: { image: ImageField }): ReactElement | null {
  if (image.mediaKey === null) return null;
  return (
    <View className="h-44 items-end justify-end overflow-hidden rounded-card bg-surface px-3.5 pb-2">
      <MediaImage mediaKey={image.mediaKey} size="full" style={StyleSheet.absoluteFill} />
      <Chip
        label={getImageActionLabel(image)}
        icon={ImageIcon}
        isFrosted
        onPress={image.editImage}
      />
    </View>
  );
}

function HintFields({
  control,
  isFree,
}: {
  control: TaskFormControl;
  isFree: boolean;
}): ReactElement {
  const hasHint = useWatch({ control, name: "hint" }).trim() !== "";
  return (
    <>
      <FormTextField
        control={control}
        name="hint"
        label="Hint"
        placeholder="A nudge in the right direction"
        hint={isFree ? "Hints are free in a tour." : undefined}
        characterLimit={TASK_LIMITS.hint.maxLength}
        multiline
        inputClassName="min-h-20"
      />
      {hasHint && !isFree && (
        <FormNumberField
          control={control}
          name="hintCost"
          label="Hint cost"
          hint="Taken off this task’s points, once per player or team. 0 makes it free."
          min={TASK_LIMITS.hintCost.minimum}
          max={TASK_LIMITS.hintCost.maximum}
          step={HINT_COST_STEP}
        />
      )}
    </>
  );
}
