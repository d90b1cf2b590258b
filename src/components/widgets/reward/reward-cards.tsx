import { LinearGradient } from "expo-linear-gradient";
import Hourglass from "lucide-react-native/icons/hourglass";
import PackageCheck from "lucide-react-native/icons/package-check";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { GradientFill } from "@/components/ui/gradient-fill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useIsNarrowWindow } from "@/components/ui/use-is-narrow-window";
import type { Reward } from "@/shared/api/rewards.queries";
import {
  formatRewardCondition,
  type GrantStatus,
  type RewardProgress,
} from "@/shared/domain/reward-status";
import { selectGradient } from "@/shared/theme/seed";
import { applyOpacity, colors, gradients } from "@/shared/theme/tokens";

import { RewardImage } from "./reward-image";

const GRANT_DESCRIPTIONS: Record<GrantStatus, string> = {
  earned: "Earned. Show to collect",
  provisional: "Provisional. Show to collect",
  collected: "Collected",
};

interface RewardCardProps {
  reward: Reward;
  onPress: () => void;
}

export function EarnedRewardCard({
  reward,
  status,
  onPress,
}: RewardCardProps & { status: GrantStatus }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessibilityLabel={`${reward.name}, ${GRANT_DESCRIPTIONS[status]}`}
      onPress={onPress}
      className="flex-row items-center gap-4 overflow-hidden rounded-card bg-accentFill px-5"
    >
      <GradientFill gradient={[gradients.violet[0], colors.accentFill]} />
      <RewardImage reward={reward} size={isNarrow || isLargeText ? 56 : 84} />
      <View className="flex-1 items-start gap-1">
        <Text variant="subheading" numberOfLines={2} className="max-w-full">
          {reward.name}
        </Text>
        <Text variant="detail" numberOfLines={2} className="max-w-full pb-1">
          {reward.description || formatRewardCondition(reward)}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {status === "collected" ? (
            <Chip label="Collected" icon={PackageCheck} isFrosted />
          ) : (
            <Chip label="Show to collect" icon={Ticket} isSelected />
          )}
          {status === "provisional" && <Chip label="Provisional" icon={Hourglass} isFrosted />}
        </View>
      </View>
    </Card>
  );
}

interface RewardProgressBarProps {
  reward: Reward;
  progress: RewardProgress;
}

export function RewardProgressBar({
  reward,
  progress,
}: RewardProgressBarProps): ReactElement | null {
  if (progress.fraction === null) return null;
  return (
    <ProgressBar
      label={`Progress toward ${reward.name}`}
      progress={progress.fraction}
      color={reward.topRank === null ? colors.accent : colors.warning}
    />
  );
}

/** Without `progress`, for an organizer who is not playing, it shows the reward's condition. */
export function LockedRewardCard({
  reward,
  progress,
  onPress,
}: RewardCardProps & { progress?: RewardProgress }): ReactElement {
  const [tint] = selectGradient(reward.id);
  const detail = progress?.label ?? formatRewardCondition(reward);
  return (
    <Pressable
      role="button"
      aria-label={`${reward.name}, ${detail}`}
      onPress={onPress}
      className="grow gap-3 px-4 pb-4 active:opacity-80"
    >
      <View className="absolute inset-x-0 bottom-0 top-9 overflow-hidden rounded-card bg-surface">
        <LinearGradient
          colors={[applyOpacity(tint, 0.6), applyOpacity(tint, 0)]}
          locations={[0, 0.55]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="items-center">
        <RewardImage reward={reward} size={96} />
      </View>
      <View className="grow gap-0.5">
        <Text variant="label" numberOfLines={3} className="text-center">
          {reward.name}
        </Text>
        <Text variant="detail" tone="secondary" className="text-center">
          {detail}
        </Text>
      </View>
      {progress && <RewardProgressBar reward={reward} progress={progress} />}
    </Pressable>
  );
}
