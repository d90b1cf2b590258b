import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { CountUp } from "@/components/ui/count-up";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { EarnedRewardRow } from "@/components/widgets/reward/earned-reward-row";
import { useOwnStanding } from "@/shared/api/leaderboard.queries";
import { useRewards } from "@/shared/api/rewards.queries";
import type { Progress, Task, TaskType } from "@/shared/api/types";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import { formatRankChange } from "@/shared/domain/rank-change";
import type { TaskState } from "@/shared/domain/task-state";
import { useDevice } from "@/shared/providers/device.provider";

const headlines: Record<TaskType, string> = {
  question: "That’s right!",
  photo: "Great shot!",
  qr: "Code found!",
  gps: "You made it!",
  info: "Now you know!",
};

interface CompletedResultProps {
  task: Task;
  state: Extract<TaskState, { status: "done" }>;
  progress: Progress | null;
  previousRank?: number;
  earnedRewardIds?: string[];
}

export function CompletedResult({
  task,
  state: { pointsAwarded, teammateName, completedAt },
  progress,
  previousRank,
  earnedRewardIds = [],
}: CompletedResultProps): ReactElement {
  const { haptics } = useDevice();
  const standing = useOwnStanding(task.huntId);
  const rewards = useRewards(task.huntId).data ?? [];
  // A queued completion has no `earnedRewardIds`: its grants arrive later, in a progress event.
  const earnedRewards = rewards.filter(
    ({ id, grant }) =>
      earnedRewardIds.includes(id) ||
      (grant !== null && Date.parse(grant.grantedAt) >= Date.parse(completedAt)),
  );
  const score = progress?.score ?? 0;
  // The rank arrives in a later event than the score. Until then it describes the previous score.
  const rank = standing?.score === score ? standing.rank : null;

  useEffect(() => haptics.playSuccess(), [haptics]);

  return (
    <>
      <View className="items-center pb-4">
        <Illustration name="partyPopper" size={task.revealText ? 104 : 160} />
        <CountUp
          variant="hero"
          value={pointsAwarded}
          formatValue={(points) => `+${formatNumber(points)}`}
          className="pt-5"
        />
        <Text role="heading" variant="heading" className="text-center">
          {teammateName ? `${teammateName} got there first` : headlines[task.type]}
        </Text>
        <Text aria-live="polite" className="pt-2 text-center">
          {rank
            ? formatRankChange({ rank, previousRank, teamName: progress?.team?.name })
            : `${formatCount(score, "point")} in total`}
        </Text>
      </View>
      {earnedRewards.map((reward) => (
        <EarnedRewardRow key={reward.id} reward={reward} />
      ))}
    </>
  );
}
