import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { HuntCover } from "@/components/widgets/hunt/hunt-cover";
import { HuntLogo } from "@/components/widgets/hunt/hunt-logo";
import { HuntStatusPill } from "@/components/widgets/hunt/hunt-status-pill";
import type { HuntPreview } from "@/shared/api/join.queries";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatCount } from "@/shared/domain/format-number";
import { formatHuntSchedule } from "@/shared/domain/hunt-phase";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useNow } from "@/shared/hooks/use-now";

interface HuntPreviewCardProps {
  hunt: HuntPreview;
  /** Authorizes the branding images for someone who is not yet a member. */
  joinCode: string;
}

export function HuntPreviewCard({ hunt, joinCode }: HuntPreviewCardProps): ReactElement {
  const now = useNow(MINUTE_MS);
  const words = getVocabulary(hunt);
  const players =
    hunt.participantCount === 0
      ? "Be the first to join"
      : formatCount(hunt.participantCount, words.player);
  return (
    <View className="overflow-hidden rounded-card bg-background">
      <View className="h-32 flex-row items-end justify-between gap-3 p-4">
        <HuntCover hunt={hunt} joinCode={joinCode} />
        <HuntLogo hunt={hunt} joinCode={joinCode} size={56} />
        <HuntStatusPill hunt={hunt} className="shrink" />
      </View>
      <View className="gap-2 p-4">
        {hunt.description ? (
          <Text variant="detail" numberOfLines={4} className="pb-1">
            {hunt.description}
          </Text>
        ) : null}
        <DetailRow icon={CalendarClock} text={formatHuntSchedule(hunt, now)} />
        <DetailRow
          icon={ListChecks}
          text={`${formatCount(hunt.taskCount, words.task)} · ${formatCount(hunt.totalPoints, "point")}`}
        />
        <DetailRow icon={Users} text={`${players} · ${hunt.teamMode ? "In teams" : "Solo"}`} />
      </View>
    </View>
  );
}

function DetailRow({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} tone="accent" size={18} />
      <Text variant="detail" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
