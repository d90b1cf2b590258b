import { useNavigation } from "@react-navigation/native";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useAnnouncements } from "@/shared/api/announcements.queries";

import { useUnreadAnnouncements } from "./use-unread-announcements";

export function AnnouncementsButton({ huntId }: { huntId: string }): ReactElement {
  const navigation = useNavigation();
  // Keeps the list in the cache, so that it opens offline.
  useAnnouncements(huntId);
  return (
    <IconButton
      icon={Megaphone}
      label="Announcements"
      variant="frosted"
      badgeCount={useUnreadAnnouncements(huntId).length}
      onPress={() => navigation.navigate("Announcements", { huntId })}
    />
  );
}
