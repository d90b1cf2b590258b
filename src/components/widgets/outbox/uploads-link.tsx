import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { DRAWER_TILE_SIZE, DrawerItem } from "@/components/widgets/navigation/drawer-item";
import { formatCount } from "@/shared/domain/format-number";
import { isHeld, type OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useOutboxEntries } from "@/shared/outbox/use-outbox";

function summarizeEntries(entries: OutboxEntry[]): { text: string; hasRefusals: boolean } {
  const pendingCount = entries.filter((entry) => entry.status === "pending").length;
  const heldCount = entries.filter(isHeld).length;
  const refusedCount = entries.length - pendingCount - heldCount;
  const parts = [
    pendingCount > 0 && `${formatCount(pendingCount, "upload")} queued`,
    heldCount > 0 && `${heldCount} with the organizer`,
    refusedCount > 0 && `${refusedCount} not accepted`,
  ];
  return { text: parts.filter(Boolean).join(" · "), hasRefusals: refusedCount > 0 };
}

interface UploadsLinkProps {
  huntId: string;
  pendingPoints: number;
}

/** Hunt Home's way to the Uploads screen, while the outbox holds entries of the hunt. */
export function UploadsLink({ huntId, pendingPoints }: UploadsLinkProps): ReactElement | null {
  const navigation = useNavigation();
  const entries = useOutboxEntries().filter((entry) => entry.huntId === huntId);
  if (entries.length === 0) return null;
  const { text, hasRefusals } = summarizeEntries(entries);
  return (
    <Card
      onPress={() => navigation.navigate("Uploads")}
      className="min-h-11 flex-row items-center gap-2.5 py-3"
    >
      <Icon
        icon={hasRefusals ? CircleAlert : CloudUpload}
        tone={hasRefusals ? "danger" : "warning"}
        size={18}
      />
      <View className="flex-1 flex-row flex-wrap gap-x-2.5">
        {pendingPoints > 0 && (
          <Text variant="detailStrong">+{formatCount(pendingPoints, "point")} pending</Text>
        )}
        <Text variant="detail" tone="secondary">
          {text}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="secondary" size={18} />
    </Card>
  );
}

/** The drawer's way to the Uploads screen, while the outbox holds any entry. */
export function UploadsDrawerItem({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  if (entries.length === 0) return null;
  const { text, hasRefusals } = summarizeEntries(entries);
  const tone = hasRefusals ? "danger" : "warning";
  return (
    <DrawerItem
      label="Uploads"
      left={<IconTile icon={CloudUpload} tone={tone} size={DRAWER_TILE_SIZE} />}
      onPress={() => {
        onOpen();
        navigation.navigate("Uploads");
      }}
    >
      <Text variant="detail" tone="secondary">
        {text}
      </Text>
    </DrawerItem>
  );
}
