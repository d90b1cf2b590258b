import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { RelativeTime } from "@/components/widgets/photo/relative-time";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import {
  type Decision,
  type ReviewedCompletion,
  useDecideCompletion,
} from "@/shared/api/review.queries";
import type { Hunt } from "@/shared/api/types";
import { formatNumber } from "@/shared/domain/format-number";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";

import { CompletionEvidence } from "./completion-evidence";
import { CompletionTags } from "./completion-tags";

interface CompletionCardProps {
  hunt: Hunt;
  completion: ReviewedCompletion;
  onReject: (completion: ReviewedCompletion) => void;
  onAdjust: (completion: ReviewedCompletion) => void;
}

function isPending({ flags, reviewedAt }: ReviewedCompletion): boolean {
  return flags.length > 0 && reviewedAt === null;
}

export const CompletionCard = memo(function CompletionCard(
  props: CompletionCardProps,
): ReactElement {
  const { hunt, completion } = props;
  const { participantId, displayName, avatarKey, teamName, pointsAwarded } = completion;
  return (
    <Card
      className={mergeClasses(
        "gap-3 border p-3",
        isPending(completion) ? "border-warning/40" : "border-transparent",
      )}
    >
      <View className="flex-row items-center gap-3 pr-1">
        <UserAvatar user={{ id: participantId, displayName, avatarKey }} size={40} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {teamName ? `${teamName} · ` : ""}
            <RelativeTime time={completion.completedAt} />
          </Text>
        </View>
        <Text variant="label" tone={pointsAwarded > 0 ? "primary" : "secondary"} isTabular>
          +{formatNumber(pointsAwarded)}
        </Text>
      </View>
      <CompletionEvidence huntId={hunt.id} completion={completion} />
      <CompletionTags completion={completion} />
      {hunt.status !== "archived" && <CompletionActions {...props} />}
    </Card>
  );
});

function CompletionActions({
  hunt,
  completion,
  onReject,
  onAdjust,
}: CompletionCardProps): ReactElement {
  const words = useVocabulary();
  const runAction = useToastAction();
  const decideMutation = useDecideCompletion(hunt.id);
  const { id: completionId, status } = completion;

  async function sendDecision(decision: Decision, message: string): Promise<void> {
    await runAction(decideMutation.mutateAsync({ completionId, ...decision }), message);
  }

  const primary = { size: "small", className: "grow" } as const;
  const secondary = { ...primary, variant: "secondary" } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {status !== "rejected" && (
        <Button {...secondary} label="Reject" onPress={() => onReject(completion)} />
      )}
      {status === "accepted" && (
        <Button {...secondary} label="Adjust points" onPress={() => onAdjust(completion)} />
      )}
      {status === "accepted" && isPending(completion) && (
        <Button {...primary} label="It’s fine" onPress={() => sendDecision({}, "Marked as fine")} />
      )}
      {status === "held" && (
        <Button
          {...primary}
          label="Credit it"
          onPress={() =>
            sendDecision({ status: "accepted" }, `${capitalizeText(words.task)} credited`)
          }
        />
      )}
      {status === "rejected" && (
        <Button
          {...secondary}
          label="Restore"
          onPress={() => sendDecision({ status: "accepted" }, "Completion restored")}
        />
      )}
    </View>
  );
}
