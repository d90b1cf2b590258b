import Hourglass from "lucide-react-native/icons/hourglass";
import PackageCheck from "lucide-react-native/icons/package-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { RewardImage } from "@/components/widgets/reward/reward-image";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import type { Prize } from "@/shared/api/prizes.queries";
import type { Hunt } from "@/shared/api/types";
import { formatDateTime } from "@/shared/domain/format-time";
import { getGrantStatus } from "@/shared/domain/reward-status";

export function PrizeHolder({ prize }: { prize: Prize }): ReactElement {
  const { participantId: id, displayName, avatarKey, teamName, joinedAt } = prize;
  return (
    <View className="flex-row items-center gap-3">
      <UserAvatar user={{ id, displayName, avatarKey }} size={44} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="detail" tone="secondary">
          {teamName ? `${teamName} · joined` : "Joined"} {formatDateTime(joinedAt)}
        </Text>
      </View>
    </View>
  );
}

interface PrizeCardProps {
  prize: Prize;
  winnersStatus: Hunt["winnersStatus"];
  onPress: () => void;
}

export function PrizeCard({ prize, winnersStatus, onPress }: PrizeCardProps): ReactElement {
  const { reward, collectedAt } = prize;
  return (
    <Card onPress={onPress} className="gap-2.5 p-3">
      <PrizeHolder prize={prize} />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5 rounded-tile bg-surfaceRaised px-2 py-1.5">
        <View className="shrink grow flex-row items-center gap-3">
          <RewardImage reward={reward} size={32} />
          <Text variant="label" numberOfLines={2} className="shrink">
            {reward.name}
          </Text>
        </View>
        {getGrantStatus(reward, prize, winnersStatus) === "provisional" && (
          <StatusPill variant="tinted" tone="warning" icon={Hourglass} label="Provisional" />
        )}
        {collectedAt && (
          <StatusPill
            variant="tinted"
            tone="success"
            icon={PackageCheck}
            label={formatDateTime(collectedAt)}
          />
        )}
      </View>
    </Card>
  );
}
