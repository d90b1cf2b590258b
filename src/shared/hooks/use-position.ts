import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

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

/** Tracks the user's position while the screen is focused and `hasPermission` is true. */
export function usePosition(hasPermission: boolean): PositionState {
  const { location } = useDevice();
  const [state, setState] = useState<PositionState>({ status: "searching" });
  useFocusEffect(
    useCallback(
      () => (hasPermission ? trackPosition(location, setState) : undefined),
      [location, hasPermission],
    ),
  );
  return hasPermission ? state : { status: "searching" };
}
