import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { HuntCard } from "@/components/widgets/hunt/hunt-card";
import { InboxButton } from "@/components/widgets/notification/inbox-button";
import { QueryFallback } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useMyHunts } from "@/shared/api/hunts.queries";
import type { PagedQuery } from "@/shared/api/paging";
import type { Hunt, HuntRole } from "@/shared/api/types";
import { useMenuButton } from "@/shared/hooks/use-header-buttons";

type Row = { key: string } & (
  | { type: "header"; title: string }
  | { type: "hunt"; hunt: Hunt; role: HuntRole }
  | { type: "showMore"; title: string; query: PagedQuery<Hunt> }
);

/** A section pages on request, so that a long first section does not bury the second. */
function getSectionRows(title: string, role: HuntRole, query: PagedQuery<Hunt>): Row[] {
  if (query.data?.length === 0) return [];
  const rows: Row[] = [
    { type: "header", key: role, title },
    ...(query.data ?? []).map((hunt): Row => ({
      type: "hunt",
      key: `${role}:${hunt.id}`,
      hunt,
      role,
    })),
  ];
  if (query.hasNextPage || !query.data)
    rows.push({ type: "showMore", key: `${role}:more`, title, query });
  return rows;
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  switch (row.type) {
    case "header":
      return <SectionHeader title={row.title} className="pt-2" />;
    case "hunt":
      return <HuntCard hunt={row.hunt} huntRole={row.role} />;
    case "showMore":
      return (
        <Button
          label={row.query.isError ? "That didn’t load. Try again" : "Show more"}
          accessibilityLabel={`Show more under ${row.title}`}
          variant="link"
          size="small"
          onPress={() => row.query.fetchNextPage()}
        />
      );
  }
}

export function MyHuntsScreen(): ReactElement {
  const navigation = useNavigation();
  const menuButton = useMenuButton();
  return (
    <Screen
      title="My Hunts"
      left={menuButton}
      right={<InboxButton />}
      layout="fill"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Join Hunt"
            className="grow"
            onPress={() => navigation.navigate("JoinHunt")}
          />
          <Button
            label="Create Hunt"
            variant="secondary"
            className="grow"
            onPress={() => navigation.navigate("CreateHunt")}
          />
        </View>
      }
    >
      <HuntSections />
    </Screen>
  );
}

function HuntSections(): ReactElement {
  const playingQuery = useMyHunts("playing");
  const organizingQuery = useMyHunts("organizing");
  const refetchLists = (): Promise<unknown> =>
    Promise.all([playingQuery.refetch(), organizingQuery.refetch()]);

  const isLoading = playingQuery.isPending || organizingQuery.isPending;
  if (isLoading || (!playingQuery.data && !organizingQuery.data)) {
    const error = isLoading ? null : playingQuery.error;
    return (
      <QueryFallback
        query={{ data: undefined, error, refetch: refetchLists }}
        skeleton={
          <SkeletonList
            rowCount={3}
            rowClassName="h-[150px] rounded-card"
            className="shrink gap-3 overflow-hidden px-gutter pt-2"
          />
        }
      />
    );
  }

  return (
    <>
      <QueryOfflineBanner query={playingQuery} className="mx-gutter mb-2" />
      <PagedList
        data={[
          ...getSectionRows("Playing", "playing", playingQuery),
          ...getSectionRows("Organizing", "organizing", organizingQuery),
        ]}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        gap={12}
        onRefresh={refetchLists}
        ListEmptyComponent={
          <EmptyState
            illustration="compass"
            title="No hunts yet"
            message="Create a hunt or join one with a code."
            className="px-0 pt-[35%]"
          />
        }
      />
    </>
  );
}
