import type { Location, Position } from "@/shared/interfaces/location";

import { subscribeToKey, type DeviceStore } from "./device-store";
import { createFakePermissionService, readPermission } from "./permission";

const APPROXIMATE_ACCURACY_M = 2000;

export function createFakeLocation(store: DeviceStore): Location {
  function getAccessError(): Error | null {
    if (readPermission(store, "location").status !== "granted")
      return new Error("Location permission is not granted");
    return store.getState().areLocationServicesEnabled
      ? null
      : new Error("Location services are disabled");
  }

  function readPosition(): Position | null {
    const { position } = store.getState();
    const { isApproximate } = readPermission(store, "location");
    return position && isApproximate
      ? { ...position, accuracyM: APPROXIMATE_ACCURACY_M }
      : position;
  }

  return {
    ...createFakePermissionService(store, "location"),

    areServicesEnabled: async () => store.getState().areLocationServicesEnabled,

    watchPosition(onPosition, onError) {
      function reportState(): void {
        const error = getAccessError();
        const position = readPosition();
        if (error) onError(error);
        else if (position) onPosition(position);
      }

      reportState();
      const keys = ["position", "permissions", "areLocationServicesEnabled"] as const;
      const unsubscribers = keys.map((key) => subscribeToKey(store, key, reportState));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },

    async getCurrentPosition(timeoutMs) {
      const error = getAccessError();
      if (error) throw error;
      const position = readPosition();
      if (!position) throw new Error(`No position within ${timeoutMs} ms`);
      return position;
    },
  };
}
