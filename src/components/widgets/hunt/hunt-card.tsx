import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Hunt, HuntRole } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatHuntSchedule, formatHuntStatus } from "@/shared/domain/hunt-phase";
import { useHuntPhase, useNow } from "@/shared/hooks/use-now";
import { useOpenHunt } from "@/shared/hooks/use-open-hunt";
import { mergeClasses } from "@/shared/theme/merge-classes";

import { HuntCover } from "./hunt-cover";
import { HuntLogo } from "./hunt-logo";
import { HuntStatusPill } from "./hunt-status-pill";

interface HuntCardProps {
  hunt: Hunt;
  huntRole: HuntRole;
}

export const HuntCard = memo(function HuntCard({ hunt, huntRole }: HuntCardProps): ReactElement {
  const openHunt = useOpenHunt();
  const phase = useHuntPhase(hunt);
  const now = useNow(MINUTE_MS);
  const timeWindow = formatHuntSchedule(hunt, now);
  return (
    <Pressable
      role="button"
      aria-label={hunt.title}
      accessibilityHint={`${formatHuntStatus(hunt, phase, now)}. ${timeWindow}`}
      onPress={() => openHunt(hunt, huntRole)}
      className={mergeClasses(
        "justify-between gap-6 overflow-hidden rounded-card p-2 active:opacity-80",
        phase === "live" ? "min-h-[190px]" : "min-h-[150px]",
      )}
    >
      <HuntCover hunt={hunt} />
      <HuntStatusPill hunt={hunt} className="m-1.5 self-start" />
      <View className="flex-row items-center gap-3 rounded-[24px] bg-background/85 p-2.5">
        <HuntLogo hunt={hunt} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2} className="text-[15px]">
            {hunt.title}
          </Text>
          <Text variant="detail" tone="secondary">
            {timeWindow}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="secondary" size={20} />
      </View>
    </Pressable>
  );
});
