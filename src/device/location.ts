import * as ExpoLocation from "expo-location";

import type { Location, LocationPermission, Position } from "@/shared/interfaces/location";

import { toPermission } from "./permission";

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.High,
  // By default, Android reports only after the device has moved 50 m.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would ask for network positioning on every restart of a watch. GPS alone is enough.
  mayShowUserSettingsDialog: false,
};

function toLocationPermission(
  response: ExpoLocation.LocationPermissionResponse,
): LocationPermission {
  const isCoarse = response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return { ...toPermission(response), isApproximate: response.granted && isCoarse };
}

function toPosition({ coords, mocked }: ExpoLocation.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
  };
}

const watchPosition: Location["watchPosition"] = (onPosition, onError) => {
  let isStopped = false;
  const reportError = (error: Error): void => {
    if (!isStopped) onError(error);
  };
  const pendingSubscription = ExpoLocation.watchPositionAsync(
    WATCH_OPTIONS,
    (update) => {
      if (!isStopped) onPosition(toPosition(update));
    },
    (reason) => reportError(new Error(reason)),
  ).catch(reportError);

  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
};

/** Uses a watch, because getCurrentPositionAsync has no timeout and cannot be cancelled. */
async function getCurrentPosition(timeoutMs: number): Promise<Position> {
  let stopWatching: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`No position within ${timeoutMs} ms`)), timeoutMs);
      stopWatching = watchPosition(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    stopWatching?.();
  }
}

export const location: Location = {
  getPermission: async () =>
    toLocationPermission(await ExpoLocation.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toLocationPermission(await ExpoLocation.requestForegroundPermissionsAsync()),
  areServicesEnabled: () => ExpoLocation.hasServicesEnabledAsync(),
  watchPosition,
  getCurrentPosition,
};
