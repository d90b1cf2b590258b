import ChevronDown from "lucide-react-native/icons/chevron-down";
import Megaphone from "lucide-react-native/icons/megaphone";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { PickerOverlay } from "@/components/screens/organizer/review/pickers";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon";
import { PagedList } from "@/components/ui/paged-list";
import { PressableField } from "@/components/ui/pressable-field";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { TeamOption } from "@/components/widgets/team/team-option";
import { getPagingProps } from "@/shared/api/paging";
import { useTeamSearch } from "@/shared/api/teams.queries";
import { formatCount } from "@/shared/domain/format-number";
import { toNameSearch } from "@/shared/domain/search-text";
import type { Team } from "@/shared/domain/team";

interface AudienceProps {
  huntId: string;
  /** Null stands for everyone. */
  team: Team | null;
  onChange: (team: Team | null) => void;
}

export function AudienceField({ huntId, team, onChange }: AudienceProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PressableField
        label="Send to"
        value={team?.name ?? "Everyone"}
        icon={ChevronDown}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerOverlay title="Send to" onClose={() => setIsPicking(false)}>
          <AudienceOptions
            huntId={huntId}
            team={team}
            onChange={(pickedTeam) => {
              setIsPicking(false);
              onChange(pickedTeam);
            }}
          />
        </PickerOverlay>
      )}
    </>
  );
}

function AudienceOptions({ huntId, team, onChange }: AudienceProps): ReactElement {
  const [text, setText] = useState("");
  const search = toNameSearch(text);
  const query = useTeamSearch({ huntId }, search);
  return (
    <>
      <View className="gap-2 px-gutter pb-2">
        <SearchField label="Find a team" value={text} onChangeText={setText} />
        <TeamOption
          name="Everyone"
          detail="All teams"
          avatar={<IconTile icon={Megaphone} size={44} />}
          isSelected={team === null}
          onPress={() => onChange(null)}
        />
      </View>
      <QueryContent query={query} skeleton={<SkeletonList className="px-gutter" />}>
        {(teams) => (
          <PagedList
            {...getPagingProps(query)}
            data={teams}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <TeamOption
                name={item.name}
                detail={formatCount(item.memberCount, "member")}
                avatar={<Avatar seed={item.id} name={item.name} />}
                isSelected={item.id === team?.id}
                onPress={() => onChange(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="magnifier"
                title={search ? "No team has this name" : "No teams yet"}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
