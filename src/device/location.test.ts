import * as ExpoLocation from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchPositionAsync = jest.mocked(ExpoLocation.watchPositionAsync);
const removeSubscription = jest.fn();

function emitPosition(): void {
  watchPositionAsync.mock.lastCall?.[1]({
    coords: {
      latitude: 38.7,
      longitude: -9.1,
      accuracy: 12,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
    mocked: true,
    timestamp: 0,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});
afterEach(() => jest.useRealTimers());

it.each([
  [{ android: { accuracy: "coarse" } }, true],
  [{ android: { accuracy: "fine" } }, false],
  [{ ios: { scope: "whenInUse", accuracy: "reduced" } }, true],
  [{ ios: { scope: "whenInUse", accuracy: "full" } }, false],
] as const)("reads %j as isApproximate %s", async (details, expected) => {
  jest.mocked(ExpoLocation.getForegroundPermissionsAsync).mockResolvedValue({
    status: "granted" as ExpoLocation.PermissionStatus,
    granted: true,
    canAskAgain: true,
    expires: "never",
    ...details,
  });
  expect((await location.getPermission()).isApproximate).toBe(expected);
});

it("watches at high accuracy with no minimum distance", () => {
  location.watchPosition(jest.fn(), jest.fn());
  expect(watchPositionAsync.mock.lastCall?.[0]).toMatchObject({ accuracy: 4, distanceInterval: 0 });
});

it("opens no settings dialog when a watch starts", () => {
  location.watchPosition(jest.fn(), jest.fn());
  expect(watchPositionAsync.mock.lastCall?.[0].mayShowUserSettingsDialog).toBe(false);
});

it("removes a watch that is stopped before it has started", async () => {
  const stopWatching = location.watchPosition(jest.fn(), jest.fn());
  stopWatching();
  await jest.runAllTimersAsync();
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

it("resolves with the first fix, its accuracy and its mocked flag", async () => {
  const pendingPosition = location.getCurrentPosition(5000);
  emitPosition();
  expect(await pendingPosition).toEqual({ lat: 38.7, lng: -9.1, accuracyM: 12, isMocked: true });
});

it("rejects when the watch cannot start", async () => {
  watchPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  await expect(location.getCurrentPosition(5000)).rejects.toThrow("services are disabled");
});

it("rejects when no fix arrives within timeoutMs", async () => {
  const pendingPosition = location.getCurrentPosition(5000);
  jest.advanceTimersByTime(5000);
  await expect(pendingPosition).rejects.toThrow("No position within 5000 ms");
});
