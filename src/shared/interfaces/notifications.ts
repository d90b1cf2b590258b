import type { PermissionService } from "./permission";

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Passed to the `onPress` listener. */
  data: NotificationData;
}

/** Local notifications. They are also displayed while the app is in the foreground. */
export interface Notifications extends PermissionService {
  display: (notification: LocalNotification) => Promise<void>;
  /** Does nothing if `date` has passed. iOS keeps only the 64 soonest. */
  schedule: (notification: LocalNotification, date: Date) => Promise<void>;
  cancel: (notificationId: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Also reports, once, the press that launched the app. Returns a function that removes `listener`. */
  onPress: (listener: (data: NotificationData) => void) => () => void;
}
