import type { Notification } from "@/shared/api/types";
import {
  describeNotification,
  type NotificationText,
  summarizeNotifications,
} from "@/shared/domain/notification-text";
import { type Reminder, toReminder } from "@/shared/domain/reminders";
import type { Notifications } from "@/shared/interfaces/notifications";
import type { NotificationStore } from "@/shared/stores/notification.store";

import { type NotificationTarget, toTarget } from "./notification-target";

/** Well above a page of the inbox plus the scheduled reminders. */
const MAX_HANDLED_ID_COUNT = 500;

export interface Banner extends NotificationText {
  kind?: Notification["kind"];
  target: NotificationTarget;
}

export interface NotifierOptions {
  userId: string;
  store: NotificationStore;
  system: Notifications;
  getNow: () => number;
  isInForeground: () => boolean;
  showBanner: (banner: Banner) => void;
}

/** Displays each of a user's notifications once, and keeps their reminders scheduled. */
export class Notifier {
  /** Operations run one at a time, because each reads and then changes the handled ids. */
  private queue: Promise<void>;

  constructor(private readonly options: NotifierOptions) {
    this.queue = Promise.resolve(options.store.persist.rehydrate());
  }

  /** Displays those of `notifications` that are new: one by itself, several as a summary. */
  displayNotifications(notifications: Notification[]): Promise<void> {
    return this.runInSeries(async () => {
      const { isEnabled, handledIds } = this.options.store.getState();
      const unhandled = notifications.filter(({ id }) => !handledIds.includes(id));
      if (unhandled.length === 0) return;
      this.addHandledIds(unhandled.map(({ id }) => id));
      if (!isEnabled) return;

      const displayable: Notification[] = [];
      for (const notification of unhandled) {
        if (await this.claimDisplay(notification)) displayable.push(notification);
      }
      await this.presentNotifications(displayable);
    });
  }

  /** Schedules the future ones of `reminders`, and cancels every other scheduled notification. */
  scheduleReminders(reminders: Reminder[]): Promise<void> {
    return this.runInSeries(async () => {
      const { userId, store, system, getNow } = this.options;
      const isAllowed =
        store.getState().isEnabled && (await system.getPermission()).status === "granted";
      const keptReminders = isAllowed ? reminders : [];
      const keptIds = new Set(keptReminders.map(({ id }) => id));
      await this.cancelReminders(
        (await system.listScheduledIds()).filter((id) => !keptIds.has(id)),
      );

      for (const reminder of keptReminders.filter(({ dueAt }) => dueAt > getNow())) {
        const { id, kind, huntId, dueAt } = reminder;
        // The system fires by the phone's clock, which may differ from the server's.
        const date = new Date(Date.now() + dueAt - getNow());
        const data = { userId, kind, huntId };
        await system.schedule({ id, ...describeNotification(reminder), data }, date);
        this.addHandledIds([id]);
      }
    });
  }

  /**
   * Returns false for a reminder that is obsolete or that the system has already displayed. A
   * local copy that is still pending is cancelled in favour of the server's.
   */
  private async claimDisplay(notification: Notification): Promise<boolean> {
    const { store, system, getNow } = this.options;
    const reminder = toReminder(notification);
    if (!reminder) return true;
    if (Date.parse(reminder.huntEndsAt) <= getNow()) return false;
    if ((await system.listScheduledIds()).includes(reminder.id))
      await this.cancelReminders([reminder.id]);
    return !store.getState().handledIds.includes(reminder.id);
  }

  private async presentNotifications(notifications: Notification[]): Promise<void> {
    const { userId, system, isInForeground, showBanner } = this.options;
    const [newest] = notifications;
    if (!newest) return;
    const sharedKind = notifications.every(({ kind }) => kind === newest.kind)
      ? newest.kind
      : undefined;
    const { kind, target, ...text }: Banner =
      notifications.length === 1
        ? { ...describeNotification(newest), kind: newest.kind, target: toTarget(newest) }
        : { ...summarizeNotifications(notifications.length), kind: sharedKind, target: {} };
    if (isInForeground()) showBanner({ ...text, kind, target });
    else await system.display({ id: newest.id, ...text, data: { ...target, userId } });
  }

  private async cancelReminders(reminderIds: string[]): Promise<void> {
    if (reminderIds.length === 0) return;
    const { store, system } = this.options;
    for (const id of reminderIds) await system.cancel(id);
    store.setState(({ handledIds }) => ({
      handledIds: handledIds.filter((id) => !reminderIds.includes(id)),
    }));
  }

  private addHandledIds(ids: string[]): void {
    this.options.store.setState(({ handledIds }) => ({
      handledIds: [...handledIds.filter((id) => !ids.includes(id)), ...ids].slice(
        -MAX_HANDLED_ID_COUNT,
      ),
    }));
  }

  private runInSeries(operation: () => Promise<void>): Promise<void> {
    this.queue = this.queue
      .then(operation)
      .catch((error: unknown) => console.error("A notification operation failed", error));
    return this.queue;
  }
}
