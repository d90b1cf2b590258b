import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { type ReactElement, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useToast } from "@/components/ui/toast.provider";
import { invalidateHuntLists, useMyHunts } from "@/shared/api/hunts.queries";
import { MINUTE_MS } from "@/shared/domain/duration";
import { listReminders } from "@/shared/domain/reminders";
import { useNow } from "@/shared/hooks/use-now";
import { type Banner, Notifier } from "@/shared/notifications/notifier";
import { useOpenNotification } from "@/shared/notifications/use-open-notification";
import { useReminders } from "@/shared/notifications/use-reminders";
import { useAppServices } from "@/shared/providers/app-services.provider";
import { useDevice } from "@/shared/providers/device.provider";
import { usePushService } from "@/shared/providers/push-service.provider";
import { useCurrentUser, useUserServices } from "@/shared/providers/user-services.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

import { notificationAppearances } from "./notification-appearances";

const MAX_FOLLOWED_HUNT_COUNT = 5;

/** Displays notifications, schedules reminders and handles presses. Mount it once, in a root stack screen. */
export function NotificationHost(): ReactElement {
  const { notifications: system } = useDevice();
  const { clock } = useAppServices();
  const { notificationStore: store, outbox } = useUserServices();
  const userId = useCurrentUser().id;
  const navigation = useNavigation();
  const pushService = usePushService();
  const showToast = useToast();
  const openNotification = useOpenNotification();

  /** A reward's notification can arrive before the response that opens the result overlay. */
  function isShowingResult(routeName?: string): boolean {
    return routeName === "TaskResult" || (routeName === "TaskDetail" && outbox.isSubmitting());
  }

  function showBanner({ title, body, kind, target }: Banner): void {
    const routeName = navigation.getState()?.routes.at(-1)?.name;
    const isAlreadyOnScreen =
      routeName === "Inbox" || (kind === "reward_earned" && isShowingResult(routeName));
    if (isAlreadyOnScreen) return;
    const appearance = kind ? notificationAppearances[kind] : { icon: Bell };
    showToast({ ...appearance, title, message: body, onPress: () => openNotification(target) });
  }

  const [notifier] = useState(
    () =>
      new Notifier({
        userId,
        store,
        system,
        getNow: () => clock.getNow(),
        isInForeground: () => AppState.currentState !== "background",
        showBanner,
      }),
  );

  useReminders(notifier);

  useEffect(
    () =>
      pushService.onMessage(
        ({ notifications }) => void notifier.displayNotifications(notifications),
      ),
    [pushService, notifier],
  );

  useEffect(() => pushService.register(), [pushService]);

  useEffect(
    () =>
      system.onPress((data) => {
        // The system may still list a notification of an account that has signed out.
        if (data.userId === userId) openNotification(data);
      }),
    [system, userId, openNotification],
  );

  return <ScheduleSubscriptions />;
}

/** Subscribes to the hunts with the soonest reminders, so that a schedule edit moves them at once. */
function ScheduleSubscriptions(): ReactElement[] {
  const { realtime, queryClient } = useUserServices();
  // An edit may have been missed before a subscription began.
  useEffect(
    () => realtime.onMessage("subscribed", () => invalidateHuntLists(queryClient)),
    [realtime, queryClient],
  );

  const now = useNow(MINUTE_MS);
  const reminders = listReminders(useMyHunts("playing").data ?? [], now);
  return [...new Set(reminders.map(({ huntId }) => huntId))]
    .slice(0, MAX_FOLLOWED_HUNT_COUNT)
    .map((huntId) => <HuntSubscription key={huntId} huntId={huntId} />);
}

function HuntSubscription({ huntId }: { huntId: string }): null {
  useHuntSubscription(huntId);
  return null;
}
