import type { ReactElement } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { EarnedRewardRow } from "@/components/widgets/reward/earned-reward-row";
import { useOwnStanding } from "@/shared/api/leaderboard.queries";
import { useRewards } from "@/shared/api/rewards.queries";
import type { Hunt, Progress } from "@/shared/api/types";
import { formatNumber, formatOrdinal } from "@/shared/domain/format-number";
import type { ProgressSummary } from "@/shared/domain/task-state";
import { getVocabulary } from "@/shared/domain/vocabulary";

const PODIUM_SIZE = 3;

interface FinishSummaryProps {
  hunt: Hunt;
  progress: Progress;
  summary: ProgressSummary;
}

/** The player's rank, points, tasks and rewards after the hunt has ended. */
export function FinishSummary({ hunt, progress, summary }: FinishSummaryProps): ReactElement {
  const rank = useOwnStanding(hunt.id)?.rank;
  const earnedRewards = (useRewards(hunt.id).data ?? []).filter((reward) => reward.grant);
  const words = getVocabulary(hunt);
  const subject = progress.team ? "Your team" : "You";
  return (
    <InverseSurface className="gap-3 rounded-card p-3">
      <View className="flex-row items-center gap-4 p-2">
        <Illustration name={rank && rank <= PODIUM_SIZE ? "trophy" : "star"} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="detail" tone="secondary">
            This {words.hunt} has ended
          </Text>
          <Text role="heading" variant="heading">
            {rank ? `${subject} finished ${formatOrdinal(rank)}` : words.farewell}
          </Text>
        </View>
      </View>
      <StatTiles>
        <StatTile
          value={formatNumber(progress.score)}
          label={progress.score === 1 ? "point" : "points"}
        />
        <StatTile
          value={summary.doneCount}
          suffix={`/ ${summary.totalCount}`}
          label={`${words.tasks} done`}
        />
      </StatTiles>
      {earnedRewards.map((reward) => (
        <EarnedRewardRow key={reward.id} reward={reward} />
      ))}
    </InverseSurface>
  );
}
