import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { Permission, PermissionService } from "@/shared/interfaces/permission";

export interface PermissionControl<State extends Permission = Permission> {
  /** Null until the first read. */
  permission: State | null;
  requestPermission: () => Promise<State>;
}

/** Reads a permission without a prompt, and again when the user returns from the system settings. */
export function usePermission<State extends Permission>(
  service: PermissionService<State>,
): PermissionControl<State> {
  const [permission, setPermission] = useState<State | null>(null);

  useEffect(() => {
    const readPermission = (): void => void service.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") readPermission();
    });
    return () => subscription.remove();
  }, [service]);

  async function requestPermission(): Promise<State> {
    const result = await service.requestPermission();
    setPermission(result);
    return result;
  }

  return { permission, requestPermission };
}
