import type { Hunt } from "@/shared/api/types";
import type { TaskWithState } from "@/shared/domain/task-state";

import type { TaskSubmission } from "./use-task-submission";

/** The props of the component with which a player completes one type of task. */
export interface TaskInputProps extends TaskWithState {
  hunt: Hunt;
  submission: TaskSubmission;
}
