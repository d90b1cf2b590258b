import { type ReactElement, useState } from "react";

import { PagedList } from "@/components/ui/paged-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { NoPlayers } from "@/components/widgets/roster/player-picker";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { getPagingProps } from "@/shared/api/paging";
import { type RosterPlayer, useRosterPlayers } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";

import { PlayerActions } from "./player-actions";
import { RosterRow, type RosterStatus } from "./roster-row";

function getStatus({ status, isDisqualified }: RosterPlayer): RosterStatus | undefined {
  if (status === "removed") return { label: "Removed", tone: "danger" };
  if (status === "left") return { label: "Left", tone: "secondary" };
  return isDisqualified ? { label: "Disqualified", tone: "warning" } : undefined;
}

function formatDetail(
  { isOrganizer, teamName, completionCount }: RosterPlayer,
  words: Vocabulary,
): string {
  return [isOrganizer && "Organizer", teamName, formatCount(completionCount, words.task)]
    .filter(Boolean)
    .join(" · ");
}

interface PlayerListProps {
  hunt: Hunt;
  search: string;
  teamId?: string;
}

export function PlayerList({ hunt, search, teamId }: PlayerListProps): ReactElement {
  const words = getVocabulary(hunt);
  const query = useRosterPlayers(hunt.id, { search, teamId });
  const [openPlayer, setOpenPlayer] = useState<RosterPlayer | null>(null);
  return (
    <>
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <QueryContent
        query={query}
        skeleton={<SkeletonList className="shrink overflow-hidden px-gutter" />}
      >
        {(players) => (
          <PagedList
            {...getPagingProps(query)}
            data={players}
            keyExtractor={({ id }) => id}
            renderItem={({ item: player }) => (
              <RosterRow
                name={player.displayName}
                detail={formatDetail(player, words)}
                points={player.points}
                avatar={<UserAvatar user={player} />}
                status={getStatus(player)}
                onPress={hunt.status === "archived" ? undefined : () => setOpenPlayer(player)}
              />
            )}
            ListEmptyComponent={<NoPlayers search={search} />}
          />
        )}
      </QueryContent>
      <PlayerActions hunt={hunt} player={openPlayer} onClose={() => setOpenPlayer(null)} />
    </>
  );
}
