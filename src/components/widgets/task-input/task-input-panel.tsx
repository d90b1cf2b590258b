import FastForward from "lucide-react-native/icons/fast-forward";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { TaskPanel, type TaskPanelProps } from "@/components/widgets/task/task-panel";
import type { TaskType } from "@/shared/api/types";

import { TaskHint } from "./task-hint";
import type { TaskInputProps } from "./task-input";

const skipLabels: Partial<Record<TaskType, string>> = {
  gps: "Pretend I’m there",
  qr: "Pretend I scanned it",
  photo: "Pretend I took one",
};

type TaskInputPanelProps = TaskPanelProps & Pick<TaskInputProps, "hunt" | "submission">;

/** The panel of a task that can be played: it adds the hint and, in a preview, a way to pass. */
export function TaskInputPanel({
  hunt,
  submission,
  footer,
  children,
  ...props
}: TaskInputPanelProps): ReactElement {
  const { task } = props;
  const skipLabel = skipLabels[task.type];
  return (
    <TaskPanel
      {...props}
      footer={
        <>
          {footer}
          {submission.skip && skipLabel ? (
            <Button
              label={skipLabel}
              icon={FastForward}
              variant="link"
              size="small"
              onPress={submission.skip}
            />
          ) : null}
        </>
      }
    >
      {children}
      {task.hasHint && <TaskHint hunt={hunt} task={task} />}
    </TaskPanel>
  );
}
