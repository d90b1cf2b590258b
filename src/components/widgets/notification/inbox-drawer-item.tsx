import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { DRAWER_TILE_SIZE, DrawerItem } from "@/components/widgets/navigation/drawer-item";
import { useUnreadCount } from "@/shared/api/notifications.queries";

export function InboxDrawerItem({ onOpen }: { onOpen: () => void }): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <DrawerItem
      label="Inbox"
      left={<IconTile icon={Bell} size={DRAWER_TILE_SIZE} />}
      onPress={() => {
        onOpen();
        navigation.navigate("Inbox");
      }}
    >
      {unreadCount > 0 && (
        <Text variant="caption" tone="accent">
          {unreadCount} unread
        </Text>
      )}
    </DrawerItem>
  );
}
