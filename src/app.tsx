import "./global.css";

import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import type { DeviceServices } from "@/shared/interfaces/device-services";
import { DeviceProvider } from "@/shared/providers/device.provider";

export interface AppProps {
  /** The server's origin, without a path: `https://waypost.example`. */
  apiUrl: string;
  device: DeviceServices;
}

export function App({ device }: AppProps): ReactElement {
  return (
    <DeviceProvider value={device}>
      <StatusBar style="light" />
    </DeviceProvider>
  );
}
