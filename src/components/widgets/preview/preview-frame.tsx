import Eye from "lucide-react-native/icons/eye";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

const BAR_HEIGHT = 44;

interface PreviewFrameProps {
  onExit: () => void;
  children: ReactNode;
}

/** Puts the preview's bar over `children`, which keep clear of it as they do of the status bar. */
export function PreviewFrame({ onExit, children }: PreviewFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <SafeAreaInsetsContext value={{ ...insets, top: insets.top + BAR_HEIGHT }}>
        {children}
      </SafeAreaInsetsContext>
      <View
        className="absolute inset-x-0 top-0 bg-accentInverse"
        style={{ paddingTop: insets.top }}
      >
        <View className="flex-row items-center gap-2 pl-gutter" style={{ height: BAR_HEIGHT }}>
          <Icon icon={Eye} size={18} />
          <Text
            variant="detailStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            className="flex-1"
          >
            Preview · nothing is saved
          </Text>
          <Pressable
            role="button"
            aria-label="Exit preview"
            onPress={onExit}
            className="justify-center self-stretch px-gutter active:opacity-60"
          >
            <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              Exit
            </Text>
          </Pressable>
        </View>
      </View>
    </View>
  );
}
