import { useEffect } from "react";

import { useMyHunts } from "@/shared/api/hunts.queries";
import { listReminders } from "@/shared/domain/reminders";
import { useAppServices } from "@/shared/providers/app-services.provider";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import type { Notifier } from "./notifier";
import { useNotificationSettings } from "./use-notification-settings";

/** Keeps the reminders of the user's hunts scheduled, and cancels them when the session ends. */
export function useReminders(notifier: Notifier): void {
  const { clock, sessionStore } = useAppServices();
  const userId = useCurrentUser().id;
  const { isEnabled, permission } = useNotificationSettings();
  const hunts = useMyHunts("playing").data;

  useEffect(() => {
    // Until the hunts are known, the reminders of an earlier launch stay.
    if (!hunts && isEnabled) return;
    void notifier.scheduleReminders(listReminders(hunts ?? [], clock.getNow()));
  }, [notifier, clock, hunts, isEnabled, permission?.status]);

  // Unmounting is no sign of a sign-out: Android also unmounts an app that the user leaves.
  useEffect(
    () =>
      sessionStore.subscribe(({ session }) => {
        if (session?.user.id !== userId) void notifier.scheduleReminders([]);
      }),
    [notifier, sessionStore, userId],
  );
}
