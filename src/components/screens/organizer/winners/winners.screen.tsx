import { useNavigation } from "@react-navigation/native";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { WinnersNotice } from "@/components/screens/organizer/dashboard/winners-notice";
import { Button } from "@/components/ui/button";
import { ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { SkeletonList } from "@/components/ui/skeleton";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { getPagingProps } from "@/shared/api/paging";
import { type PrizeFilter, usePrizeCounts, usePrizes } from "@/shared/api/prizes.queries";
import { useRewards } from "@/shared/api/rewards.queries";
import type { Hunt } from "@/shared/api/types";
import { formatNumber } from "@/shared/domain/format-number";
import { toNameSearch } from "@/shared/domain/search-text";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useActivityRefetch } from "@/shared/realtime/use-activity-refetch";

import { PrizeCard } from "./prize-card";
import { PrizeSheet } from "./prize-sheet";
import { PRIZE_REFETCH_INTERVAL_MS } from "./winners-row";

const TITLE = "Winners";
const ALL_REWARDS = "all";

const emptyStates = {
  noMatch: {
    illustration: "magnifier",
    title: "No matches",
    message: "Try another name or reward.",
  },
  noWinners: {
    illustration: "trophy",
    title: "No winners yet",
    message: "Rewards for points show up as they’re earned, and those for top ranks at the end.",
  },
  allCollected: {
    illustration: "partyPopper",
    title: "All handed out",
    message: "Every winner has their prize.",
  },
  noneCollected: {
    illustration: "gift",
    title: "Nothing collected yet",
    message: "Scan a winner’s code, or pick them from the list.",
  },
} as const;

function getEmptyState(
  { status, rewardId, search }: PrizeFilter,
  collectedCount = 0,
): keyof typeof emptyStates {
  if (search || rewardId) return "noMatch";
  if (status === "collected") return "noneCollected";
  return collectedCount > 0 ? "allCollected" : "noWinners";
}

function formatTabLabel(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${formatNumber(count)}`;
}

export function WinnersScreen({ route }: RootScreenProps<"Winners">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title={TITLE}>
      {(hunt) => <Winners hunt={hunt} />}
    </EditorGate>
  );
}

function Winners({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const [text, setText] = useState("");
  const search = toNameSearch(text);
  const [status, setStatus] = useState<PrizeFilter["status"]>("uncollected");
  const [rewardOption, setRewardOption] = useState(ALL_REWARDS);
  const [openClaimCode, setOpenClaimCode] = useState<string | null>(null);

  const rewards = useRewards(hunt.id).data ?? [];
  const filter = { status, search, rewardId: rewards.find(({ id }) => id === rewardOption)?.id };
  const query = usePrizes(hunt.id, filter);
  const { data: counts, refetch: refetchCounts } = usePrizeCounts(hunt.id);
  useActivityRefetch(hunt.id, query.refetch, PRIZE_REFETCH_INTERVAL_MS);
  useActivityRefetch(hunt.id, refetchCounts, PRIZE_REFETCH_INTERVAL_MS);
  const prizes = getQueryData(query);

  const header = (
    <View className="gap-2 pb-2">
      <SegmentedTabs
        options={[
          { value: "uncollected", label: formatTabLabel("To hand out", counts?.uncollectedCount) },
          { value: "collected", label: formatTabLabel("Collected", counts?.collectedCount) },
        ]}
        value={status}
        onChange={setStatus}
      />
      <QueryOfflineBanner query={query} />
      {hunt.winnersStatus === "outdated" && <WinnersNotice huntId={hunt.id} />}
      <SearchField
        label={hunt.teamMode ? `Find a ${words.player} or team` : `Find a ${words.player}`}
        value={text}
        onChangeText={setText}
        className="mt-1"
      />
      {rewards.length > 1 && (
        <ChipRow
          options={[
            { value: ALL_REWARDS, label: "All rewards" },
            ...rewards.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.rewardId ?? ALL_REWARDS}
          onChange={setRewardOption}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={TITLE}
      left={useBackButton()}
      layout="fill"
      footer={
        <Button
          label="Scan a code"
          icon={ScanLine}
          onPress={() => navigation.navigate("PrizeScanner", { huntId: hunt.id })}
        />
      }
    >
      <PagedList
        {...getPagingProps(query)}
        data={prizes ?? []}
        extraData={hunt.winnersStatus}
        keyExtractor={({ claimCode }) => claimCode}
        renderItem={({ item }) => (
          <PrizeCard
            prize={item}
            winnersStatus={hunt.winnersStatus}
            onPress={() => setOpenClaimCode(item.claimCode)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          prizes ? (
            <EmptyState
              {...emptyStates[getEmptyState(filter, counts?.collectedCount)]}
              className="px-0"
            />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonList rowClassName="h-[120px]" />} />
          )
        }
      />
      {openClaimCode && (
        <PrizeSheet hunt={hunt} claimCode={openClaimCode} onClose={() => setOpenClaimCode(null)} />
      )}
    </Screen>
  );
}
