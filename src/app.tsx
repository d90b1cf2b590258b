import "./global.css";

import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { UiProviders } from "@/components/ui/ui-providers";
import { RootNavigator } from "@/routers/root.navigator";
import type { DeviceServices } from "@/shared/interfaces/device-services";
import { AppServicesProvider } from "@/shared/providers/app-services.provider";
import { DeviceProvider } from "@/shared/providers/device.provider";
import {
  type PushServiceFactory,
  PushServiceFactoryContext,
} from "@/shared/providers/push-service.provider";
import { fonts } from "@/shared/theme/fonts";

// The root navigator hides the splash screen once the first screen is ready.
void preventAutoHideAsync();

export interface AppProps {
  /** The server's origin, without a path: `https://waypost.example`. */
  apiUrl: string;
  device: DeviceServices;
  /** Defaults to the service that receives the server's notifications. */
  createPushService?: PushServiceFactory;
}

/** The props are read once. To change them, remount the app with another `key`. */
export function App({ apiUrl, device, createPushService }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  return (
    <DeviceProvider value={device}>
      <StatusBar style="light" />
      <UiProviders>
        <AppServicesProvider apiUrl={apiUrl}>
          <PushServiceFactoryContext value={createPushService}>
            {(areFontsLoaded || fontError) && <RootNavigator />}
          </PushServiceFactoryContext>
        </AppServicesProvider>
      </UiProviders>
    </DeviceProvider>
  );
}
