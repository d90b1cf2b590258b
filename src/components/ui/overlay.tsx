import type { ReactElement, ReactNode } from "react";
import { Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import { InverseContext } from "./surface";

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Shows its children above the whole app while it is mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
      <InverseContext value={false}>{children}</InverseContext>
    </GestureHandlerRootView>
  );
  // An iOS view controller presents one Modal at a time, so a dialog could not follow a sheet.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
