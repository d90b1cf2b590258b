import { useMutation } from "@tanstack/react-query";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { Notice } from "@/components/ui/notice";
import { getErrorMessage } from "@/shared/api/error-messages";
import type { Hunt, Task } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import { usePlayActions } from "@/shared/hooks/use-play-actions";

interface TaskHintProps {
  hunt: Hunt;
  task: Task;
}

export function TaskHint({ hunt, task }: TaskHintProps): ReactElement {
  if (task.isHintOpened) return <HintNotice task={task} />;
  return hunt.format === "tour" ? <TourHint task={task} /> : <HuntHint hunt={hunt} task={task} />;
}

function HintNotice({ task: { hint, hintCost } }: { task: Task }): ReactElement {
  const title = hintCost > 0 ? `Hint · −${formatCount(hintCost, "point")}` : "Hint";
  return <Notice tone="warning" icon={Lightbulb} title={title} message={hint ?? ""} />;
}

/** A tour's hints are free and already on the phone. */
function TourHint({ task }: { task: Task }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  if (isShown) return <HintNotice task={task} />;
  return (
    <Button
      label="Show hint"
      icon={Lightbulb}
      variant="secondary"
      size="small"
      onPress={() => setIsShown(true)}
    />
  );
}

/** The server sends a hunt's hint only once it has recorded the cost. */
function HuntHint({ hunt, task }: TaskHintProps): ReactElement {
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { openHint } = usePlayActions();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => openHint(task) });
  const isFree = task.hintCost === 0;
  const cost = formatCount(task.hintCost, "point");

  function confirmCost(): Promise<boolean> {
    const remainingPoints = Math.max(0, task.availablePoints - task.hintCost);
    const teamNote = hunt.teamMode ? " Your whole team sees it and pays once." : "";
    return confirm({
      title: `Use ${cost} on a hint?`,
      message: `This task will then be worth ${formatCount(remainingPoints, "point")}.${teamNote}`,
      illustration: "bulb",
      confirmLabel: "Open hint",
    });
  }

  async function requestHint(): Promise<void> {
    if (isFree || (await confirmCost())) mutate();
  }

  return (
    <>
      <Button
        label={isFree ? "Show hint" : `Show hint · −${cost}`}
        icon={Lightbulb}
        variant="secondary"
        size="small"
        isLoading={isPending}
        isDisabled={isOffline}
        disabledReason="Opening a hint needs a connection."
        onPress={requestHint}
      />
      {error && !isOffline && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
