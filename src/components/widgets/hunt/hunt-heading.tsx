import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Hunt, Schemas } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatCount } from "@/shared/domain/format-number";
import { formatHuntSchedule } from "@/shared/domain/hunt-phase";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useNow } from "@/shared/hooks/use-now";

import { HuntLogo } from "./hunt-logo";

/** About two lines. A longer description starts collapsed. */
const SHORT_DESCRIPTION_LENGTH = 100;
const LONG_TITLE_LENGTH = 40;

interface HuntHeadingProps {
  hunt: Hunt;
  team?: Schemas["Team"] | null;
}

/** The logo and title over the hunt's cover, with the user's team or else the schedule. */
export function HuntHeading({ hunt, team }: HuntHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 pb-2 pt-7">
      <HuntLogo hunt={hunt} size={60} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={hunt.title.length > LONG_TITLE_LENGTH ? "label" : "heading"}>
          {hunt.title}
        </Text>
        {team ? <TeamLink hunt={hunt} team={team} /> : <TimeWindow hunt={hunt} />}
      </View>
    </View>
  );
}

function TimeWindow({ hunt }: { hunt: Hunt }): ReactElement {
  return <Text variant="detail">{formatHuntSchedule(hunt, useNow(MINUTE_MS))}</Text>;
}

function TeamLink({ hunt, team }: { hunt: Hunt; team: Schemas["Team"] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Team", { huntId: hunt.id })}
      className="-my-3 min-h-11 max-w-full flex-row items-center gap-1 self-start py-3 active:opacity-60"
    >
      <Text variant="detail" className="shrink">
        Team {team.name} · {formatCount(team.memberCount, getVocabulary(hunt).player)}
      </Text>
      <Icon icon={ChevronRight} size={16} />
    </Pressable>
  );
}

export function HuntDescription({ description }: { description: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (description.length <= SHORT_DESCRIPTION_LENGTH) {
    return (
      <Text variant="detail" tone="secondary" className="px-1">
        {description}
      </Text>
    );
  }
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="gap-0.5 px-1 active:opacity-60"
    >
      <Text variant="detail" tone="secondary" numberOfLines={isExpanded ? undefined : 2}>
        {description}
      </Text>
      <Text variant="detailStrong" tone="accent">
        {isExpanded ? "Show less" : "Read more"}
      </Text>
    </Pressable>
  );
}
