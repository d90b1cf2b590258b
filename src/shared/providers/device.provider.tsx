import { createContext, useContext } from "react";

import type { DeviceServices } from "@/shared/interfaces/device-services";

const DeviceContext = createContext<DeviceServices | null>(null);

export const DeviceProvider = DeviceContext.Provider;

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) throw new Error("useDevice requires a DeviceProvider ancestor");
  return device;
}
