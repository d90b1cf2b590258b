import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { refetchQueries } from "@/shared/api/cache-updates";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useUpdateTask } from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { type WrongAnswer, wrongAnswerKeys } from "@/shared/api/wrong-answers.queries";
import { formatCompetitorCount } from "@/shared/domain/format-competitors";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useUserServices } from "@/shared/providers/user-services.provider";

const MAX_ANSWER_COUNT = REQUEST_LIMITS.updateTask.answers.maxItems;

interface AcceptAnswerButtonProps {
  hunt: Hunt;
  task: Task;
  wrongAnswer: WrongAnswer;
  variant?: "primary" | "secondary";
}

function describeCredit({ uncreditedCount }: WrongAnswer, hunt: Hunt): string {
  if (uncreditedCount === 0) {
    return "Nobody who gave it is missing the points. From now on it counts as correct.";
  }
  const competitors = formatCompetitorCount(uncreditedCount, hunt);
  return `${competitors} will be credited, as of the time they answered. From now on it counts as correct.`;
}

export function AcceptAnswerButton({
  hunt,
  task,
  wrongAnswer,
  variant,
}: AcceptAnswerButtonProps): ReactElement | null {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const { queryClient } = useUserServices();
  const confirm = useConfirm();
  const runAction = useToastAction();
  const updateMutation = useUpdateTask(hunt.id);
  const answers = task.answers ?? [];
  const { answer } = wrongAnswer;

  async function offerTaskEditor(): Promise<void> {
    const isConfirmed = await confirm({
      title: "No room for another answer",
      message: `A question accepts up to ${MAX_ANSWER_COUNT} answers. Replace one of them with “${answer}”, and everyone who gave it is credited.`,
      confirmLabel: `Edit ${words.task}`,
    });
    if (isConfirmed) navigation.navigate("TaskEditor", { huntId: hunt.id, taskId: task.id });
  }

  async function acceptAnswer(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Accept “${answer}”?`,
      message: describeCredit(wrongAnswer, hunt),
      illustration: "bulb",
      confirmLabel: "Accept",
    });
    if (!isConfirmed) return;
    const request = updateMutation.mutateAsync({ taskId: task.id, answers: [...answers, answer] });
    if (await runAction(request, "Answer accepted")) {
      await refetchQueries(queryClient, wrongAnswerKeys.scope(hunt.id));
    }
  }

  if (hunt.status === "archived") return null;
  return (
    <Button
      label="Accept it"
      accessibilityLabel={`Accept it: ${answer}`}
      size="small"
      variant={variant}
      onPress={answers.length < MAX_ANSWER_COUNT ? acceptAnswer : offerTaskEditor}
    />
  );
}
