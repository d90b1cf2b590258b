import { zodResolver } from "@hookform/resolvers/zod";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { EditorNotice } from "@/components/screens/editor/common/editor-notice";
import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PressableField } from "@/components/ui/pressable-field";
import { Screen } from "@/components/ui/screen";
import { useToast } from "@/components/ui/toast.provider";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { PlayerPicker } from "@/components/widgets/roster/player-picker";
import { createOptionalTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useCreditTask } from "@/shared/api/review.queries";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { PickerOverlay, TaskPicker } from "./pickers";

const REASON_LIMITS = REQUEST_LIMITS.creditTask.reason;
const NO_CHOICE = { id: "", name: "" };

function createChoiceSchema(blankMessage: string): z.ZodType<typeof NO_CHOICE, typeof NO_CHOICE> {
  return z.object({ id: z.string(), name: z.string() }).refine(({ id }) => id !== "", blankMessage);
}

type ChoiceName = "task" | "player";

export function CreditTaskScreen({ route }: RootScreenProps<"CreditTask">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Credit">
      {(hunt) => <CreditForm huntId={hunt.id} />}
    </EditorGate>
  );
}

function CreditForm({ huntId }: { huntId: string }): ReactElement {
  const words = useVocabulary();
  const showToast = useToast();
  const { errorMessage, runAction } = useEditorAction();
  const creditMutation = useCreditTask(huntId);
  const [pickerName, setPickerName] = useState<ChoiceName | null>(null);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      z.object({
        task: createChoiceSchema(`Pick a ${words.task}`),
        player: createChoiceSchema(`Pick a ${words.player}`),
        reason: createOptionalTextSchema(REASON_LIMITS),
      }),
    ),
    defaultValues: { task: NO_CHOICE, player: NO_CHOICE, reason: "" },
  });
  const [task, player] = useWatch({ control, name: ["task", "player"] });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  function openPicker(name: ChoiceName): void {
    Keyboard.dismiss();
    setPickerName(name);
  }

  function setChoice(name: ChoiceName, choice: typeof NO_CHOICE): void {
    setValue(name, choice, { shouldDirty: true, shouldValidate: true });
    setPickerName(null);
  }

  async function creditTask({ reason }: { reason: string }): Promise<void> {
    await creditMutation.mutateAsync({ taskId: task.id, participantId: player.id, reason });
    showToast({ tone: "success", message: `Credited to ${player.name}` });
    leaveScreen();
  }

  return (
    <Screen
      title={`Credit a ${words.task}`}
      left={useBackButton("close")}
      footer={
        <>
          <EditorNotice errorMessage={errorMessage} />
          <Button
            label={`Credit ${words.task}`}
            onPress={() => runAction(handleSubmit(creditTask))}
          />
        </>
      }
    >
      <EmptyState
        illustration="medal"
        title="They did it?"
        message="Give the points when a flat battery or a missing code got in the way."
        className="grow-0 gap-3 py-2"
      />
      <PressableField
        label={capitalizeText(words.task)}
        placeholder="Choose"
        icon={ChevronDown}
        value={task.name || undefined}
        error={formState.errors.task?.message}
        onPress={() => openPicker("task")}
      />
      <PressableField
        label={capitalizeText(words.player)}
        placeholder="Choose"
        icon={ChevronDown}
        value={player.name || undefined}
        error={formState.errors.player?.message}
        onPress={() => openPicker("player")}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Optional, for the audit log"
        characterLimit={REASON_LIMITS.maxLength}
      />
      {pickerName && (
        <PickerOverlay title={`Pick a ${words[pickerName]}`} onClose={() => setPickerName(null)}>
          {pickerName === "task" ? (
            <TaskPicker
              huntId={huntId}
              selectedTaskId={task.id}
              onSelect={({ id, title }) => setChoice("task", { id, name: title })}
            />
          ) : (
            <PlayerPicker
              huntId={huntId}
              selectedPlayerId={player.id}
              onSelect={({ id, displayName }) => setChoice("player", { id, name: displayName })}
            />
          )}
        </PickerOverlay>
      )}
    </Screen>
  );
}
