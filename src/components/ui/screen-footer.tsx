import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_BOTTOM_PADDING = 20;
const KEYBOARD_GAP = 12;

/** Returns the padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}

/** Fills its parent and shrinks above the keyboard, which covers the bottom padding. */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - bottomPadding}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 px-gutter pt-3" style={{ paddingBottom: useBottomPadding() }}>
      {children}
    </View>
  );
}
