import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import type { Camera, CameraPreviewProps, QrScannerProps } from "@/shared/interfaces/camera";

import type { DeviceStore } from "../device-store";
import { createFakePermissionService } from "../permission";
import { useFakeScans } from "../use-fake-scans";
import { renderScene, type SceneName } from "./scenes";

interface SceneViewProps extends Omit<CameraPreviewProps, "ref" | "facing"> {
  scene: SceneName;
  testID: string;
}

function SceneView({
  scene,
  testID,
  isTorchOn,
  style,
  onReady,
  onError,
}: SceneViewProps): ReactElement {
  const [uri, setUri] = useState<string>();
  const showScene = useEffectEvent((sceneUri: string) => {
    setUri(sceneUri);
    onReady?.();
  });
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    renderScene(scene).then(
      (sceneUri) => showScene(sceneUri),
      (error: Error) => reportError(error),
    );
  }, [scene]);

  return (
    <View testID={testID} aria-hidden style={style}>
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {isTorchOn && <View className="absolute inset-0 bg-white/20" />}
    </View>
  );
}

function FakeCameraPreview({ ref, facing, ...props }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: () => renderScene(facing) }));
  return <SceneView scene={facing} testID="camera-preview" {...props} />;
}

export function createFakeCamera(store: DeviceStore): Camera {
  function FakeQrScanner(props: QrScannerProps): ReactElement {
    useFakeScans(store, props);
    return <SceneView scene="scanner" testID="qr-scanner" {...props} />;
  }

  return {
    ...createFakePermissionService(store, "camera"),
    Preview: FakeCameraPreview,
    QrScanner: FakeQrScanner,
  };
}
