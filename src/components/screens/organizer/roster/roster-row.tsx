import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { StatusPill } from "@/components/ui/status-pill";
import type { Tone } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { formatCount, formatNumber } from "@/shared/domain/format-number";

export interface RosterStatus {
  label: string;
  tone: Tone;
}

interface RosterRowProps {
  name: string;
  detail: string;
  points: number;
  avatar: ReactNode;
  status?: RosterStatus;
  /** Without it, the row is read-only. */
  onPress?: () => void;
}

export function RosterRow({
  name,
  detail,
  points,
  avatar,
  status,
  onPress,
}: RosterRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityHint={[status?.label, detail, formatCount(points, "point")]
        .filter(Boolean)
        .join(", ")}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-[68px] flex-row items-center gap-3 rounded-row bg-surface py-3 pl-3 pr-4 active:opacity-70"
    >
      {avatar}
      <View className="flex-1 items-start">
        <Text variant="bodyStrong" numberOfLines={2} className="max-w-full">
          {name}
        </Text>
        <Text variant="detail" tone="secondary" numberOfLines={2} className="max-w-full">
          {detail}
        </Text>
        {status && <StatusPill {...status} className="mt-1.5" />}
      </View>
      <Text variant="label" tone={status || points === 0 ? "secondary" : "primary"} isTabular>
        {formatNumber(points)}
      </Text>
    </Pressable>
  );
}
