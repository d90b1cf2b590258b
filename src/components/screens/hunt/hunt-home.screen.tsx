import { useNavigation } from "@react-navigation/native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import MapIcon from "lucide-react-native/icons/map";
import { type ComponentProps, type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useIsNarrowWindow } from "@/components/ui/use-is-narrow-window";
import { AnnouncementsButton } from "@/components/widgets/announcement/announcements-button";
import { Countdown } from "@/components/widgets/hunt/countdown";
import { HuntCover } from "@/components/widgets/hunt/hunt-cover";
import { HuntDescription, HuntHeading } from "@/components/widgets/hunt/hunt-heading";
import { HuntOverview } from "@/components/widgets/hunt/hunt-overview";
import { NotificationPermissionCard } from "@/components/widgets/notification/notification-permission-card";
import { QueryFallback } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { LeaveHuntButton } from "@/components/widgets/roster/leave-hunt-button";
import { TaskRow } from "@/components/widgets/task/task-row";
import { RouteCard } from "@/components/widgets/tour/route-card";
import { refetchQueries } from "@/shared/api/cache-updates";
import { huntKeys } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { listMappedTasks } from "@/shared/domain/hunt-map";
import {
  filterTasks,
  type ProgressSummary,
  summarizeProgress,
  type TaskFilter,
} from "@/shared/domain/task-state";
import { numberTasks } from "@/shared/domain/tour";
import { getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";
import { useMenuButton } from "@/shared/hooks/use-header-buttons";
import { useHuntPlay } from "@/shared/hooks/use-hunt-play";
import { useHuntPrefetch } from "@/shared/hooks/use-hunt-prefetch";
import { useNow } from "@/shared/hooks/use-now";
import { useIsPreview } from "@/shared/hooks/use-play-actions";
import { useCurrentHunt } from "@/shared/providers/current-hunt.provider";
import { useUserServices } from "@/shared/providers/user-services.provider";

const COVER_HEIGHT = 250;

const skeleton = (
  <View className="gap-6">
    <Skeleton className="h-[84px] rounded-card" />
    <SkeletonList />
  </View>
);

export function HuntHomeScreen(): ReactElement {
  const hunt = useCurrentHunt();
  const menuButton = useMenuButton();
  const isPreview = useIsPreview();
  useHuntPrefetch(hunt);
  return (
    <Screen
      layout="fill"
      isFrosted
      background={<HeaderCover hunt={hunt} />}
      left={isPreview ? undefined : menuButton}
      title={<Countdown hunt={hunt} />}
      right={!isPreview && <AnnouncementsButton huntId={hunt.id} />}
    >
      <TaskList hunt={hunt} />
    </Screen>
  );
}

function HeaderCover({ hunt }: { hunt: Hunt }): ReactElement {
  const height = useSafeAreaInsets().top + COVER_HEIGHT;
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0" style={{ height }}>
      <HuntCover hunt={hunt} hasFade />
      {/* Keeps the title readable over a light image. */}
      {hunt.backgroundKey ? <View className="flex-1 bg-background/40" /> : null}
    </View>
  );
}

function TaskList({ hunt }: { hunt: Hunt }): ReactElement {
  const { queryClient } = useUserServices();
  const playQuery = useHuntPlay(hunt);
  const isPreview = useIsPreview();
  const now = useNow(MINUTE_MS);
  const [filter, setFilter] = useState<TaskFilter>("all");

  const isPaused = hunt.status === "draft" && !hunt.isOrganizer;
  const play = isPaused ? undefined : playQuery.data;
  const items = useMemo(() => numberTasks(play?.items ?? []), [play]);
  const summary = summarizeProgress(items);
  const mappedTasks = listMappedTasks(hunt, items);
  const hasMap = mappedTasks.length > 0;
  const isTour = hunt.format === "tour";
  const words = getVocabulary(hunt);

  function renderEmptyList(): ReactElement {
    if (isPaused) {
      return (
        <EmptyState
          illustration="hourglass"
          title="Back on the drawing board"
          message={`The organizer is still working on this ${words.hunt}. You’re in as soon as it launches.`}
        />
      );
    }
    if (!play) return <QueryFallback query={playQuery} skeleton={skeleton} />;
    return <EmptyState {...getEmptyStates(words)[filter]} />;
  }

  return (
    <PagedList
      hasTabBar
      data={filterTasks(items, filter)}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item }) => (
        <TaskRow item={item} stopNumber={isTour ? item.number : undefined} />
      )}
      onRefresh={() => refetchQueries(queryClient, huntKeys.scope(hunt.id))}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={isPreview ? undefined : <LeaveHuntButton hunt={hunt} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <HuntHeading hunt={hunt} team={play?.progress?.team} />
          {play && <HuntOverview hunt={hunt} play={play} summary={summary} />}
          {hunt.isOrganizer && <DashboardLink hunt={hunt} />}
          {play && <QueryOfflineBanner query={playQuery} />}
          {isTour && hasMap && <RouteCard hunt={hunt} mappedStops={mappedTasks} />}
          {!isTour && !isPreview && play?.progress && Date.parse(hunt.endsAt) > now && (
            <NotificationPermissionCard />
          )}
          {play && hunt.description ? <HuntDescription description={hunt.description} /> : null}
          <View className="-my-1.5 flex-row justify-end">
            {play?.progress && (
              <View className="flex-1">
                <ChipRow options={getFilterOptions(summary)} value={filter} onChange={setFilter} />
              </View>
            )}
            {!isTour && hasMap && <MapChip huntId={hunt.id} />}
          </View>
        </View>
      }
    />
  );
}

function DashboardLink({ hunt }: { hunt: Hunt }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={ChartColumn}
        label="Dashboard"
        description={`You organize this ${getVocabulary(hunt).hunt}`}
        onPress={() => navigation.navigate("Dashboard", { huntId: hunt.id })}
      />
    </ListGroup>
  );
}

function MapChip({ huntId }: { huntId: string }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const openMap = (): void => navigation.navigate("HuntMap", { huntId });
  return (
    // The filters scroll through their gutter, so the margin keeps them clear of this chip.
    <View className="ml-6">
      {isNarrow || isLargeText ? (
        <IconButton icon={MapIcon} label="Map" size="small" onPress={openMap} />
      ) : (
        <Chip icon={MapIcon} label="Map" onPress={openMap} />
      )}
    </View>
  );
}

function getEmptyStates({
  task,
  tasks,
}: Vocabulary): Record<TaskFilter, ComponentProps<typeof EmptyState>> {
  return {
    all: {
      illustration: "memo",
      title: `No ${tasks} yet`,
      message: `New ${tasks} will appear here.`,
    },
    todo: { illustration: "trophy", title: "All done!", message: `You’ve finished every ${task}.` },
    done: { illustration: "map", title: "Nothing done yet", message: `Finished ${tasks} go here.` },
  };
}

function getFilterOptions({
  totalCount,
  doneCount,
}: ProgressSummary): { value: TaskFilter; label: string }[] {
  return [
    { value: "all", label: `All ${totalCount}` },
    { value: "todo", label: `To do ${totalCount - doneCount}` },
    { value: "done", label: `Done ${doneCount}` },
  ];
}
