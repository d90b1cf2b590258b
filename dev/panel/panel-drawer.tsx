import { useState, type ReactElement, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

/** A handle at the screen's right edge, which opens `children` over the app. */
export function PanelDrawer({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open developer panel"
        className="absolute right-0 top-1/2 h-14 w-5 items-end justify-center"
        onPress={() => setIsOpen(true)}
      >
        <View className="h-10 w-1.5 rounded-l-full bg-white/40" />
      </Pressable>
      <Modal
        transparent
        visible={isOpen}
        animationType="fade"
        onRequestClose={() => setIsOpen(false)}
      >
        <View className="flex-1 justify-end bg-black/60">
          <View className="max-h-[80%] gap-4 rounded-t-card bg-background px-5 pb-12 pt-6">
            <Text role="heading" variant="subheading">
              Developer panel
            </Text>
            <ScrollView contentContainerClassName="gap-5">{children}</ScrollView>
            <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
          </View>
        </View>
      </Modal>
    </>
  );
}
