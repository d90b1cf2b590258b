import { useInbox } from "@/shared/api/notifications.queries";
import { isAnnouncementKind } from "@/shared/domain/announcement-text";

/** Returns the ids of the unread notifications that carry a hunt's announcements. */
export function useUnreadAnnouncements(huntId: string): string[] {
  return (useInbox().data ?? [])
    .filter((item) => item.huntId === huntId && !item.isRead && isAnnouncementKind(item.kind))
    .map(({ id }) => id);
}
