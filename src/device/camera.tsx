import { CameraView, Camera as ExpoCamera, type BarcodeScanningResult } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement } from "react";

import type { Camera, CameraPreviewProps, QrScannerProps } from "@/shared/interfaces/camera";

import { toPermission } from "./permission";

/** A code that has not been detected for this long has left the frame. */
const CODE_ABSENCE_MS = 2000;

function CameraPreview({
  ref,
  facing,
  isTorchOn,
  style,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error("takePictureAsync returned no picture");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      enableTorch={isTorchOn}
      style={style}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}

function QrScanner({ isPaused, isTorchOn, style, onScan, onError }: QrScannerProps): ReactElement {
  const lastDetectionTimes = useRef(new Map<string, number>());

  // The camera reports a code for every frame in which it is visible.
  function handleDetection({ data: payload }: BarcodeScanningResult): void {
    const now = Date.now();
    const lastDetectionTime = lastDetectionTimes.current.get(payload) ?? -Infinity;
    const isNewScan = now - lastDetectionTime >= CODE_ABSENCE_MS;
    if (isNewScan && isPaused) return;

    lastDetectionTimes.current.set(payload, now);
    if (isNewScan) onScan(payload);
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={handleDetection}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
  QrScanner,
};
