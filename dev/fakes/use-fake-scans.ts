import { useEffect } from "react";

import type { QrScannerProps } from "@/shared/interfaces/camera";

import { subscribeToKey, type DeviceStore } from "./device-store";

/** Passes the codes of `DeviceControls.scanCode` to a scanner. */
export function useFakeScans(store: DeviceStore, { isPaused, onScan }: QrScannerProps): void {
  useEffect(() => {
    if (isPaused) return;
    return subscribeToKey(store, "lastScan", (scan) => {
      if (scan) onScan(scan.payload);
    });
  }, [store, isPaused, onScan]);
}
