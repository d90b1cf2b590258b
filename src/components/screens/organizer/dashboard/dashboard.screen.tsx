import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { DashboardFooter } from "@/components/screens/organizer/announce/dashboard-footer";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { HuntStatusPill } from "@/components/widgets/hunt/hunt-status-pill";
import { getQueryData, QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { refetchQueries } from "@/shared/api/cache-updates";
import { type Dashboard, useDashboard } from "@/shared/api/dashboard.queries";
import { huntKeys } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { formatNumber } from "@/shared/domain/format-number";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useUserServices } from "@/shared/providers/user-services.provider";
import { useActivityRefetch } from "@/shared/realtime/use-activity-refetch";

import { ActivityChart } from "./activity-chart";
import { AttentionRows } from "./attention-rows";
import { DashboardLinks } from "./dashboard-links";
import { DashboardShortcuts } from "./dashboard-shortcuts";
import { TaskRates } from "./task-rates";
import { WinnersNotice } from "./winners-notice";
import { WrongAnswerCard } from "./wrong-answer-card";

export function DashboardScreen({ route }: RootScreenProps<"Dashboard">): ReactElement {
  const { huntId } = route.params;
  return (
    <EditorGate key={huntId} huntId={huntId} title="Dashboard">
      {(hunt) =>
        hunt.status === "draft" ? <DraftDashboard hunt={hunt} /> : <LaunchedDashboard hunt={hunt} />
      }
    </EditorGate>
  );
}

function useOpenEditor(huntId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("HuntEditor", { huntId });
}

function DraftDashboard({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  return (
    <Screen title={hunt.title} left={useBackButton()}>
      <EmptyState
        illustration="rocket"
        title="Still a draft"
        message={`Launch the ${words.hunt} to follow it from here.`}
      >
        <Button label={`Edit ${words.hunt}`} onPress={useOpenEditor(hunt.id)} />
      </EmptyState>
    </Screen>
  );
}

function LaunchedDashboard({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const { queryClient } = useUserServices();
  const query = useDashboard(hunt.id);
  useActivityRefetch(hunt.id, query.refetch);
  const dashboard = getQueryData(query);

  return (
    <Screen
      title={hunt.title}
      subtitle={<HuntStatusPill hunt={hunt} variant="plain" />}
      left={useBackButton()}
      right={
        <IconButton icon={Pencil} label={`Edit ${words.hunt}`} onPress={useOpenEditor(hunt.id)} />
      }
      footer={hunt.status === "launched" && <DashboardFooter hunt={hunt} />}
      contentClassName="gap-2 pt-0"
      onRefresh={() => refetchQueries(queryClient, huntKeys.scope(hunt.id))}
    >
      <QueryOfflineBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} rowClassName="h-28" />}>
        {(data) => <Statistics hunt={hunt} dashboard={data} />}
      </QueryContent>
      {hunt.winnersStatus === "outdated" && <WinnersNotice huntId={hunt.id} />}
      {hunt.status === "launched" && <WrongAnswerCard hunt={hunt} />}
      <AttentionRows hunt={hunt} pendingReviewCount={dashboard?.pendingReviewCount ?? 0} />
      <DashboardShortcuts hunt={hunt} />
      <DashboardLinks hunt={hunt} />
      {dashboard && <TaskRates hunt={hunt} dashboard={dashboard} />}
    </Screen>
  );
}

function Statistics({ hunt, dashboard }: { hunt: Hunt; dashboard: Dashboard }): ReactElement {
  const words = getVocabulary(hunt);
  const { playerCount, completionCount, photoCount, activity } = dashboard;
  return (
    <>
      <StatTiles>
        <StatTile
          value={formatNumber(playerCount)}
          label={playerCount === 1 ? words.player : words.players}
        />
        <StatTile value={formatNumber(completionCount)} label="completed" />
        <StatTile value={formatNumber(photoCount)} label={photoCount === 1 ? "photo" : "photos"} />
      </StatTiles>
      <ActivityChart activity={activity} />
    </>
  );
}
