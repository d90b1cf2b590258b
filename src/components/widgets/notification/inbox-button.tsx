import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useUnreadCount } from "@/shared/api/notifications.queries";

export function InboxButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label="Inbox"
      badgeCount={useUnreadCount()}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
