import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { Network } from "@/shared/interfaces/network";
import { startTourCleanup } from "@/shared/offline/tour-cleanup";
import { startTourUpdates } from "@/shared/offline/tour-updates";
import { watchHeldCompletions } from "@/shared/outbox/held-completions";

import type { AppServices } from "./app-services";
import type { UserServices } from "./user-services";

/**
 * Starts the WebSocket and the outbox, and resumes them and the queries when the app returns to
 * the foreground or the connection returns. Returns a function that stops everything.
 */
export function startSynchronization(
  services: UserServices,
  { clock, connectionStore }: AppServices,
  network: Network,
): () => void {
  const { realtime, outbox, queryClient, tourImages } = services;

  function resumeSynchronization(): void {
    realtime.checkConnection();
    outbox.flush();
  }

  function setOffline(isOffline: boolean): void {
    connectionStore.setState({ isOffline });
  }

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    if (appState === "active") resumeSynchronization();
  });

  const removeListeners = [
    () => appStateSubscription.remove(),
    network.onConnectivityChange((isConnected) =>
      isConnected ? resumeSynchronization() : setOffline(true),
    ),
    connectionStore.subscribe(({ isOffline }, previous) => {
      onlineManager.setOnline(!isOffline);
      if (previous.isOffline && !isOffline) resumeSynchronization();
    }),
    startTourCleanup(services),
    startTourUpdates(services, clock),
    watchHeldCompletions(outbox, queryClient),
    realtime.onMessage("authenticated", () => setOffline(false)),
    realtime.onMessage("pong", ({ serverTime }) => {
      clock.synchronize(serverTime);
      setOffline(false);
    }),
  ];

  onlineManager.setOnline(!connectionStore.getState().isOffline);
  realtime.start();
  outbox.start().catch((error: unknown) => console.error("Failed to restore the outbox", error));
  tourImages.start().catch((error: unknown) => console.error("Failed to list tour images", error));

  return () => {
    removeListeners.forEach((removeListener) => removeListener());
    realtime.stop();
    outbox.stop();
    tourImages.stop();
  };
}
