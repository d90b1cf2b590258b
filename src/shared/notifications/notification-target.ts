import type { Notification } from "@/shared/api/types";
import type { NotificationData } from "@/shared/interfaces/notifications";

/** What a press needs to open a notification. Without a `huntId`, it opens the inbox. */
export interface NotificationTarget {
  /** Absent for a reminder that the phone scheduled. */
  notificationId?: string;
  kind?: string;
  huntId?: string;
  photoId?: string;
}

export function toTarget({ id, kind, huntId, photoId }: Notification): NotificationData {
  return { notificationId: id, kind, huntId, ...(photoId !== null && { photoId }) };
}
