import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/shared/theme/merge-classes";

export const DRAWER_TILE_SIZE = 40;

interface DrawerItemProps {
  label: string;
  /** An `IconTile` or a logo of `DRAWER_TILE_SIZE`. */
  left: ReactNode;
  /** Shown under the label. */
  children?: ReactNode;
  isCurrent?: boolean;
  onPress: () => void;
}

export function DrawerItem({
  label,
  left,
  children,
  isCurrent = false,
  onPress,
}: DrawerItemProps): ReactElement {
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={onPress}
      className={mergeClasses(
        "min-h-14 flex-row items-center gap-3 rounded-row p-2 active:opacity-60",
        isCurrent && "bg-white/10",
      )}
    >
      {left}
      <View className="flex-1 items-start">
        <Text variant="bodyStrong" numberOfLines={2}>
          {label}
        </Text>
        {children}
      </View>
    </Pressable>
  );
}
