import type { Notification } from "@/shared/api/types";

export interface PushMessage {
  /** Unread notifications, newest first. One may recur in later messages until it is read. */
  notifications: Notification[];
}

export interface PushService {
  /** Starts receiving the signed-in user's notifications. Returns a function that stops it. */
  register(): () => void;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
