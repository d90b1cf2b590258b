import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { Camera, CameraPreviewProps, QrScannerProps } from "@/shared/interfaces/camera";
import type { DateTimePickerProps } from "@/shared/interfaces/date-time-picker";
import type { MapViewProps } from "@/shared/interfaces/maps";

import type { DeviceStore } from "../../dev/fakes/device-store";
import { createFakePermissionService } from "../../dev/fakes/permission";
import { useFakeScans } from "../../dev/fakes/use-fake-scans";

export const CAPTURED_PHOTO_URI = "file:///cache/captured-photo.jpg";

/** Has the label "Camera preview", and is ready as soon as it mounts. */
function TestCameraPreview({
  ref,
  facing,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => CAPTURED_PHOTO_URI }));

  return <View accessibilityLabel="Camera preview" {...{ facing, isTorchOn, onError }} />;
}

export function createTestCamera(store: DeviceStore): Camera {
  /** Has the label "QR scanner". Scan with `controls.scanCode`. */
  function TestQrScanner(props: QrScannerProps): ReactElement {
    useFakeScans(store, props);
    return <View accessibilityLabel="QR scanner" {...props} />;
  }

  return {
    ...createFakePermissionService(store, "camera"),
    Preview: TestCameraPreview,
    QrScanner: TestQrScanner,
  };
}

/** Has the test id "date-time-picker". Use `fireEvent(picker, "confirm", date)` or `"cancel"`. */
export function TestDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" accessibilityLabel={props.title} {...props} />;
}

/** Exposes its props, and a button per marker. Pick a point with `fireEvent.press(map, { lat, lng })`. */
export function TestMapView({ ref, ...props }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ fitToContent: jest.fn(), centerOn: jest.fn() }));

  return (
    <View testID="map" {...props}>
      {props.markers?.map(({ id, label }) => (
        <Pressable
          key={id}
          role="button"
          accessibilityLabel={label}
          onPress={() => props.onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
