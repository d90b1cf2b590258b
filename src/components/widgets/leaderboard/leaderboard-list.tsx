import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { PagedList } from "@/components/ui/paged-list";
import { useContentBottomInset } from "@/components/ui/tab-bar";
import type { getPagingProps } from "@/shared/api/paging";
import type { Leaderboard, LeaderboardEntry } from "@/shared/domain/leaderboard";

import { AnimatedLeaderboardRow, LeaderboardRow } from "./leaderboard-row";
import { Podium, PODIUM_SIZE } from "./podium";

const PINNED_ROW_GAP = 12;

type Edge = "top" | "bottom";

/** Returns the edge of the viewport beyond which the row at `rank` lies, or null if it is in view. */
function findHiddenEdge(
  list: FlashListRef<LeaderboardEntry>,
  rank: number | null,
  { scrollY, bottomInset }: { scrollY: number; bottomInset: number },
): Edge | null {
  if (rank === null) return "bottom";
  const firstRowTop = list.getFirstItemOffset() - scrollY;
  if (rank <= PODIUM_SIZE) return firstRowTop < list.getFirstItemOffset() / 3 ? "top" : null;
  const index = rank - PODIUM_SIZE - 1;
  const layout = index < (list.props.data?.length ?? 0) ? list.getLayout(index) : undefined;
  if (!layout) return "bottom";
  const rowCenter = firstRowTop + layout.y + layout.height / 2;
  if (rowCenter < 0) return "top";
  return rowCenter > list.getWindowSize().height - bottomInset ? "bottom" : null;
}

interface LeaderboardListProps extends ReturnType<typeof getPagingProps> {
  leaderboard: Leaderboard;
  emptyState: ReactElement;
}

/** The podium above the other rows. The user's own row is pinned while it is out of view. */
export function LeaderboardList({
  leaderboard: { entries, ownEntry },
  emptyState,
  ...pagingProps
}: LeaderboardListProps): ReactElement {
  const listRef = useRef<FlashListRef<LeaderboardEntry>>(null);
  // FlashList's own scroll offset is not 0 before the first scroll of a list without rows.
  const scrollY = useRef(0);
  const bottomInset = useContentBottomInset(true);
  const [pinnedEdge, setPinnedEdge] = useState<Edge | null>(null);
  const [pinnedRowHeight, setPinnedRowHeight] = useState(0);
  const rows = useMemo(() => entries.slice(PODIUM_SIZE), [entries]);
  const ownId = ownEntry?.id;
  const pointsBehind = ownEntry?.pointsBehind;

  const renderRow = useCallback(
    ({ item }: { item: LeaderboardEntry }) =>
      item.id === ownId ? (
        <AnimatedLeaderboardRow {...item} isOwn pointsBehind={pointsBehind} />
      ) : (
        <AnimatedLeaderboardRow {...item} isOwn={false} />
      ),
    [ownId, pointsBehind],
  );

  function updatePinnedEdge(): void {
    if (!listRef.current || !ownEntry) return;
    const viewport = { scrollY: scrollY.current, bottomInset };
    setPinnedEdge(findHiddenEdge(listRef.current, ownEntry.rank, viewport));
  }

  return (
    <View className="flex-1">
      <PagedList
        {...pagingProps}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        gap={0}
        hasTabBar
        onScroll={(event) => {
          scrollY.current = event.nativeEvent.contentOffset.y;
          updatePinnedEdge();
        }}
        onCommitLayoutEffect={updatePinnedEdge}
        ListHeaderComponent={
          entries.length > 0 ? <Podium entries={entries} ownId={ownId} /> : emptyState
        }
        // Lets the last row scroll clear of the pinned one.
        ListFooterComponent={
          pinnedEdge === "bottom" ? (
            <View style={{ height: pinnedRowHeight + PINNED_ROW_GAP }} />
          ) : undefined
        }
      />
      {ownEntry && pinnedEdge && entries.length > 0 && (
        <View
          pointerEvents="none"
          className="absolute inset-x-0 bg-background px-gutter"
          style={
            pinnedEdge === "top"
              ? { top: 0, paddingBottom: 4 }
              : { bottom: 0, paddingTop: 4, paddingBottom: bottomInset - 4 }
          }
        >
          <View onLayout={({ nativeEvent }) => setPinnedRowHeight(nativeEvent.layout.height)}>
            <LeaderboardRow {...ownEntry} isOwn />
          </View>
        </View>
      )}
    </View>
  );
}
