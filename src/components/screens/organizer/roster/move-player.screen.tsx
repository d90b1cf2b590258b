import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { EditorNotice } from "@/components/screens/editor/common/editor-notice";
import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast.provider";
import { QueryContent } from "@/components/widgets/query/query-content";
import { TeamOption } from "@/components/widgets/team/team-option";
import { getPagingProps } from "@/shared/api/paging";
import { type RosterTeam, useMovePlayer, useRosterTeams } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { toNameSearch } from "@/shared/domain/search-text";
import { formatTeamSize, isTeamFull } from "@/shared/domain/team";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { NoTeams } from "./team-list";

type MovePlayerProps = RootScreenProps<"MovePlayer">["route"]["params"] & { hunt: Hunt };

export function MovePlayerScreen({ route }: RootScreenProps<"MovePlayer">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Move">
      {(hunt) => <MovePlayer hunt={hunt} {...route.params} />}
    </EditorGate>
  );
}

function MovePlayer({
  hunt,
  participantId,
  displayName,
  currentTeamId,
}: MovePlayerProps): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { errorMessage, runAction } = useEditorAction();
  const moveMutation = useMovePlayer(hunt.id);
  const [text, setText] = useState("");
  const [selectedTeam, setSelectedTeam] = useState<RosterTeam | null>(null);
  const search = toNameSearch(text);
  const query = useRosterTeams(hunt.id, search);

  async function movePlayer({ id: teamId, name }: RosterTeam): Promise<void> {
    const isConfirmed = await confirm({
      title: `Move to ${name}?`,
      message: `${displayName} takes their completed ${words.tasks} and points along. A ${words.task} counts once per team. Both teams’ scores and uncollected rewards change to match.`,
      confirmLabel: "Move",
    });
    if (!isConfirmed) return;
    await moveMutation.mutateAsync({ participantId, teamId });
    showToast({ tone: "success", message: `${displayName} moved to ${name}` });
    navigation.goBack();
  }

  function getUnavailableReason(team: RosterTeam): string | undefined {
    if (team.id === currentTeamId) return "Their team";
    return isTeamFull(team, hunt.maxTeamSize) ? "Full" : undefined;
  }

  function renderTeam({ item: team }: { item: RosterTeam }): ReactElement {
    const unavailableReason = getUnavailableReason(team);
    const details = [
      formatTeamSize(team, hunt.maxTeamSize),
      team.isDisqualified && "Disqualified",
      unavailableReason,
    ];
    return (
      <TeamOption
        name={team.name}
        detail={details.filter(Boolean).join(" · ")}
        avatar={<Avatar seed={team.id} name={team.name} />}
        isSelected={team.id === selectedTeam?.id}
        isDisabled={unavailableReason !== undefined}
        onPress={() => setSelectedTeam(team)}
      />
    );
  }

  return (
    <Screen
      title={`Move ${words.player}`}
      left={useBackButton()}
      layout="fill"
      footer={
        <>
          <EditorNotice errorMessage={errorMessage} />
          <Button
            label="Move to this team"
            isDisabled={!selectedTeam}
            disabledReason="Pick a team"
            onPress={() => selectedTeam && runAction(() => movePlayer(selectedTeam))}
          />
        </>
      }
    >
      <View className="gap-3 px-gutter pb-3">
        <Text tone="secondary" className="text-center">
          Pick a new team for {displayName}
        </Text>
        <SearchField label="Find a team" value={text} onChangeText={setText} />
      </View>
      <QueryContent
        query={query}
        skeleton={<SkeletonList className="shrink overflow-hidden px-gutter" />}
      >
        {(teams) => (
          <PagedList
            {...getPagingProps(query)}
            data={teams}
            renderItem={renderTeam}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<NoTeams search={search} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
