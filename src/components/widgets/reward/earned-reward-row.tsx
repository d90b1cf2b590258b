import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Reward } from "@/shared/api/rewards.queries";
import { useOpenHuntTab } from "@/shared/hooks/use-open-hunt-tab";

import { RewardImage } from "./reward-image";

export function EarnedRewardRow({ reward }: { reward: Reward }): ReactElement {
  const openHuntTab = useOpenHuntTab(reward.huntId);
  return (
    <Card
      accessibilityLabel={`Reward earned: ${reward.name}`}
      onPress={() => openHuntTab("Rewards")}
      className="flex-row items-center gap-3.5 rounded-card"
    >
      <RewardImage reward={reward} size={52} />
      <View className="flex-1">
        <Text variant="detail" tone="success">
          Reward earned
        </Text>
        <Text variant="label" className="text-[15px]">
          {reward.name}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="secondary" size={20} />
    </Card>
  );
}
