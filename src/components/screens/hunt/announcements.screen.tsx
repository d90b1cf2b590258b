import { type ReactElement, useEffect } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { AnnouncementList } from "@/components/widgets/announcement/announcement-list";
import { useUnreadAnnouncements } from "@/components/widgets/announcement/use-unread-announcements";
import { useMarkRead } from "@/shared/api/notifications.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

export function AnnouncementsScreen({ route }: RootScreenProps<"Announcements">): ReactElement {
  const { huntId } = route.params;
  useHuntSubscription(huntId);
  useMarkAnnouncementsRead(huntId);
  return (
    <Screen title="Announcements" left={useBackButton()} layout="fill">
      <AnnouncementList
        huntId={huntId}
        emptyState={
          <EmptyState
            illustration="megaphone"
            title="All quiet"
            message="News from the organizer and schedule changes will show up here."
            className="px-0 pt-[35%]"
          />
        }
      />
    </Screen>
  );
}

/** Marks one notification read at a time: each success makes the next one the first. */
function useMarkAnnouncementsRead(huntId: string): void {
  const [notificationId] = useUnreadAnnouncements(huntId);
  const { mutate: markRead } = useMarkRead();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (notificationId && !isOffline) markRead(notificationId);
  }, [notificationId, isOffline, markRead]);
}
