import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

/** How the query cache holds a paged list. */
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** A paged query whose `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function getPagedItems<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Returns the `useInfiniteQuery` options for an endpoint that answers `{items, nextCursor}`. */
export function getPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: getPagedItems,
  };
}

interface PagingProps {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  onLoadMore: () => unknown;
  onRefresh: () => unknown;
}

/** Connects a query to a `PagedList`: `<PagedList {...getPagingProps(query)} />`. */
export function getPagingProps(query: UseInfiniteQueryResult<unknown>): PagingProps {
  return {
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    onLoadMore: () => query.fetchNextPage(),
    onRefresh: () => query.refetch(),
  };
}

/** Applies `updateItems` to each loaded page, to replace or remove items in the cache. */
export function updatePagedItems<Item>(
  data: PagedData<Item> | undefined,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): PagedData<Item> | undefined {
  if (!data) return undefined;
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: updateItems(page.items, index),
  }));
  return { ...data, pages };
}
