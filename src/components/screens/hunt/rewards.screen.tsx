import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { EarnedRewardCard, LockedRewardCard } from "@/components/widgets/reward/reward-cards";
import { RewardSheet } from "@/components/widgets/reward/reward-sheet";
import { useOwnStanding } from "@/shared/api/leaderboard.queries";
import { getProgressQueryOptions } from "@/shared/api/progress.queries";
import { type RewardWithGrant, useRewards } from "@/shared/api/rewards.queries";
import type { Hunt } from "@/shared/api/types";
import { canSeeLeaderboard } from "@/shared/domain/hunt-visibility";
import {
  getGrantStatus,
  getRewardProgress,
  type PlayerResult,
} from "@/shared/domain/reward-status";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useMenuButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { useCurrentHunt } from "@/shared/providers/current-hunt.provider";
import { useUserServices } from "@/shared/providers/user-services.provider";

export function RewardsScreen(): ReactElement {
  const hunt = useCurrentHunt();
  const words = getVocabulary(hunt);
  const query = useRewards(hunt.id);
  return (
    <Screen title="Rewards" left={useMenuButton()} hasTabBar onRefresh={() => query.refetch()}>
      <QueryOfflineBanner query={query} />
      <QueryContent
        query={query}
        skeleton={<SkeletonList rowCount={3} rowClassName="h-[130px] rounded-card" />}
      >
        {(rewards) =>
          rewards.length > 0 ? (
            <RewardSections hunt={hunt} rewards={rewards} />
          ) : (
            <EmptyState
              illustration="gift"
              title="No rewards yet"
              message={
                hunt.isOrganizer
                  ? `Add rewards in the ${words.hunt} editor to give ${words.players} something to aim for.`
                  : "This one is for the glory. Rewards appear here if the organizer adds any."
              }
              className="px-0"
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

/** Undefined until the score has loaded, and for an organizer who is not playing. */
function usePlayerResult(hunt: Hunt): PlayerResult | undefined {
  const { data: progress } = useQuery({
    ...getProgressQueryOptions(useUserServices().api, hunt.id),
    enabled: hunt.isParticipant,
  });
  const rank = useOwnStanding(hunt.id)?.rank ?? null;
  const phase = useHuntPhase(hunt);
  const hasEnded = phase === "ended" || phase === "archived";
  return (
    progress && {
      score: progress.score,
      rank,
      isRankWithheld: !canSeeLeaderboard(hunt),
      isDisqualified: progress.isDisqualified,
      hasEnded,
    }
  );
}

interface RewardSectionsProps {
  hunt: Hunt;
  rewards: RewardWithGrant[];
}

function RewardSections({ hunt, rewards }: RewardSectionsProps): ReactElement {
  const words = getVocabulary(hunt);
  const isLargeText = useIsLargeText();
  const result = usePlayerResult(hunt);
  const [openRewardId, setOpenRewardId] = useState<string | null>(null);
  const openReward = rewards.find(({ id }) => id === openRewardId);
  const lockedRewards = rewards.filter(({ grant }) => !grant);

  return (
    <View className="gap-3">
      {lockedRewards.length < rewards.length && <SectionHeader title="Earned" />}
      {rewards.map(
        (reward) =>
          reward.grant && (
            <EarnedRewardCard
              key={reward.id}
              reward={reward}
              status={getGrantStatus(reward, reward.grant, hunt.winnersStatus)}
              onPress={() => setOpenRewardId(reward.id)}
            />
          ),
      )}
      {lockedRewards.length > 0 && (
        <SectionHeader title={hunt.isParticipant ? "Locked" : "Up for grabs"} className="pt-1" />
      )}
      <View className="-mx-1 flex-row flex-wrap gap-y-4">
        {lockedRewards.map((reward) => (
          <View key={reward.id} className={isLargeText ? "w-full px-1" : "w-1/2 px-1"}>
            <LockedRewardCard
              reward={reward}
              progress={result && getRewardProgress(reward, result, words)}
              onPress={() => setOpenRewardId(reward.id)}
            />
          </View>
        ))}
      </View>
      {openReward && (
        <RewardSheet
          reward={openReward}
          hunt={hunt}
          progress={result && getRewardProgress(openReward, result, words)}
          onClose={() => setOpenRewardId(null)}
        />
      )}
    </View>
  );
}
