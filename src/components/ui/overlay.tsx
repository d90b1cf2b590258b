import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import { InverseContext } from "./surface";
import { ToastOutlet } from "./toast.provider";

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Shows its children above the whole app, for as long as its screen is the focused one. */
export function Overlay(props: OverlayProps): ReactElement {
  const isInScreen = useContext(NavigationContext) !== undefined;
  return isInScreen ? <ScreenOverlay {...props} /> : <WindowOverlay {...props} />;
}

/**
 * A link or a notification can open another screen at any time, which the overlay would cover.
 * The children unmount meanwhile, so keep typed text in the component that renders the overlay.
 */
function ScreenOverlay(props: OverlayProps): ReactElement | null {
  return useIsFocused() ? <WindowOverlay {...props} /> : null;
}

function WindowOverlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  // Unlike a Modal, a FullWindowOverlay leaves the focus in the field that it covers.
  useLayoutEffect(() => {
    if (Platform.OS === "ios") Keyboard.dismiss();
  }, []);

  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
      <InverseContext value={false}>
        {children}
        <ToastOutlet />
      </InverseContext>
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
