import type { ReactElement } from "react";
import { create } from "zustand";

import { App, type AppProps } from "@/app";

import { createFakePushService } from "./fakes/push-service";

const useLaunchCount = create(() => 0);

export function restartApp(): void {
  useLaunchCount.setState((count) => count + 1);
}

/** The app, which `restartApp` remounts. */
export function DevApp(props: AppProps): ReactElement {
  return <App key={useLaunchCount()} {...props} createPushService={createFakePushService} />;
}

async function sendJson(
  url: string,
  method: string,
  body: object,
  token?: string,
): Promise<object> {
  const response = await fetch(url, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
  return (await response.json()) as object;
}

/** Stores a session from the public API, as the app's Sign-in screen does, and restarts the app. */
export async function signIn(
  { apiUrl, device }: AppProps,
  deviceCredential: string,
  displayName?: string,
): Promise<void> {
  const session = (await sendJson(`${apiUrl}/api/v1/sessions`, "POST", { deviceCredential })) as {
    token: string;
    user: object;
  };
  const user = displayName
    ? await sendJson(`${apiUrl}/api/v1/me`, "PATCH", { displayName }, session.token)
    : session.user;
  await device.secureStore.setItem("deviceCredential", deviceCredential);
  await device.secureStore.setItem("session", JSON.stringify({ ...session, user }));
  restartApp();
}
