import { type ReactElement, useState } from "react";

import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { getPagingProps } from "@/shared/api/paging";
import { type RosterTeam, useRosterTeams } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { formatTeamSize, isClosedToNewcomers } from "@/shared/domain/team";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { RosterRow } from "./roster-row";
import { TeamActions } from "./team-actions";

function formatDetail(team: RosterTeam, maxTeamSize: number | null): string {
  return [
    formatTeamSize(team, maxTeamSize),
    team.isPrepared && "Prepared",
    isClosedToNewcomers(team) && "Closed",
  ]
    .filter(Boolean)
    .join(" · ");
}

export function NoTeams({ search }: { search: string }): ReactElement {
  const words = useVocabulary();
  return search === "" ? (
    <EmptyState
      illustration="people"
      title="No teams yet"
      message={`Add teams for ${words.players} to pick from, or let them create their own.`}
    />
  ) : (
    <EmptyState illustration="magnifier" title="No team found" message="Try another name." />
  );
}

interface TeamListProps {
  hunt: Hunt;
  search: string;
  onShowPlayers: (team: RosterTeam) => void;
}

export function TeamList({ hunt, search, onShowPlayers }: TeamListProps): ReactElement {
  const query = useRosterTeams(hunt.id, search);
  const [openTeam, setOpenTeam] = useState<RosterTeam | null>(null);
  const onPressTeam = hunt.status === "archived" ? onShowPlayers : setOpenTeam;
  return (
    <>
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <QueryContent
        query={query}
        skeleton={<SkeletonList className="shrink overflow-hidden px-gutter" />}
      >
        {(teams) => (
          <PagedList
            {...getPagingProps(query)}
            data={teams}
            keyExtractor={({ id }) => id}
            renderItem={({ item: team }) => (
              <RosterRow
                name={team.name}
                detail={formatDetail(team, hunt.maxTeamSize)}
                points={team.score}
                avatar={<Avatar seed={team.id} name={team.name} />}
                status={
                  team.isDisqualified ? { label: "Disqualified", tone: "warning" } : undefined
                }
                onPress={() => onPressTeam(team)}
              />
            )}
            ListEmptyComponent={<NoTeams search={search} />}
          />
        )}
      </QueryContent>
      <TeamActions
        hunt={hunt}
        team={openTeam}
        onShowPlayers={onShowPlayers}
        onClose={() => setOpenTeam(null)}
      />
    </>
  );
}
