import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { Overlay } from "./overlay";
import { KeyboardFrame, useBottomPadding } from "./screen-footer";
import { Text } from "./text";

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  /** Called after a swipe down, a tap on the backdrop, or Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It rises above the keyboard, so any field works in it. */
export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  if (!isOpen) return null;
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardFrame>
        <View className="flex-1">
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + 12}
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-5 px-gutter pt-2" style={{ paddingBottom: bottomPadding }}>
                <View className="gap-1.5">
                  <Text role="heading" variant="heading" numberOfLines={3} className="text-center">
                    {title}
                  </Text>
                  {message ? (
                    <Text tone="secondary" className="text-center">
                      {message}
                    </Text>
                  ) : null}
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardFrame>
    </Overlay>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close sheet"
      accessibilityHint=""
    />
  );
}

function SheetBackground(): ReactElement {
  return <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />;
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
