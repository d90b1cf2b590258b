import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Confetti } from "@/components/ui/confetti";
import { Glow } from "@/components/ui/glow";
import { Screen } from "@/components/ui/screen";
import { CompletedResult } from "@/components/widgets/completion/completed-result";
import { QueuedResult } from "@/components/widgets/completion/queued-result";
import { UnlockNotice } from "@/components/widgets/task/chain-notice";
import { RevealCard } from "@/components/widgets/task/reveal-card";
import { type LoadedTask, TaskLoader } from "@/components/widgets/task/task-loader";
import { canSubmitTask, findNextTask } from "@/shared/domain/task-state";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useOpenHuntTab } from "@/shared/hooks/use-open-hunt-tab";
import type { RootScreenProps } from "@/shared/interfaces/routes";

/** Follows the task's state, so a queued completion becomes a celebration once it is accepted. */
export function TaskResultOverlay({ route }: RootScreenProps<"TaskResult">): ReactElement {
  const { huntId, taskId, previousRank, earnedRewardIds } = route.params;
  return (
    <TaskLoader huntId={huntId} taskId={taskId}>
      {(loadedTask) => {
        const { hunt, task, state, play } = loadedTask;
        const isDone = state.status === "done";
        return (
          <Screen
            background={
              isDone && (
                <>
                  <Glow />
                  <Confetti />
                </>
              )
            }
            footer={<ResultActions {...loadedTask} />}
            contentClassName="justify-center pb-9"
          >
            {isDone ? (
              <CompletedResult
                task={task}
                state={state}
                progress={play.progress}
                previousRank={previousRank}
                earnedRewardIds={earnedRewardIds}
              />
            ) : (
              <QueuedResult task={task} state={state} />
            )}
            <RevealCard hunt={hunt} task={task} state={state} />
            <UnlockNotice item={loadedTask} items={play.items} />
          </Screen>
        );
      }}
    </TaskLoader>
  );
}

function ResultActions({ hunt, play, task, state }: LoadedTask): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const openHuntTab = useOpenHuntTab(hunt.id);
  const nextTask = findNextTask(play.items, task.id);

  function openTask(taskId: string): void {
    navigation.dispatch(StackActions.replace("TaskDetail", { huntId: hunt.id, taskId }));
  }

  return (
    <>
      {nextTask && <Button label={`Next ${words.task}`} onPress={() => openTask(nextTask.id)} />}
      {canSubmitTask(task, state, play.phase) && (
        <Button
          label={state.status === "waiting" ? "Add another guess" : "Try again"}
          variant="secondary"
          onPress={() => openTask(task.id)}
        />
      )}
      <Button
        label={`Back to ${words.tasks}`}
        variant={nextTask ? "plain" : "primary"}
        onPress={() => openHuntTab("Tasks")}
      />
    </>
  );
}
