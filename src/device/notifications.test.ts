import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifications } from "./notifications";

let mockLastResponse: object | null = null;

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: "granted", canAskAgain: true }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const isAndroid = Platform.OS === "android";
const notification = { id: "start", title: "Old Town Dash", body: "Go!", data: { huntId: "1" } };
const scheduleNotification = jest.mocked(ExpoNotifications.scheduleNotificationAsync);

beforeEach(() => jest.clearAllMocks());

it("creates a channel for the permission prompt on Android only", async () => {
  await createNotifications().requestPermission();
  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it("displays a notification at once", async () => {
  await createNotifications().display(notification);
  expect(scheduleNotification).toHaveBeenCalledWith({
    identifier: "start",
    content: { title: "Old Town Dash", body: "Go!", data: { huntId: "1" } },
    trigger: isAndroid ? { channelId: "hunts" } : null,
  });
});

it("schedules a notification for a future date", async () => {
  const date = new Date("2999-01-01T00:00:00Z");
  await createNotifications().schedule(notification, date);
  expect(scheduleNotification.mock.lastCall?.[0].trigger).toEqual({
    type: "date",
    date,
    channelId: "hunts",
  });
});

it("skips a date that has passed", async () => {
  await createNotifications().schedule(notification, new Date("2000-01-01T00:00:00Z"));
  expect(scheduleNotification).not.toHaveBeenCalled();
});

it("reports the press that launched the app once", () => {
  mockLastResponse = { notification: { request: { content: { data: { huntId: "1" } } } } };
  const notifications = createNotifications();
  const listener = jest.fn();
  notifications.onPress(listener);
  notifications.onPress(listener);
  expect(listener.mock.calls).toEqual([[{ huntId: "1" }]]);
});
