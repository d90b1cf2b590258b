import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt } from "@/shared/api/types";
import { useWrongAnswers } from "@/shared/api/wrong-answers.queries";
import { SECOND_MS } from "@/shared/domain/duration";
import { formatCompetitorCount } from "@/shared/domain/format-competitors";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useActivityRefetch } from "@/shared/realtime/use-activity-refetch";

import { AcceptAnswerButton } from "../answers/accept-answer-button";

const MIN_COMPETITOR_COUNT = 2;
const REFETCH_INTERVAL_MS = 3 * SECOND_MS;

/** The typed wrong answer that most competitors agree on, which often reveals a typo in the task. */
export function WrongAnswerCard({ hunt }: { hunt: Hunt }): ReactElement | null {
  const { data: wrongAnswers = [], refetch } = useWrongAnswers(hunt.id);
  useActivityRefetch(hunt.id, refetch, REFETCH_INTERVAL_MS);
  const typedTasks = (useTasks(hunt.id).data ?? []).filter(({ choices }) => !choices);
  const wrongAnswer = wrongAnswers.find(
    ({ taskId, competitorCount, uncreditedCount }) =>
      competitorCount >= MIN_COMPETITOR_COUNT &&
      uncreditedCount > 0 &&
      typedTasks.some(({ id }) => id === taskId),
  );
  const task = typedTasks.find(({ id }) => id === wrongAnswer?.taskId);
  if (!wrongAnswer || !task) return null;

  return (
    <Card className="gap-1 border border-warning/40 pb-3">
      <View className="flex-row gap-2.5">
        <Icon icon={Lightbulb} tone="warning" />
        <Text variant="bodyStrong" numberOfLines={3} className="flex-1">
          {formatCompetitorCount(wrongAnswer.competitorCount, hunt)} answered “{wrongAnswer.answer}”
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="detail" tone="secondary" numberOfLines={2} className="flex-1">
          {capitalizeText(getVocabulary(hunt).task)} {task.order + 1} accepts “{task.answers?.[0]}”
        </Text>
        <AcceptAnswerButton hunt={hunt} task={task} wrongAnswer={wrongAnswer} />
      </View>
    </Card>
  );
}
