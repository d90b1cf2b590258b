import type { LocationPermission } from "@/shared/interfaces/location";
import type { PermissionService } from "@/shared/interfaces/permission";

import type { DeviceStore, PermissionSettings } from "./device-store";

const PERMISSIONS: Record<PermissionSettings["location"], LocationPermission> = {
  undetermined: { status: "undetermined", canAskAgain: true, isApproximate: false },
  granted: { status: "granted", canAskAgain: true, isApproximate: false },
  approximate: { status: "granted", canAskAgain: true, isApproximate: true },
  denied: { status: "denied", canAskAgain: true, isApproximate: false },
  blocked: { status: "denied", canAskAgain: false, isApproximate: false },
};

export function readPermission(
  store: DeviceStore,
  name: keyof PermissionSettings,
): LocationPermission {
  return PERMISSIONS[store.getState().permissions[name]];
}

export function createFakePermissionService(
  store: DeviceStore,
  name: keyof PermissionSettings,
): PermissionService<LocationPermission> {
  return {
    getPermission: async () => readPermission(store, name),
    async requestPermission() {
      const { permissions } = store.getState();
      if (permissions[name] === "undetermined") {
        store.setState({ permissions: { ...permissions, [name]: "granted" } });
      }
      return readPermission(store, name);
    },
  };
}
