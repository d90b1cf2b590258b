import { useIsFocused, useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { StatusPill } from "@/components/ui/status-pill";
import { LeaderboardList } from "@/components/widgets/leaderboard/leaderboard-list";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useLeaderboard, useLiveLeaderboardUpdatedAt } from "@/shared/api/leaderboard.queries";
import { getPagingProps } from "@/shared/api/paging";
import type { Hunt } from "@/shared/api/types";
import { formatCompetitorCount } from "@/shared/domain/format-competitors";
import type { HuntPhase } from "@/shared/domain/hunt-phase";
import { getVocabulary, type Vocabulary } from "@/shared/domain/vocabulary";
import { useMenuButton } from "@/shared/hooks/use-header-buttons";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { useCurrentHunt } from "@/shared/providers/current-hunt.provider";
import { useLeaderboardWatch } from "@/shared/realtime/use-leaderboard-watch";

function getEmptyMessage(phase: HuntPhase, words: Vocabulary): string {
  if (phase === "draft") return `Scores appear here once the ${words.hunt} is launched.`;
  if (phase === "upcoming") return `Scores appear here as soon as the ${words.hunt} starts.`;
  if (phase === "live") return `The first completed ${words.task} takes the lead.`;
  return `The ${words.hunt} ended before anyone scored.`;
}

export function LeaderboardScreen(): ReactElement {
  const navigation = useNavigation();
  const hunt = useCurrentHunt();
  const phase = useHuntPhase(hunt);
  const isFocused = useIsFocused();
  useLeaderboardWatch(isFocused);
  const query = useLeaderboard(hunt.id, { isPolling: isFocused && phase === "live" });
  const dataUpdatedAt = Math.max(query.dataUpdatedAt, useLiveLeaderboardUpdatedAt(hunt.id));

  return (
    <Screen
      title="Leaderboard"
      layout="fill"
      left={useMenuButton()}
      right={
        hunt.teamMode &&
        hunt.isParticipant && (
          <IconButton
            icon={Users}
            label="Your team"
            onPress={() => navigation.navigate("Team", { huntId: hunt.id })}
          />
        )
      }
      subtitle={<StatePill hunt={hunt} phase={phase} rankedCount={query.data?.rankedCount ?? 0} />}
    >
      {query.data && <QueryOfflineBanner query={{ dataUpdatedAt }} className="mx-gutter mb-3" />}
      <QueryContent query={query} skeleton={<LeaderboardSkeleton />}>
        {(leaderboard) => (
          <LeaderboardList
            {...getPagingProps(query)}
            leaderboard={leaderboard}
            emptyState={
              <EmptyState
                illustration="trophy"
                title="No points yet."
                message={getEmptyMessage(phase, getVocabulary(hunt))}
                className="px-0 pt-[35%]"
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

interface StatePillProps {
  hunt: Hunt;
  phase: HuntPhase;
  rankedCount: number;
}

function StatePill({ hunt, phase, rankedCount }: StatePillProps): ReactElement {
  const isOffline = useIsOffline();
  const count = formatCompetitorCount(rankedCount, hunt);
  const formatLabel = (state: string): string => (rankedCount > 0 ? `${state} · ${count}` : state);

  if (phase === "ended" || phase === "archived") {
    // Completions that were queued offline can still arrive until the winners are final.
    const label = formatLabel(hunt.winnersStatus === "final" ? "Final" : "Provisional results");
    return <StatusPill variant="plain" tone="accent" icon={Flag} label={label} />;
  }
  if (phase !== "live") return <StatusPill variant="plain" tone="warning" label="Not started" />;
  if (isOffline) {
    return <StatusPill variant="plain" tone="secondary" label={formatLabel("Saved copy")} />;
  }
  return <StatusPill variant="plain" tone="success" label={formatLabel("Live")} />;
}

function LeaderboardSkeleton(): ReactElement {
  return (
    <View className="shrink gap-3 overflow-hidden px-gutter pt-10">
      <View className="flex-row items-end gap-1.5">
        <Skeleton className="h-40 flex-1" />
        <Skeleton className="h-52 flex-1" />
        <Skeleton className="h-32 flex-1" />
      </View>
      <SkeletonList rowCount={4} rowClassName="h-[60px]" />
    </View>
  );
}
