/** An item of a list that the server sorts by `createdAt` and `id`, newest first. */
export interface TimelineItem {
  id: string;
  /** In UTC and ISO 8601, so that it sorts as text. */
  createdAt: string;
}

interface TimelinePage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface TimelineChanges<Item> {
  items: Item[];
  removedIds: string[];
}

export function isNewer(item: TimelineItem, other: TimelineItem): boolean {
  return item.createdAt === other.createdAt ? item.id > other.id : item.createdAt > other.createdAt;
}

/** Returns -1 for an item that is older than the loaded pages: a later page will contain it. */
function findPageIndex(pages: TimelinePage<TimelineItem>[], item: TimelineItem): number {
  return pages.findIndex(({ items, nextCursor }) => {
    const oldestItem = items.at(-1);
    return nextCursor === null || (oldestItem !== undefined && !isNewer(oldestItem, item));
  });
}

/** Replaces, inserts and removes items, and keeps the pages sorted. */
export function applyTimelineChanges<Item extends TimelineItem>(
  pages: TimelinePage<Item>[],
  changes: TimelineChanges<Item>,
): TimelinePage<Item>[] {
  const outdatedIds = new Set([...changes.removedIds, ...changes.items.map(({ id }) => id)]);
  const pageIndexes = changes.items.map((item) => findPageIndex(pages, item));
  return pages.map((page, pageIndex) => ({
    ...page,
    items: [
      ...page.items.filter(({ id }) => !outdatedIds.has(id)),
      ...changes.items.filter((_, index) => pageIndexes[index] === pageIndex),
    ].sort((first, second) => (isNewer(first, second) ? -1 : 1)),
  }));
}
