import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { SECOND_MS } from "@/shared/domain/duration";
import type { Location, Position } from "@/shared/interfaces/location";
import { useDevice } from "@/shared/providers/device.provider";

const RESTART_DELAY_MS = 3 * SECOND_MS;

export type PositionState =
  { status: "searching" | "servicesOff" } | { status: "found"; position: Position };

/** Restarts after a failure: no event reports that location services were switched back on. */
function trackPosition(location: Location, onState: (state: PositionState) => void): () => void {
  let isStopped = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;

  async function reportServices(): Promise<boolean> {
    const isEnabled = await location.areServicesEnabled().catch(() => false);
    if (!isStopped) onState({ status: isEnabled ? "searching" : "servicesOff" });
    return isEnabled;
  }

  function scheduleRestart(): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => void startWatching(), RESTART_DELAY_MS);
  }

  function handlePosition(position: Position): void {
    clearTimeout(restartTimer);
    onState({ status: "found", position });
  }

  function handleError(): void {
    void reportServices();
    scheduleRestart();
  }

  async function startWatching(): Promise<void> {
    stopWatching?.();
    stopWatching = undefined;
    const isEnabled = await reportServices();
    if (isStopped) return;
    if (isEnabled) stopWatching = location.watchPosition(handlePosition, handleError);
    else scheduleRestart();
  }

  void startWatching();
  return () => {
    isStopped = true;
    clearTimeout(restartTimer);
    stopWatching?.();
  };
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/**
 * Tracks the user's position while the screen is visible and `hasPermission` is true. A return to
 * the foreground starts a new search, because the user may have moved or changed the settings.
 */
export function usePosition(hasPermission: boolean): PositionState {
  const { location } = useDevice();
  const [state, setState] = useState<PositionState>({ status: "searching" });
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isTracking = hasPermission && appState !== "background";
  useFocusEffect(
    useCallback(
      () => (isTracking ? trackPosition(location, setState) : undefined),
      [location, isTracking],
    ),
  );
  return hasPermission ? state : { status: "searching" };
}
