import type { ReactElement } from "react";
import { create } from "zustand";

import { App, type AppProps } from "@/app";
import { DEVICE_CREDENTIAL_KEY } from "@/shared/services/device-identity";
import { SESSION_KEY } from "@/shared/stores/session.store";

import { createApiClient, readData } from "./api/client";
import { createFakePushService } from "./fakes/push-service";

const useLaunchCount = create(() => 0);

export function restartApp(): void {
  useLaunchCount.setState((count) => count + 1);
}

/** The app, which `restartApp` remounts. */
export function DevApp(props: AppProps): ReactElement {
  return <App key={useLaunchCount()} {...props} createPushService={createFakePushService} />;
}

/** Stores a session from the public API, as the app's Sign-in screen does, and restarts the app. */
export async function signIn(
  { apiUrl, device }: AppProps,
  deviceCredential: string,
  displayName?: string,
): Promise<void> {
  const session = await readData(
    createApiClient(apiUrl).POST("/sessions", { body: { deviceCredential } }),
  );
  const user = displayName
    ? await readData(createApiClient(apiUrl, session.token).PATCH("/me", { body: { displayName } }))
    : session.user;
  await device.secureStore.setItem(DEVICE_CREDENTIAL_KEY, deviceCredential);
  await device.secureStore.setItem(SESSION_KEY, JSON.stringify({ ...session, user }));
  restartApp();
}
