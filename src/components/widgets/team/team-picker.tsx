import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { getErrorMessage } from "@/shared/api/error-messages";
import { createOptionalTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { getPagingProps } from "@/shared/api/paging";
import { type TeamSource, useTeamSearch } from "@/shared/api/teams.queries";
import type { Hunt } from "@/shared/api/types";
import {
  collapseWhitespace,
  formatTeamSize,
  isClosedToNewcomers,
  isSameTeamName,
  isTeamFull,
  type Team,
  type TeamRules,
} from "@/shared/domain/team";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";

import { TeamOption } from "./team-option";

const searchSchema = createOptionalTextSchema(REQUEST_LIMITS.switchTeam.teamName);

interface TeamPickerProps {
  title: string;
  source: TeamSource;
  /** Undefined while unknown. The server enforces its team rules either way. */
  hunt: (TeamRules & Pick<Hunt, "format">) | undefined;
  currentTeamId?: string;
  /** Joins the named team, which the server creates if it is new. A rejection is shown. */
  onSubmit: (teamName: string) => Promise<void>;
}

/** A whole screen, whose one field both searches the teams and names a new one. */
export function TeamPicker({
  title,
  source,
  hunt,
  currentTeamId,
  onSubmit,
}: TeamPickerProps): ReactElement {
  const [text, setText] = useState("");
  const [pressedTeam, setPressedTeam] = useState<Team | null>(null);
  const [submitError, setSubmitError] = useState<string | null>(null);

  const validation = searchSchema.safeParse(collapseWhitespace(text));
  const typedName = validation.data ?? "";
  const query = useTeamSearch(source, typedName);
  const namedTeam = query.data?.find(({ name }) => isSameTeamName(name, typedName));
  const selectedTeam = pressedTeam ?? namedTeam;
  const teamName = selectedTeam?.name ?? typedName;
  const maxTeamSize = hunt?.maxTeamSize ?? null;
  const canCreateTeam = !hunt?.requiresPreparedTeam;
  const isNewName = canCreateTeam && typedName !== "" && !namedTeam;

  function getUnavailableReason(team: Team): string | undefined {
    if (team.id === currentTeamId) return "Your team";
    if (isTeamFull(team, maxTeamSize)) return "Full";
    return isClosedToNewcomers(team) ? "Closed to newcomers" : undefined;
  }

  function getDisabledReason(): string | undefined {
    if (selectedTeam) return getUnavailableReason(selectedTeam);
    if (!canCreateTeam) return "Pick one of the organizer’s teams";
    if (!validation.success) return validation.error.issues[0]?.message;
    return typedName === "" ? "Pick a team, or type a name to create one" : undefined;
  }

  function changeText(newText: string): void {
    setText(newText);
    setPressedTeam(null);
    setSubmitError(null);
  }

  async function submitTeam(): Promise<void> {
    setSubmitError(null);
    try {
      await onSubmit(teamName);
    } catch (error) {
      setSubmitError(getErrorMessage(error, hunt && getVocabulary(hunt)));
      // The team may have closed or filled up since it was listed.
      void query.refetch();
    }
  }

  function renderTeam({ item: team }: { item: Team }): ReactElement {
    const unavailableReason = getUnavailableReason(team);
    const details = [formatTeamSize(team, maxTeamSize), unavailableReason];
    return (
      <TeamOption
        name={team.name}
        detail={details.filter(Boolean).join(" · ")}
        avatar={<Avatar seed={team.id} name={team.name} />}
        isSelected={team.id === selectedTeam?.id && !unavailableReason}
        isDisabled={unavailableReason !== undefined}
        onPress={() => setPressedTeam(team)}
      />
    );
  }

  const disabledReason = getDisabledReason();
  return (
    <Screen
      title={title}
      left={useBackButton()}
      layout="fill"
      footer={
        <>
          {submitError && <Notice tone="danger" message={submitError} />}
          <Button
            label={isNewName && !selectedTeam ? "Create team" : "Join team"}
            isDisabled={disabledReason !== undefined}
            disabledReason={disabledReason}
            onPress={submitTeam}
          />
        </>
      }
    >
      <View className="gap-2 px-gutter pb-2">
        <SearchField
          label={canCreateTeam ? "Find or name a team" : "Find a team"}
          value={text}
          onChangeText={changeText}
        />
        {isNewName && (
          <TeamOption
            name={typedName}
            detail="Create a new team"
            avatar={<IconTile icon={Plus} size={44} />}
            isSelected={!selectedTeam}
            onPress={() => setPressedTeam(null)}
          />
        )}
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
            ListEmptyComponent={
              isNewName ? undefined : (
                <EmptyState
                  illustration="people"
                  title={typedName === "" ? "No teams yet" : "No team found"}
                  message={
                    canCreateTeam
                      ? "Type a name above to start the first one."
                      : "The organizer sets up the teams. Ask them which one is yours."
                  }
                />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
