import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice, type NoticeContent } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { RewardWithGrant } from "@/shared/api/rewards.queries";
import type { Hunt } from "@/shared/api/types";
import { formatDateTime } from "@/shared/domain/format-time";
import {
  formatRewardCondition,
  getGrantStatus,
  type RewardProgress,
} from "@/shared/domain/reward-status";
import { getVocabulary } from "@/shared/domain/vocabulary";

import { ClaimCard } from "./claim-card";
import { RewardProgressBar } from "./reward-cards";
import { RewardImage } from "./reward-image";

function getNotice(reward: RewardWithGrant, hunt: Hunt): NoticeContent {
  const words = getVocabulary(hunt);
  const { grant } = reward;
  const condition = formatRewardCondition(reward);
  if (!grant) {
    const recipient = hunt.teamMode ? "every member of a team" : `every ${words.player}`;
    const rule =
      reward.topRank === null ? "with this score" : `in this position when the ${words.hunt} ends`;
    return { title: condition, message: `Goes to ${recipient} ${rule}.` };
  }
  if (getGrantStatus(reward, grant, hunt.winnersStatus) === "provisional") {
    return {
      tone: "warning",
      title: `Provisional · ${condition}`,
      message: "Late uploads can still change the ranks. Winners are final 24 hours after the end.",
    };
  }
  return {
    tone: "success",
    title: `${grant.collectedAt ? "Collected" : "Earned"} · ${condition}`,
    message: formatDateTime(grant.collectedAt ?? grant.grantedAt),
  };
}

interface RewardSheetProps {
  reward: RewardWithGrant;
  hunt: Hunt;
  progress?: RewardProgress;
  onClose: () => void;
}

export function RewardSheet({ reward, hunt, progress, onClose }: RewardSheetProps): ReactElement {
  return (
    <Sheet isOpen title={reward.name} message={reward.description} onClose={onClose}>
      {reward.grant?.collectedAt === null ? (
        <ClaimCard claimCode={reward.grant.claimCode} />
      ) : (
        <View className="items-center">
          <RewardImage reward={reward} size={150} />
        </View>
      )}
      {progress && !reward.grant && (
        <View className="gap-2.5">
          <Text variant="label" className="text-center">
            {progress.label}
          </Text>
          <RewardProgressBar reward={reward} progress={progress} />
        </View>
      )}
      <Notice {...getNotice(reward, hunt)} />
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
