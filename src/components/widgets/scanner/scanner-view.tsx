import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { QrScannerProps } from "@/shared/interfaces/camera";
import { useDevice } from "@/shared/providers/device.provider";

import { ScannerViewfinder } from "./scanner-viewfinder";

interface ScannerViewProps extends Omit<QrScannerProps, "style"> {
  /** False leaves the view black, for example until the permission has been read. */
  isCameraAllowed?: boolean;
  label?: string;
}

/** The scanner under its viewfinder, as a `TaskFrame`'s media. It runs only on a focused screen. */
export function ScannerView({
  isCameraAllowed = true,
  label = "Point at the QR code",
  ...scannerProps
}: ScannerViewProps): ReactElement {
  const { QrScanner } = useDevice().camera;
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-black">
      {isFocused && isCameraAllowed && (
        <>
          <QrScanner {...scannerProps} style={StyleSheet.absoluteFill} />
          <ScannerViewfinder label={label} />
        </>
      )}
    </View>
  );
}
