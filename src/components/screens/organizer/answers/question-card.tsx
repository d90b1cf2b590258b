import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/shared/api/error-messages";
import type { Hunt, Task } from "@/shared/api/types";
import { useWrongAnswers } from "@/shared/api/wrong-answers.queries";
import { SECOND_MS } from "@/shared/domain/duration";
import { formatCompetitorCount } from "@/shared/domain/format-competitors";
import { formatNumber } from "@/shared/domain/format-number";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useActivityRefetch } from "@/shared/realtime/use-activity-refetch";

import { AcceptAnswerButton } from "./accept-answer-button";

/** Each visible question sends its own request. */
const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

interface QuestionCardProps {
  hunt: Hunt;
  task: Task;
}

export function QuestionCard({ hunt, task }: QuestionCardProps): ReactElement {
  const words = getVocabulary(hunt);
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="caption" tone="accent" numberOfLines={2}>
          {capitalizeText(words.task)} {task.order + 1} · {task.title}
        </Text>
        <Text role="heading" variant="bodyStrong">
          {task.question}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {task.answers?.map((answer, index) => (
          <StatusPill key={index} label={answer} icon={Check} tone="success" variant="tinted" />
        ))}
      </View>
      <View className="gap-3 border-t border-white/10 pt-3">
        <WrongAnswerRows hunt={hunt} task={task} />
      </View>
    </Card>
  );
}

function WrongAnswerRows({ hunt, task }: QuestionCardProps): ReactElement {
  const { data: wrongAnswers, error, refetch } = useWrongAnswers(hunt.id, task.id);
  useActivityRefetch(hunt.id, refetch, REFETCH_INTERVAL_MS);

  if (!wrongAnswers) {
    if (!error) return <Skeleton className="h-11 rounded-tile" />;
    return (
      <Notice tone="danger" message={getErrorMessage(error, getVocabulary(hunt))}>
        <Button label="Try again" size="small" variant="secondary" onPress={() => refetch()} />
      </Notice>
    );
  }
  if (wrongAnswers.length === 0) {
    return (
      <Text variant="detail" tone="secondary">
        No wrong answers so far.
      </Text>
    );
  }
  return (
    <>
      {wrongAnswers.map((wrongAnswer) => (
        <View key={wrongAnswer.answer} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="bodyStrong">“{wrongAnswer.answer}”</Text>
            <Text variant="detail" tone="secondary">
              {formatCompetitorCount(wrongAnswer.competitorCount, hunt)} ·{" "}
              {formatNumber(wrongAnswer.uncreditedCount)} to credit
            </Text>
          </View>
          <AcceptAnswerButton
            hunt={hunt}
            task={task}
            wrongAnswer={wrongAnswer}
            variant="secondary"
          />
        </View>
      ))}
    </>
  );
}
