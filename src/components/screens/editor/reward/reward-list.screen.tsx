import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ListGroup, ListRow } from "@/components/ui/list";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { RewardImage } from "@/components/widgets/reward/reward-image";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { API_LIMITS } from "@/shared/api/limits.generated";
import { useRewards } from "@/shared/api/rewards.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { formatRewardCondition } from "@/shared/domain/reward-status";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { getVocabulary } from "@/shared/domain/vocabulary";

import { AddItemFooter } from "../common/add-item-footer";
import { EditorGate } from "../common/editor-gate";

export function RewardListScreen({ route }: RootScreenProps<"RewardList">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Rewards">
      {(hunt) => <RewardList hunt={hunt} />}
    </EditorGate>
  );
}

function RewardList({ hunt }: { hunt: Hunt }): ReactElement {
  const navigation = useNavigation();
  const backButton = useBackButton();
  const huntId = hunt.id;
  const rewardsQuery = useRewards(huntId);
  const isFull = hunt.rewardCount >= API_LIMITS.rewardsPerHunt;

  function openEditor(rewardId?: string): void {
    navigation.navigate("RewardEditor", { huntId, rewardId });
  }

  return (
    <Screen
      title="Rewards"
      subtitle={hunt.rewardCount > 0 && formatCount(hunt.rewardCount, "reward")}
      left={backButton}
      layout="fill"
      footer={
        <AddItemFooter
          hunt={hunt}
          label="Add reward"
          limitMessage={
            isFull ? getErrorCodeMessage("reward_limit_reached", getVocabulary(hunt)) : undefined
          }
          onPress={() => openEditor()}
        />
      }
    >
      <QueryContent query={rewardsQuery} skeleton={<SkeletonList className="px-gutter" />}>
        {(rewards) => (
          <PagedList
            data={rewards}
            keyExtractor={({ id }) => id}
            onRefresh={rewardsQuery.refetch}
            renderItem={({ item: reward }) => (
              <ListGroup className="py-1">
                <ListRow
                  label={reward.name}
                  description={formatRewardCondition(reward)}
                  left={<RewardImage reward={reward} size={56} />}
                  onPress={hunt.status === "archived" ? undefined : () => openEditor(reward.id)}
                />
              </ListGroup>
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="gift"
                title="No rewards yet"
                message="Offer a prize for reaching a score, or for finishing at the top."
                className="px-0 pt-[35%]"
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
