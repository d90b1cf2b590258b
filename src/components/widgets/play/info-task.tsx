import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { AttemptNotice } from "./attempt-notice";
import { TaskArtwork } from "./task-artwork";
import type { TaskInputProps } from "./task-input";
import { TaskPanel } from "./task-panel";

export function InfoTask({ hunt, task, state, submission }: TaskInputProps): ReactElement {
  return (
    <TaskPanel
      task={task}
      media={<TaskArtwork hunt={hunt} illustration="bulb" />}
      footer={
        <Button
          label="Mark as read"
          isLoading={submission.isSubmitting}
          onPress={() => submission.submit({})}
        />
      }
    >
      {submission.errorMessage ? (
        <Notice tone="danger" message={submission.errorMessage} />
      ) : (
        <AttemptNotice state={state} />
      )}
    </TaskPanel>
  );
}
