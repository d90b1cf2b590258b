import type { Permission, PermissionService } from "./permission";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  /** Null if the system reports no accuracy. */
  accuracyM: number | null;
  /** True if a mock location provider set the position. Only Android reports this. */
  isMocked: boolean;
}

export interface LocationPermission extends Permission {
  /** True if the user granted approximate location only, which is too coarse for a check-in. */
  isApproximate: boolean;
}

export interface Location extends PermissionService<LocationPermission> {
  /** Reads the system-wide location switch. */
  areServicesEnabled: () => Promise<boolean>;
  /** Starts high-accuracy updates, and returns a function that stops them. */
  watchPosition: (
    onPosition: (position: Position) => void,
    onError: (error: Error) => void,
  ) => () => void;
  /** Rejects if no fix arrives within `timeoutMs`. */
  getCurrentPosition: (timeoutMs: number) => Promise<Position>;
}
