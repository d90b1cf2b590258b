import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { PermissionService } from "./permission";

export type CameraFacing = "back" | "front";

export interface CameraHandle {
  /** Resolves with the URI of a temporary JPEG. Call it only after `onReady`. */
  capturePhoto: () => Promise<string>;
}

interface CameraViewProps {
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called when the camera fails to start. */
  onError?: (error: Error) => void;
}

export interface CameraPreviewProps extends CameraViewProps {
  ref?: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady?: () => void;
}

export interface QrScannerProps extends CameraViewProps {
  /** While true, codes in view are ignored. */
  isPaused?: boolean;
  /** Called once per scan: a code is reported again only after it has left the frame. */
  onScan: (payload: string) => void;
}

/** Mount one camera view at a time, with permission granted and only on a focused screen. */
export interface Camera extends PermissionService {
  Preview: ComponentType<CameraPreviewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
