import type { ComponentType, ReactElement } from "react";

import { ChoiceTask } from "@/components/widgets/task-input/choice-task";
import { GpsTask } from "@/components/widgets/task-input/gps-task";
import { InfoTask } from "@/components/widgets/task-input/info-task";
import { PhotoTask } from "@/components/widgets/task-input/photo-task";
import { QrTask } from "@/components/widgets/task-input/qr-task";
import { QuestionTask } from "@/components/widgets/task-input/question-task";
import { ReadOnlyTask } from "@/components/widgets/task-input/read-only-task";
import type { TaskInputProps } from "@/components/widgets/task-input/task-input";
import { useTaskSubmission } from "@/components/widgets/task-input/use-task-submission";
import { type LoadedTask, TaskLoader } from "@/components/widgets/task/task-loader";
import type { TaskType } from "@/shared/api/types";
import { canSubmitTask, findNextTask, type TaskState } from "@/shared/domain/task-state";
import type { RootScreenProps } from "@/shared/interfaces/routes";

const taskInputs: Record<TaskType, ComponentType<TaskInputProps>> = {
  question: QuestionTask,
  photo: PhotoTask,
  qr: QrTask,
  gps: GpsTask,
  info: InfoTask,
};

export function TaskDetailScreen({ route }: RootScreenProps<"TaskDetail">): ReactElement {
  const { huntId, taskId } = route.params;
  return (
    <TaskLoader huntId={huntId} taskId={taskId}>
      {(loadedTask) => <TaskDetail key={taskId} {...loadedTask} />}
    </TaskLoader>
  );
}

function TaskDetail({
  hunt,
  play,
  task,
  state: storedState,
  prerequisite,
}: LoadedTask): ReactElement {
  const submission = useTaskSubmission(task);
  // A submission passes through `waiting` and `done`, and its input must stay on screen meanwhile.
  const keepsInput =
    submission.isSubmitting || (submission.hasDraft && storedState.status === "done");
  const state: TaskState = keepsInput ? { status: "open" } : storedState;

  if (hunt.isParticipant && canSubmitTask(task, state, play.phase)) {
    const TaskInput = task.choices ? ChoiceTask : taskInputs[task.type];
    return <TaskInput hunt={hunt} task={task} state={state} submission={submission} />;
  }
  const nextTask = findNextTask(play.items, task.id);
  return (
    <ReadOnlyTask
      hunt={hunt}
      task={task}
      state={state}
      prerequisite={prerequisite}
      nextTask={nextTask}
    />
  );
}
