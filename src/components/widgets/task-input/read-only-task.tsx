import { StackActions, useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import Flag from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import type { IllustrationName } from "@/components/ui/illustrations";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { HeldNotice } from "@/components/widgets/outbox/held-upload-card";
import { UploadProgress } from "@/components/widgets/outbox/upload-progress";
import { PrerequisiteNotice } from "@/components/widgets/task/chain-notice";
import { RevealCard } from "@/components/widgets/task/reveal-card";
import { TaskArtwork } from "@/components/widgets/task/task-artwork";
import { TaskMap } from "@/components/widgets/task/task-map";
import { TaskPanel } from "@/components/widgets/task/task-panel";
import type { Hunt, Task } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { formatDateTime } from "@/shared/domain/format-time";
import type { TaskState, TaskWithState } from "@/shared/domain/task-state";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useOpenHuntTab } from "@/shared/hooks/use-open-hunt-tab";

import { AttemptNotice } from "./attempt-notice";

const statusIllustrations: Record<TaskState["status"], IllustrationName> = {
  open: "map",
  refused: "map",
  locked: "lock",
  closed: "hourglass",
  held: "hourglass",
  waiting: "satellite",
  done: "partyPopper",
};

interface ReadOnlyTaskProps extends TaskWithState {
  hunt: Hunt;
  nextTask?: Task;
}

/** A task that takes no submission: done, waiting, locked, ended, or viewed by an organizer. */
export function ReadOnlyTask({
  hunt,
  task,
  state,
  prerequisite,
  nextTask,
}: ReadOnlyTaskProps): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const openHuntTab = useOpenHuntTab(hunt.id);
  // A locked task shows a player its instructions, but not its question or map.
  const isRevealed = state.status !== "locked" || !hunt.isParticipant;
  const hasMap = task.lat !== null && isRevealed;
  const media = hasMap ? (
    <TaskMap hunt={hunt} task={task} isDone={state.status === "done"} />
  ) : (
    <TaskArtwork hunt={hunt} illustration={statusIllustrations[state.status]} />
  );

  return (
    <TaskPanel
      task={task}
      media={media}
      isMediaInteractive={hasMap}
      footer={
        nextTask ? (
          <Button
            label={`Next ${words.task}`}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace("TaskDetail", { huntId: hunt.id, taskId: nextTask.id }),
              )
            }
          />
        ) : (
          <Button
            label={`Back to ${words.tasks}`}
            variant="secondary"
            onPress={() => openHuntTab("Tasks")}
          />
        )
      }
    >
      {task.question && isRevealed ? <Text variant="bodyStrong">{task.question}</Text> : null}
      {prerequisite && state.status === "locked" ? (
        <PrerequisiteNotice {...prerequisite} />
      ) : (
        <StatusNotice hunt={hunt} state={state} />
      )}
      <RevealCard hunt={hunt} task={task} state={state} />
    </TaskPanel>
  );
}

function StatusNotice({ hunt, state }: { hunt: Hunt; state: TaskState }): ReactElement {
  const words = getVocabulary(hunt);
  switch (state.status) {
    case "done":
      return (
        <Notice
          tone="success"
          title={state.teammateName ? `Done by ${state.teammateName}` : "Done"}
          message={`${hunt.teamMode ? "Your team" : "You"} earned ${formatCount(state.pointsAwarded, "point")}.`}
        />
      );
    case "waiting":
      return (
        <>
          <AttemptNotice state={state} />
          <UploadProgress clientId={state.entries[0]?.clientId} />
        </>
      );
    case "held":
      return <HeldNotice />;
    case "locked":
      return (
        <Notice
          icon={Lock}
          title="Locked"
          message={
            hunt.status === "draft"
              ? `This ${words.hunt} hasn’t been launched yet.`
              : `This ${words.task} unlocks on ${formatDateTime(hunt.startsAt)}.`
          }
        />
      );
    case "closed":
      return (
        <>
          <AttemptNotice state={state} />
          <Notice
            icon={Flag}
            title={`This ${words.hunt} has ended`}
            message={`${capitalizeText(words.tasks)} can’t be completed now.`}
          />
        </>
      );
    case "open":
    case "refused":
      return (
        <Notice
          icon={Eye}
          message={`Join this ${words.hunt} with its code to play this ${words.task}.`}
        />
      );
  }
}
