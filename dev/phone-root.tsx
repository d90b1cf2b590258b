import Constants from "expo-constants";
import type { ComponentType } from "react";

import { createDeviceServices } from "@/device/create-device-services";

import { getDevApiUrl } from "./api-url";
import { DevApp, signIn } from "./dev-app";
import { sendSampleNotification } from "./fakes/push-service";
import { PanelDrawer } from "./panel/panel-drawer";
import { PushSection } from "./panel/push-section";
import { UserSection } from "./panel/user-section";

/** On a phone the adapters are real, so the panel only switches users and sends notifications. */
export function createRoot(): ComponentType {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("expoConfig.hostUri is missing: start the app with npm run dev");
  const apiUrl = getDevApiUrl(new URL(`http://${hostUri}`).hostname);
  const appProps = { apiUrl, device: createDeviceServices(apiUrl) };

  return function PhoneRoot() {
    return (
      <>
        <DevApp {...appProps} />
        <PanelDrawer>
          <UserSection
            onSelect={(login) => signIn(appProps, login.deviceCredential, login.displayName)}
          />
          <PushSection onSend={sendSampleNotification} />
        </PanelDrawer>
      </>
    );
  };
}
