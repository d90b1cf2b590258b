import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";

import { PagedList } from "@/components/ui/paged-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { getPagingProps } from "@/shared/api/paging";
import { useComments } from "@/shared/api/photos.queries";
import type { Comment, Photo } from "@/shared/domain/photos";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useHuntOutboxEntries } from "@/shared/outbox/use-outbox";

import { CommentRow, QueuedCommentRow } from "./comment-row";

type Row = Comment | OutboxEntry<"comment">;

interface CommentListProps {
  photo: Photo;
  header: ReactElement;
  emptyMessage: string;
  onOpenMenu: (comment: Comment) => void;
  /** Refreshes the header together with the comments. */
  onRefresh: () => Promise<unknown>;
}

/** A photo's comments, newest first, led by the user's queued ones. */
export function CommentList({
  photo,
  header,
  emptyMessage,
  onOpenMenu,
  onRefresh,
}: CommentListProps): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const query = useComments(photo.huntId, photo.id);
  const comments = getQueryData(query);
  // The event of a comment can arrive before the response that removes its entry.
  const storedClientIds = new Set(comments?.map(({ clientId }) => clientId));
  const queuedEntries = useHuntOutboxEntries(photo.huntId, "comment")
    .filter(({ subjectId, clientId }) => subjectId === photo.id && !storedClientIds.has(clientId))
    .reverse();

  const newestEntry = queuedEntries[0];
  const submittedClientId = newestEntry?.attempts === 0 ? newestEntry.clientId : undefined;
  useEffect(() => {
    if (!submittedClientId) return;
    void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
  }, [submittedClientId]);

  return (
    <PagedList<Row>
      ref={listRef}
      data={[...queuedEntries, ...(comments ?? [])]}
      renderItem={({ item }) =>
        "kind" in item ? (
          <QueuedCommentRow entry={item} />
        ) : (
          <CommentRow comment={item} onOpenMenu={onOpenMenu} />
        )
      }
      keyExtractor={(row) => ("kind" in row ? row.clientId : row.id)}
      getItemType={(row) => ("kind" in row ? "queued" : "comment")}
      gap={10}
      ListHeaderComponent={header}
      ListEmptyComponent={
        comments ? (
          <Text variant="detail" tone="secondary">
            {emptyMessage}
          </Text>
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonList rowCount={2} />} />
        )
      }
      {...getPagingProps(query)}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    />
  );
}
