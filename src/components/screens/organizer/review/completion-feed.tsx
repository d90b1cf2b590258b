import type { FlashListRef } from "@shopify/flash-list";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { useBottomPadding } from "@/components/ui/screen-footer";
import { SkeletonList } from "@/components/ui/skeleton";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { getPagingProps } from "@/shared/api/paging";
import {
  LATEST_COMPLETION_COUNT,
  type ReviewCriteria,
  type ReviewedCompletion,
  useLatestCompletions,
  useReloadReview,
  useReviewFeed,
} from "@/shared/api/review.queries";
import type { Hunt } from "@/shared/api/types";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";
import { useActivityRefetch } from "@/shared/realtime/use-activity-refetch";

import { AdjustmentSheet } from "./adjustment-sheet";
import { CompletionCard } from "./completion-card";
import { RejectionSheet } from "./rejection-sheet";

interface CompletionFeedProps {
  hunt: Hunt;
  criteria: ReviewCriteria;
}

/** Listed completions change in place. New ones wait behind a button, so the list never moves. */
export function CompletionFeed({ hunt, criteria }: CompletionFeedProps): ReactElement {
  const listRef = useRef<FlashListRef<ReviewedCompletion>>(null);
  const [rejectedCompletion, setRejectedCompletion] = useState<ReviewedCompletion | null>(null);
  const [adjustedCompletion, setAdjustedCompletion] = useState<ReviewedCompletion | null>(null);
  const bottomPadding = useBottomPadding();
  const reloadReview = useReloadReview(hunt.id);
  const feedQuery = useReviewFeed(hunt.id, criteria);
  const { data: latestCompletions = [], refetch } = useLatestCompletions(hunt.id, criteria);
  useActivityRefetch(hunt.id, refetch);

  const latestById = new Map(latestCompletions.map((completion) => [completion.id, completion]));
  const listedIds = new Set(feedQuery.data?.map(({ id }) => id));
  const newCount = latestCompletions.filter(({ id }) => !listedIds.has(id)).length;
  const hasFirstCompletion = feedQuery.data?.length === 0 && newCount > 0;

  useEffect(() => {
    if (hasFirstCompletion) void reloadReview();
  }, [hasFirstCompletion, reloadReview]);

  async function showNewCompletions(): Promise<void> {
    await reloadReview();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <View className="flex-1">
      <QueryOfflineBanner query={feedQuery} className="mx-gutter mb-2" />
      <QueryContent
        query={feedQuery}
        skeleton={
          <SkeletonList
            rowCount={3}
            rowClassName="h-44"
            className="shrink overflow-hidden px-gutter"
          />
        }
      >
        {(completions) => (
          <PagedList
            {...getPagingProps(feedQuery)}
            ref={listRef}
            onRefresh={reloadReview}
            data={completions.map((completion) => latestById.get(completion.id) ?? completion)}
            keyExtractor={({ id }) => id}
            getItemType={({ photo }) => (photo ? "photo" : "text")}
            gap={12}
            renderItem={({ item }) => (
              <CompletionCard
                key={item.id}
                hunt={hunt}
                completion={item}
                onReject={setRejectedCompletion}
                onAdjust={setAdjustedCompletion}
              />
            )}
            ListEmptyComponent={<NoCompletions criteria={criteria} />}
          />
        )}
      </QueryContent>
      {newCount > 0 && listedIds.size > 0 && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 items-center"
          style={{ bottom: bottomPadding }}
        >
          <Button
            label={`${newCount}${newCount === LATEST_COMPLETION_COUNT ? "+" : ""} new`}
            icon={ArrowUp}
            className="min-w-36 rounded-full border-4 border-background"
            onPress={showNewCompletions}
          />
        </View>
      )}
      {rejectedCompletion && (
        <RejectionSheet
          huntId={hunt.id}
          completion={rejectedCompletion}
          onClose={() => setRejectedCompletion(null)}
        />
      )}
      {adjustedCompletion && (
        <AdjustmentSheet
          huntId={hunt.id}
          completion={adjustedCompletion}
          onClose={() => setAdjustedCompletion(null)}
        />
      )}
    </View>
  );
}

function NoCompletions({ criteria }: { criteria: ReviewCriteria }): ReactElement {
  const words = useVocabulary();
  const { filter, taskId, competitorId } = criteria;
  const className = "px-0 pt-[20%]";
  if (filter === "pending") {
    const message = "Completions with a mock location or a doubtful time appear here.";
    return (
      <EmptyState
        illustration="medal"
        title="Nothing to check"
        message={message}
        className={className}
      />
    );
  }
  if (filter ?? taskId ?? competitorId) {
    const message = "Change the filters to see more.";
    return (
      <EmptyState
        illustration="magnifier"
        title="No matches"
        message={message}
        className={className}
      />
    );
  }
  const message = `They appear here as ${words.players} finish ${words.tasks}.`;
  return (
    <EmptyState
      illustration="hourglass"
      title="No completions yet"
      message={message}
      className={className}
    />
  );
}
