import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonList } from "@/components/ui/skeleton";
import { NotificationPermissionCard } from "@/components/widgets/notification/notification-permission-card";
import { NotificationRow } from "@/components/widgets/notification/notification-row";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useInbox, useMarkRead, useUnreadCount } from "@/shared/api/notifications.queries";
import { getPagingProps } from "@/shared/api/paging";
import type { Notification } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useNow } from "@/shared/hooks/use-now";
import { toTarget } from "@/shared/notifications/notification-target";
import { useOpenNotification } from "@/shared/notifications/use-open-notification";

/** A section's title, or a notification. */
type Row = string | Notification;

function getRows(notifications: Notification[], now: number): Row[] {
  const midnight = new Date(now).setHours(0, 0, 0, 0);
  const sections = {
    Today: notifications.filter(({ createdAt }) => Date.parse(createdAt) >= midnight),
    Earlier: notifications.filter(({ createdAt }) => Date.parse(createdAt) < midnight),
  };
  return Object.entries(sections).flatMap(([title, items]) =>
    items.length > 0 ? [title, ...items] : [],
  );
}

export function InboxScreen(): ReactElement {
  const backButton = useBackButton();
  const query = useInbox();
  const now = useNow(MINUTE_MS);
  const openNotification = useOpenNotification();

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (typeof row === "string") return <SectionHeader title={row} className="pb-1 pt-2" />;
    return (
      <NotificationRow
        notification={row}
        now={now}
        onPress={() => openNotification(toTarget(row))}
      />
    );
  }

  return (
    <Screen title="Inbox" left={backButton} right={<MarkAllReadButton />} layout="fill">
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <QueryContent
        query={query}
        skeleton={
          <SkeletonList
            rowCount={6}
            rowClassName="h-[90px]"
            className="shrink overflow-hidden px-gutter pt-2"
          />
        }
      >
        {(notifications) => (
          <PagedList
            {...getPagingProps(query)}
            data={getRows(notifications, now)}
            renderItem={renderRow}
            keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
            getItemType={(row) => typeof row}
            ListHeaderComponent={
              notifications.length > 0 ? <NotificationPermissionCard className="mb-2" /> : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="bell"
                title="Nothing yet"
                message="Hunt reminders, rewards and comments on your photos will show up here."
                className="px-0 pt-[35%]"
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function MarkAllReadButton(): ReactElement | null {
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const runAction = useToastAction();
  if (unreadCount === 0) return null;
  return (
    <IconButton
      icon={CheckCheck}
      label="Mark all as read"
      isDisabled={markRead.isPending}
      onPress={() => void runAction(markRead.mutateAsync(undefined))}
    />
  );
}
