import { BlurView } from "expo-blur";
import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { FormScrollView } from "./form-scroll-view";
import { Illustration } from "./illustration";
import type { IllustrationName } from "./illustrations";
import { Overlay } from "./overlay";
import { KeyboardFrame, useBottomPadding } from "./screen-footer";
import { InverseSurface } from "./surface";
import { TitleBlock } from "./title-block";

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  illustration?: IllustrationName;
  /** Fields and buttons. */
  children: ReactNode;
}

/** A white card on a dark blur. For a question, `useConfirm` and `usePrompt` are shorter. */
export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  illustration,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  if (!isOpen) return null;
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill} />
        <View className="absolute inset-0 bg-black/60" />
        <KeyboardFrame>
          <View
            className="flex-1 items-center justify-center px-gutter"
            style={{ paddingTop: insets.top + 12, paddingBottom: bottomPadding }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <InverseSurface className="w-full max-w-[400px] shrink overflow-hidden rounded-card">
              <FormScrollView bounces={false} style={{ flexGrow: 0 }}>
                <View className="gap-5 px-5 pb-5 pt-7">
                  <View className="items-center gap-3">
                    {illustration && <Illustration name={illustration} size={80} />}
                    <TitleBlock title={title} message={message} />
                  </View>
                  {children}
                </View>
              </FormScrollView>
            </InverseSurface>
          </View>
        </KeyboardFrame>
      </Animated.View>
    </Overlay>
  );
}
