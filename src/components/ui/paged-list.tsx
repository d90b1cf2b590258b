import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useCallback } from "react";
import { ActivityIndicator, RefreshControl, View } from "react-native";

import { colors, GUTTER } from "@/shared/theme/tokens";

import { ListCell } from "./list-cell";
import { useContentBottomInset } from "./tab-bar";
import { usePullToRefresh } from "./use-pull-to-refresh";

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh" | "refreshing"> {
  /** The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  onLoadMore?: () => unknown;
  /** The vertical gap between rows. */
  gap?: number;
  /** The horizontal padding. */
  gutter?: number;
  hasTabBar?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list for a `Screen` whose layout is `fill`. */
export function PagedList<Item>({
  onRefresh,
  hasNextPage = false,
  isFetchingNextPage = false,
  onLoadMore,
  gap = 8,
  gutter = GUTTER,
  hasTabBar = false,
  ListFooterComponent,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useContentBottomInset(hasTabBar);
  const { isRefreshing, startRefresh } = usePullToRefresh(onRefresh);
  const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default would keep a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottomInset }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={renderSeparator}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            tintColor={colors.accentText}
          />
        )
      }
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage) onLoadMore?.();
      }}
      onEndReachedThreshold={0.6}
      ListFooterComponent={
        isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accentText} className="py-5" />
        ) : (
          ListFooterComponent
        )
      }
      {...listProps}
    />
  );
}
