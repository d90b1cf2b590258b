import type { ReactElement } from "react";

import { PagedList } from "@/components/ui/paged-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useAnnouncements } from "@/shared/api/announcements.queries";
import { getPagingProps } from "@/shared/api/paging";

import { AnnouncementCard } from "./announcement-card";

interface AnnouncementListProps {
  huntId: string;
  /** Stays on screen while the list loads or fails. */
  header?: ReactElement;
  emptyState: ReactElement;
}

export function AnnouncementList({
  huntId,
  header,
  emptyState,
}: AnnouncementListProps): ReactElement {
  const query = useAnnouncements(huntId);
  const announcements = getQueryData(query);
  return (
    <>
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <PagedList
        {...getPagingProps(query)}
        data={announcements ?? []}
        renderItem={({ item }) => <AnnouncementCard announcement={item} />}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          announcements ? (
            emptyState
          ) : (
            <QueryFallback
              query={query}
              skeleton={<SkeletonList rowCount={3} rowClassName="h-28" />}
            />
          )
        }
      />
    </>
  );
}
