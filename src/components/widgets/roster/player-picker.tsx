import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { TeamOption } from "@/components/widgets/team/team-option";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { getPagingProps } from "@/shared/api/paging";
import { type RosterPlayer, useRosterPlayers } from "@/shared/api/roster.queries";
import { formatCount } from "@/shared/domain/format-number";
import { toNameSearch } from "@/shared/domain/search-text";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

interface PlayerPickerProps {
  huntId: string;
  selectedPlayerId?: string;
  onSelect: (player: RosterPlayer) => void;
}

/** A search field above the hunt's current players. It fills a `Screen` whose layout is `fill`. */
export function PlayerPicker({
  huntId,
  selectedPlayerId,
  onSelect,
}: PlayerPickerProps): ReactElement {
  const words = useVocabulary();
  const [text, setText] = useState("");
  const search = toNameSearch(text);
  const query = useRosterPlayers(huntId, { search, status: "active" });
  return (
    <>
      <View className="px-gutter pb-2">
        <SearchField label={`Find a ${words.player} or team`} value={text} onChangeText={setText} />
      </View>
      <QueryContent
        query={query}
        skeleton={<SkeletonList className="shrink overflow-hidden px-gutter" />}
      >
        {(players) => (
          <PagedList
            {...getPagingProps(query)}
            data={players}
            extraData={selectedPlayerId}
            keyExtractor={({ id }) => id}
            renderItem={({ item: player }) => (
              <TeamOption
                name={player.displayName}
                detail={player.teamName ?? formatCount(player.points, "point")}
                avatar={<UserAvatar user={player} />}
                isSelected={player.id === selectedPlayerId}
                onPress={() => onSelect(player)}
              />
            )}
            ListEmptyComponent={<NoPlayers search={search} />}
          />
        )}
      </QueryContent>
    </>
  );
}

export function NoPlayers({ search }: { search: string }): ReactElement {
  const words = useVocabulary();
  return search === "" ? (
    <EmptyState
      illustration="people"
      title={`No ${words.players} yet`}
      message="Everyone who joins with your code appears here."
    />
  ) : (
    <EmptyState illustration="magnifier" title="Nobody found" message="Try another name." />
  );
}
