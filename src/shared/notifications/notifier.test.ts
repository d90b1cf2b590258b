import AsyncStorage from "@react-native-async-storage/async-storage";

import { listReminders, type Reminder } from "@/shared/domain/reminders";
import { createNotificationStore } from "@/shared/stores/notification.store";

import { createTestDevice, type TestDevice } from "../../../test/doubles/test-device";
import { createHunt } from "../../../test/fixtures/entities";
import { createNotification } from "../../../test/fixtures/notifications";
import { Notifier, type NotifierOptions } from "./notifier";

const WINDOW = { startsAt: "2030-06-01T10:00:00Z", endsAt: "2030-06-01T12:00:00Z" };

let device: TestDevice;
let bannerTitles: string[];

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: Date.parse("2030-06-01T09:00:00Z") });
  device = createTestDevice();
  bannerTitles = [];
});

afterEach(() => jest.useRealTimers());

/** Each call stands for a launch of the app on the same phone. */
function createNotifier(options: Partial<NotifierOptions> = {}): Notifier {
  return new Notifier({
    userId: "user-1",
    store: createNotificationStore("user-1"),
    system: device.notifications,
    getNow: () => Date.now(),
    isInForeground: () => true,
    showBanner: ({ title }) => bannerTitles.push(title),
    ...options,
  });
}

function createReminders(window = WINDOW): Reminder[] {
  return listReminders([createHunt(window)], Date.now());
}

function getScheduledTimes(): string[] {
  return device.controls.getState().scheduledNotifications.map(({ date }) => date.slice(11, 16));
}

it("displays a notification once, also after a restart", async () => {
  await createNotifier().displayNotifications([createNotification()]);
  await createNotifier().displayNotifications([createNotification()]);

  expect(bannerTitles).toEqual(["You earned a reward"]);
});

it("summarizes notifications that arrive together", async () => {
  const notifications = [createNotification(), createNotification({ id: "notification-2" })];

  await createNotifier().displayNotifications(notifications);

  expect(bannerTitles).toEqual(["2 new notifications"]);
});

it("displays through the system in the background", async () => {
  await createNotifier({ isInForeground: () => false }).displayNotifications([
    createNotification(),
  ]);

  expect(bannerTitles).toEqual([]);
  expect(device.controls.getState().displayedNotifications).toMatchObject([
    {
      body: "Free gelato is yours in Old Town Dash.",
      data: { userId: "user-1", huntId: "hunt-1" },
    },
  ]);
});

it("moves the reminders with the schedule", async () => {
  const notifier = createNotifier();
  await notifier.scheduleReminders(createReminders());

  await notifier.scheduleReminders(createReminders({ ...WINDOW, endsAt: "2030-06-01T13:00:00Z" }));

  expect(getScheduledTimes()).toEqual(["10:00", "12:45"]);
});

it("schedules by the phone's clock when it is 10 minutes ahead", async () => {
  await createNotifier({ getNow: () => Date.now() - 600_000 }).scheduleReminders(createReminders());

  expect(getScheduledTimes()).toEqual(["10:10", "11:55"]);
});

it("skips the server's copy of a reminder that the system has displayed", async () => {
  await createNotifier().scheduleReminders(createReminders());
  jest.setSystemTime(Date.parse(WINDOW.startsAt));
  jest.spyOn(device.notifications, "listScheduledIds").mockResolvedValue([]);

  await createNotifier().displayNotifications([createNotification({ kind: "hunt_started" })]);

  expect(bannerTitles).toEqual([]);
});

it("replaces a reminder that is still pending with the server's copy", async () => {
  const notifier = createNotifier();
  await notifier.scheduleReminders(createReminders());
  jest.setSystemTime(Date.parse(WINDOW.startsAt));

  await notifier.displayNotifications([createNotification({ kind: "hunt_started" })]);

  expect(bannerTitles).toEqual(["The hunt is on"]);
  expect(getScheduledTimes()).toEqual(["11:45"]);
});

it("displays the server's reminder when the permission is denied", async () => {
  device.controls.setPermission("notifications", "blocked");
  const notifier = createNotifier();
  await notifier.scheduleReminders(createReminders());

  await notifier.displayNotifications([createNotification({ kind: "hunt_started" })]);

  expect(bannerTitles).toEqual(["The hunt is on"]);
});

it("skips a missed reminder of a hunt that has ended", async () => {
  jest.setSystemTime(Date.parse(WINDOW.endsAt));

  await createNotifier().displayNotifications([createNotification({ kind: "hunt_ending" })]);

  expect(bannerTitles).toEqual([]);
});
