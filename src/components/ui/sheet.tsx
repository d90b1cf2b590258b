import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { Overlay } from "./overlay";
import { KeyboardFrame, useBottomPadding } from "./screen-footer";
import { TitleBlock } from "./title-block";

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };
/** By default the sheet takes a drag in any direction, so a row in it cannot scroll on Android. */
const VERTICAL_DRAG_OFFSETS: [number, number] = [-8, 8];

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
  const sheetRef = useRef<BottomSheet>(null);

  function handleClose(): void {
    onClose();
    // The parent may keep the sheet open, for example to confirm that edits are discarded.
    sheetRef.current?.expand();
  }

  if (!isOpen) return null;
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardFrame>
        <View className="flex-1">
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            activeOffsetY={VERTICAL_DRAG_OFFSETS}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            topInset={insets.top + 12}
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={handleClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-5 px-gutter pt-2" style={{ paddingBottom: bottomPadding }}>
                <TitleBlock title={title} message={message} />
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
