import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { StatusPill } from "@/components/ui/status-pill";
import { useDiscardGuard } from "@/components/widgets/form/use-discard-guard";
import { useImageField } from "@/components/widgets/media/use-image-field";
import { getQueryData } from "@/components/widgets/query/query-content";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { getChangedFields } from "../common/changed-fields";
import { EditorGate, MissingItemScreen } from "../common/editor-gate";
import { EditorNotice } from "../common/editor-notice";
import { useEditorAction } from "../common/use-editor-action";
import { DuplicateTaskButton } from "./duplicate-task-button";
import { GpsSection } from "./gps-section";
import { QrSection } from "./qr-section";
import { QuestionSection } from "./question-section";
import { TaskDetailsSection, TaskTitleField } from "./task-details-section";
import { TaskExtrasSection } from "./task-extras-section";
import { getTaskValues, taskFormSchema, type TaskRequest } from "./task-form.schema";
import { TaskTypeSection } from "./task-type-section";
import { useTaskActions } from "./use-task-actions";
import { WrongAnswersLink } from "./wrong-answers-link";

export function TaskEditorScreen({ route }: RootScreenProps<"TaskEditor">): ReactElement {
  const { huntId, taskId } = route.params;
  const tasksQuery = useTasks(huntId);
  const task = getQueryData(tasksQuery)?.find(({ id }) => id === taskId);

  if (taskId && !task) return <MissingItemScreen title="Edit" query={tasksQuery} />;
  return (
    <EditorGate huntId={huntId} title="Edit">
      {(hunt) => <TaskEditor key={taskId} hunt={hunt} task={task} />}
    </EditorGate>
  );
}

function TaskEditor({ hunt, task }: { hunt: Hunt; task?: Task }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation<RootScreenProps<"TaskEditor">["navigation"]>();
  const backButton = useBackButton();
  const { errorMessage, setErrorMessage, runAction } = useEditorAction();
  const { createTask, updateTask, deleteTask } = useTaskActions(hunt);
  // Edits are measured against the opened copy, so that saving keeps a co-organizer's changes.
  const [initialTask] = useState(task);
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    mode: "onTouched",
    defaultValues: getTaskValues(initialTask),
  });
  const { control, formState, handleSubmit } = form;
  const type = useWatch({ control, name: "type" });
  const { label: typeLabel, icon: typeIcon } = taskTypeAppearances[type];
  const { isDirty } = formState;
  const image = useImageField({ form, name: "imageKey", label: "image", format: "photo" });
  const isUploading = image.progress !== null;
  const { leaveScreen } = useDiscardGuard(isDirty || isUploading);

  async function saveTask(request: TaskRequest): Promise<void> {
    if (task) {
      const changes = getChangedFields(request, initialTask ?? task);
      if (!isDirty || (await updateTask(task, changes))) leaveScreen();
      return;
    }
    const createdTask = await createTask(request);
    // The payload holds the task's id, so the code can be shown only now.
    if (createdTask.type === "qr") navigation.setParams({ taskId: createdTask.id });
    else leaveScreen();
  }

  async function removeTask(savedTask: Task): Promise<void> {
    if (hunt.status !== "draft" && hunt.taskCount === 1) {
      return setErrorMessage(getErrorCodeMessage("last_task_required", words));
    }
    if (await deleteTask(savedTask)) leaveScreen();
  }

  function getSaveLabel(): string {
    if (task) return isDirty ? "Save changes" : "Done";
    return type === "qr" ? "Save and show code" : `Save ${words.task}`;
  }

  return (
    <Screen
      title={task ? `Edit ${words.task}` : `New ${words.task}`}
      subtitle={
        task && <StatusPill label={typeLabel} icon={typeIcon} tone="accent" variant="plain" />
      }
      left={backButton}
      right={
        task && (
          <IconButton
            icon={Trash}
            label={`Delete ${words.task}`}
            onPress={() => void runAction(() => removeTask(task))}
          />
        )
      }
      footer={
        <>
          <EditorNotice errorMessage={errorMessage} />
          <Button
            label={getSaveLabel()}
            isDisabled={isUploading}
            disabledReason="Wait for the image to upload."
            onPress={() => runAction(handleSubmit(saveTask))}
          />
        </>
      }
    >
      {!task && <TaskTypeSection control={control} />}
      {task?.qrPayload !== undefined && (
        <QrSection qrPayload={task.qrPayload} taskTitle={task.title} huntTitle={hunt.title} />
      )}
      <TaskTitleField control={control} />
      {type === "question" && <QuestionSection control={control} />}
      {task?.type === "question" && hunt.status !== "draft" && <WrongAnswersLink task={task} />}
      {type === "gps" && <GpsSection control={control} />}
      <TaskDetailsSection control={control} />
      <TaskExtrasSection control={control} hunt={hunt} task={task} image={image} />
      {task && (
        <DuplicateTaskButton
          task={task}
          hasChanges={isDirty || isUploading}
          runAction={runAction}
        />
      )}
    </Screen>
  );
}
