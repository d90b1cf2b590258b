import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import { createInitialDeviceState, type DeviceSettings, type DeviceStore } from "../device-store";

/** Creates a store whose settings survive a reload of the tab, as a phone's survive an app restart. */
export function createBrowserStore(): DeviceStore {
  return createStore(
    persist(createInitialDeviceState, {
      name: "waypost-dev:device",
      storage: createJSONStorage(() => sessionStorage),
      partialize: (state): DeviceSettings => ({
        permissions: state.permissions,
        position: state.position,
        areLocationServicesEnabled: state.areLocationServicesEnabled,
        isOffline: state.isOffline,
        hasMapsKey: state.hasMapsKey,
        canShareImageCaption: state.canShareImageCaption,
      }),
    }),
  );
}
