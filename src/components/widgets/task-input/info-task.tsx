import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";

import { AttemptNotice } from "./attempt-notice";
import type { TaskInputProps } from "./task-input";
import { TaskInputPanel } from "./task-input-panel";

export function InfoTask({ hunt, task, state, submission }: TaskInputProps): ReactElement {
  return (
    <TaskInputPanel
      hunt={hunt}
      task={task}
      submission={submission}
      media={<TaskArtwork hunt={hunt} illustration="bulb" />}
      footer={
        <>
          <AttemptNotice state={state} errorMessage={submission.errorMessage} />
          <Button
            label="Mark as read"
            isLoading={submission.isSubmitting}
            onPress={() => submission.submit({})}
          />
        </>
      }
    />
  );
}
