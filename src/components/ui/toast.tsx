import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { IconTile } from "./icon";
import { noticeAppearances, type NoticeContent } from "./notice";
import { InverseSurface } from "./surface";
import { Text } from "./text";

const TOAST_SHADOW = { boxShadow: "0 8px 28px rgba(0, 0, 0, 0.55)" };

export interface ToastOptions extends NoticeContent {
  /** Runs when the toast is tapped, which also dismisses it. */
  onPress?: () => void;
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({
  tone = "info",
  title,
  message,
  icon,
  onPress,
  onDismiss,
}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const appearance = noticeAppearances[tone];
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      pointerEvents="box-none"
      // The offset leaves the header's buttons reachable.
      style={{
        position: "absolute",
        top: Math.max(insets.top, 12) + 64,
        left: GUTTER,
        right: GUTTER,
      }}
    >
      <Pressable
        role="button"
        accessibilityHint={onPress ? "Opens it" : "Dismisses the message"}
        onPress={() => {
          onDismiss();
          onPress?.();
        }}
        className="max-w-full self-center active:opacity-90"
      >
        <InverseSurface
          className="flex-row items-center gap-3 rounded-row p-2 pr-5"
          style={TOAST_SHADOW}
        >
          <IconTile icon={icon ?? appearance.icon} tone={appearance.tone} size={40} />
          <View className="shrink">
            {title ? (
              <Text variant="detailStrong" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            <Text
              variant={title ? "detail" : "detailStrong"}
              tone={title ? "secondary" : "primary"}
              numberOfLines={4}
            >
              {message}
            </Text>
          </View>
        </InverseSurface>
      </Pressable>
    </Animated.View>
  );
}
