import type { FlashListRef } from "@shopify/flash-list";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { PagedList } from "@/components/ui/paged-list";
import { Skeleton } from "@/components/ui/skeleton";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { getPagingProps, type PagedQuery } from "@/shared/api/paging";
import { formatCount } from "@/shared/domain/format-number";
import type { Photo } from "@/shared/domain/photos";
import { isNewer, type TimelineItem } from "@/shared/domain/timeline";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { GUTTER } from "@/shared/theme/tokens";

import { PhotoTile, QueuedPhotoTile, TILE_CLASSES, TILE_MARGIN } from "./photo-tile";

type Tile = Photo | OutboxEntry;

/** Past this scroll offset, new photos wait behind a button instead of moving the grid. */
const HOLD_OFFSET = 40;
const SKELETON_TILE_COUNT = 6;

function renderTile({ item }: { item: Tile }): ReactElement {
  return "kind" in item ? <QueuedPhotoTile entry={item} /> : <PhotoTile photo={item} />;
}

interface PhotoGridProps {
  query: PagedQuery<Photo>;
  /** The user's photos in the outbox, which lead the grid. */
  queuedEntries: OutboxEntry[];
  emptyState: ReactElement;
}

export function PhotoGrid({ query, queuedEntries, emptyState }: PhotoGridProps): ReactElement {
  const listRef = useRef<FlashListRef<Tile>>(null);
  // The newest photo at the moment that the user scrolled away from the top.
  const [anchor, setAnchor] = useState<TimelineItem>();

  const loadedPhotos = getQueryData(query);
  if (!loadedPhotos && queuedEntries.length === 0) {
    return <QueryFallback query={query} skeleton={<GridSkeleton />} />;
  }

  const photos = loadedPhotos ?? [];
  const shownPhotos = anchor ? photos.filter((photo) => !isNewer(photo, anchor)) : photos;
  const heldCount = photos.length - shownPhotos.length;

  function showHeldPhotos(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setAnchor(undefined);
  }

  return (
    <View className="flex-1">
      <PagedList<Tile>
        ref={listRef}
        data={[...queuedEntries, ...shownPhotos]}
        renderItem={renderTile}
        keyExtractor={(tile) => ("kind" in tile ? tile.clientId : tile.id)}
        getItemType={(tile) => ("kind" in tile ? "queued" : "photo")}
        numColumns={2}
        gap={0}
        gutter={GUTTER - TILE_MARGIN}
        hasTabBar
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setAnchor((current) =>
            contentOffset.y > HOLD_OFFSET ? (current ?? photos[0]) : undefined,
          )
        }
        ListEmptyComponent={emptyState}
        {...getPagingProps(query)}
      />
      {heldCount > 0 && (
        <View pointerEvents="box-none" className="absolute inset-x-0 top-3 items-center">
          <Button
            label={formatCount(heldCount, "new photo")}
            icon={ArrowUp}
            size="small"
            onPress={showHeldPhotos}
          />
        </View>
      )}
    </View>
  );
}

function GridSkeleton(): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      className="shrink flex-row flex-wrap overflow-hidden px-4"
    >
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/2">
          <Skeleton className={TILE_CLASSES} />
        </View>
      ))}
    </View>
  );
}
