import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { describePrerequisite } from "@/shared/domain/clue-chain";
import { formatCount } from "@/shared/domain/format-number";
import type { TaskWithState } from "@/shared/domain/task-state";
import { useIsOffline } from "@/shared/hooks/use-is-offline";

const CONNECTION_MESSAGE = "Unlocking needs a connection.";

/** Says which task unlocks a locked one. */
export function PrerequisiteNotice({ task, state }: TaskWithState): ReactElement {
  const isOffline = useIsOffline();
  const isFinished = state.status === "waiting" || state.status === "done";
  const nextStep = isFinished
    ? "You’ve done that one, so this opens as soon as you’re back online."
    : "Finish that one to see what’s here.";
  const needsConnection = isOffline || isFinished;
  return (
    <Notice
      tone={needsConnection ? "warning" : "info"}
      icon={Lock}
      title={describePrerequisite(task)}
      message={needsConnection ? `${CONNECTION_MESSAGE} ${nextStep}` : nextStep}
    />
  );
}

/** Says what a completion has unlocked, or will unlock once it is sent. */
export function UnlockNotice({
  item,
  items,
}: {
  item: TaskWithState;
  items: TaskWithState[];
}): ReactElement | null {
  const dependants = items.filter(({ task }) => task.prerequisiteTaskId === item.task.id);
  if (dependants.length === 0) return null;
  if (item.state.status === "waiting") {
    const title = `This unlocks ${formatCount(dependants.length, "task")}`;
    return <Notice tone="warning" icon={Lock} title={title} message={CONNECTION_MESSAGE} />;
  }
  const titles = dependants.filter(({ task }) => !task.isLocked).map(({ task }) => task.title);
  if (item.state.status !== "done" || titles.length === 0) return null;
  return <Notice tone="success" icon={LockOpen} title="Unlocked" message={titles.join("\n")} />;
}
