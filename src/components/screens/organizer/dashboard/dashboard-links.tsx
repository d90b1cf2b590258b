import { useNavigation } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Download from "lucide-react-native/icons/download";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Monitor from "lucide-react-native/icons/monitor";
import Play from "lucide-react-native/icons/play";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserCog from "lucide-react-native/icons/user-cog";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";

import { WinnersRow } from "@/components/screens/organizer/winners/winners-row";
import { ListGroup, ListRow } from "@/components/ui/list";
import { SectionHeader } from "@/components/ui/section-header";
import type { Hunt } from "@/shared/api/types";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { useOpenHuntTab } from "@/shared/hooks/use-open-hunt-tab";

/** One row for each of the organizer's other screens, grouped with the most used first. */
export function DashboardLinks({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const openTab = useOpenHuntTab(hunt.id);
  const phase = useHuntPhase(hunt);
  const huntId = hunt.id;

  function playHunt(): void {
    if (hunt.isParticipant) openTab("Tasks");
    else navigation.navigate("JoinHunt", { code: hunt.joinCode ?? undefined });
  }

  const playersLabel = capitalizeText(words.players);
  const playLabel = hunt.format === "tour" ? "Take this tour" : "Play this hunt";
  return (
    <>
      <ListGroup>
        <ListRow
          label="Review"
          icon={BadgeCheck}
          onPress={() => navigation.navigate("Review", { huntId })}
        />
        <ListRow
          label="Wrong answers"
          icon={Lightbulb}
          onPress={() => navigation.navigate("WrongAnswers", { huntId })}
        />
        <ListRow
          label={hunt.teamMode ? `${playersLabel} and teams` : playersLabel}
          icon={Users}
          value={hunt.isJoiningClosed ? "Joining closed" : undefined}
          onPress={() => navigation.navigate("Players", { huntId })}
        />
        {hunt.rewardCount > 0 && <WinnersRow huntId={huntId} />}
      </ListGroup>
      <SectionHeader title="Share" className="pt-3" />
      <ListGroup>
        <ListRow
          label="Big screen"
          icon={Monitor}
          onPress={() => navigation.navigate("BigScreen", { huntId })}
        />
        <ListRow
          label="Export"
          icon={Download}
          onPress={() => navigation.navigate("Export", { huntId })}
        />
      </ListGroup>
      <SectionHeader title="Behind the scenes" className="pt-3" />
      <ListGroup>
        <ListRow
          label="Organizers"
          icon={UserCog}
          onPress={() => navigation.navigate("Organizers", { huntId })}
        />
        <ListRow
          label="Audit log"
          icon={ScrollText}
          onPress={() => navigation.navigate("AuditLog", { huntId })}
        />
        {(phase === "upcoming" || phase === "live") && (
          <ListRow label={playLabel} icon={Play} onPress={playHunt} />
        )}
      </ListGroup>
    </>
  );
}
