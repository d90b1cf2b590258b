import type { ReactElement, ReactNode } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { GUTTER } from "@/shared/theme/tokens";

interface DateTimeSheetProps {
  title: string;
  children: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The modal frame for iOS's wheels. Unlike `Sheet`, it has no drag gesture to compete with them. */
export function DateTimeSheet({
  title,
  children,
  onConfirm,
  onCancel,
}: DateTimeSheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-black/60">
        <View className="flex-1" onTouchEnd={onCancel} />
        <View
          className="gap-4 rounded-t-card bg-surface px-5 pt-6"
          style={{ paddingBottom: Math.max(insets.bottom, GUTTER) }}
        >
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {children}
          <View className="flex-row gap-2">
            <View className="flex-1">
              <Button label="Cancel" variant="secondary" onPress={onCancel} />
            </View>
            <View className="flex-1">
              <Button label="Done" onPress={onConfirm} />
            </View>
          </View>
        </View>
      </View>
    </Modal>
  );
}
