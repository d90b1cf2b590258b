import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings-2";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { StatusPill } from "@/components/ui/status-pill";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import type { RosterTeam } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { toNameSearch } from "@/shared/domain/search-text";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPhase } from "@/shared/hooks/use-now";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { AddTeamButton } from "./add-team-button";
import { PlayerList } from "./player-list";
import { TeamList } from "./team-list";

type Tab = "players" | "teams";

export function PlayersScreen({ route }: RootScreenProps<"Players">): ReactElement {
  const { huntId, tab = "players" } = route.params;
  return (
    <EditorGate huntId={huntId} title="People">
      {(hunt) => <Roster hunt={hunt} initialTab={tab} />}
    </EditorGate>
  );
}

function JoiningStatus({ hunt }: { hunt: Hunt }): ReactElement {
  const phase = useHuntPhase(hunt);
  const players = formatCount(hunt.participantCount, getVocabulary(hunt).player);
  if (phase !== "upcoming" && phase !== "live") {
    return (
      <StatusPill
        variant="plain"
        tone="secondary"
        label={`${players} · ${phase === "draft" ? "Draft" : "Ended"}`}
      />
    );
  }
  return hunt.isJoiningClosed ? (
    <StatusPill variant="plain" tone="warning" label={`${players} · Joining closed`} />
  ) : (
    <StatusPill variant="plain" tone="success" label={`${players} · Open to join`} />
  );
}

function Roster({ hunt, initialTab }: { hunt: Hunt; initialTab: Tab }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const [tab, setTab] = useState(initialTab);
  const [text, setText] = useState("");
  const [shownTeam, setShownTeam] = useState<RosterTeam | null>(null);
  const search = toNameSearch(text);
  const isArchived = hunt.status === "archived";
  const isTeamsTab = hunt.teamMode && tab === "teams";
  const tabs = [
    { value: "players", label: capitalizeText(words.players) },
    { value: "teams", label: "Teams" },
  ] as const;

  function openTab(newTab: Tab, team: RosterTeam | null = null): void {
    setTab(newTab);
    setShownTeam(team);
    setText("");
  }

  return (
    <Screen
      title={capitalizeText(words.players)}
      subtitle={<JoiningStatus hunt={hunt} />}
      left={useBackButton()}
      right={
        !isArchived && (
          <IconButton
            icon={Settings}
            label="Joining rules"
            onPress={() => navigation.navigate("JoiningRules", { huntId: hunt.id })}
          />
        )
      }
      layout="fill"
      footer={isTeamsTab && !isArchived && <AddTeamButton huntId={hunt.id} />}
    >
      <View className="gap-3 px-gutter pb-3">
        {hunt.teamMode && <SegmentedTabs options={tabs} value={tab} onChange={openTab} />}
        {isArchived && <Notice message={getErrorCodeMessage("hunt_archived", words)} />}
        <SearchField
          label={isTeamsTab ? "Find a team" : `Find a ${words.player}`}
          value={text}
          onChangeText={setText}
        />
        {shownTeam && (
          <Button
            label={shownTeam.name}
            accessibilityLabel={`Stop showing only ${shownTeam.name}`}
            icon={X}
            variant="secondary"
            size="small"
            className="max-w-full self-start"
            onPress={() => setShownTeam(null)}
          />
        )}
      </View>
      {isTeamsTab ? (
        <TeamList hunt={hunt} search={search} onShowPlayers={(team) => openTab("players", team)} />
      ) : (
        <PlayerList hunt={hunt} search={search} teamId={shownTeam?.id} />
      )}
    </Screen>
  );
}
