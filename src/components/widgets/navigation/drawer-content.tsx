import { type DrawerContentComponentProps, useDrawerStatus } from "@react-navigation/drawer";
import Compass from "lucide-react-native/icons/compass";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconTile } from "@/components/ui/icon";
import { useBottomPadding } from "@/components/ui/screen-footer";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { HuntLogo } from "@/components/widgets/hunt/hunt-logo";
import { HuntStatusPill } from "@/components/widgets/hunt/hunt-status-pill";
import { InboxDrawerItem } from "@/components/widgets/notification/inbox-drawer-item";
import { UploadsDrawerItem } from "@/components/widgets/outbox/uploads-link";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { useMyHunts } from "@/shared/api/hunts.queries";
import type { HuntRole } from "@/shared/api/types";
import { MINUTE_MS } from "@/shared/domain/duration";
import { getNextPhaseTime } from "@/shared/domain/hunt-phase";
import { useNow } from "@/shared/hooks/use-now";
import { useOpenHunt } from "@/shared/hooks/use-open-hunt";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { DRAWER_TILE_SIZE, DrawerItem } from "./drawer-item";

const MAX_HUNTS_PER_ROLE = 5;

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isClosed = useDrawerStatus() === "closed";
  const route = state.routes[state.index];
  const huntListProps = {
    currentHuntId: route?.params && "huntId" in route.params ? route.params.huntId : undefined,
    onOpen: () => navigation.closeDrawer(),
  };

  return (
    <ScrollView
      aria-hidden={isClosed}
      contentContainerStyle={{ paddingTop: Math.max(insets.top, 12) + 16, paddingBottom }}
    >
      <View className="gap-1 px-3">
        <View className="gap-3 px-2 pb-5">
          <UserAvatar user={user} size={64} />
          <Text variant="subheading">{user.displayName}</Text>
        </View>
        <DrawerItem
          label="My Hunts"
          left={<IconTile icon={Compass} size={DRAWER_TILE_SIZE} />}
          isCurrent={route?.name === "MyHunts"}
          onPress={() => navigation.navigate("MyHunts")}
        />
        <InboxDrawerItem onOpen={() => navigation.closeDrawer()} />
        <DrawerItem
          label="Settings"
          left={<IconTile icon={Settings} size={DRAWER_TILE_SIZE} />}
          onPress={() => {
            navigation.closeDrawer();
            navigation.navigate("Settings");
          }}
        />
        <UploadsDrawerItem onOpen={() => navigation.closeDrawer()} />
        <ActiveHunts title="You play" huntRole="playing" {...huntListProps} />
        <ActiveHunts title="You organize" huntRole="organizing" {...huntListProps} />
      </View>
    </ScrollView>
  );
}

interface ActiveHuntsProps {
  title: string;
  huntRole: HuntRole;
  currentHuntId: unknown;
  onOpen: () => void;
}

/** Shortcuts to the user's upcoming and live hunts. */
function ActiveHunts({
  title,
  huntRole,
  currentHuntId,
  onOpen,
}: ActiveHuntsProps): ReactElement | null {
  const openHunt = useOpenHunt();
  const now = useNow(MINUTE_MS);
  const hunts = (useMyHunts(huntRole).data ?? [])
    .filter((hunt) => getNextPhaseTime(hunt, now) !== null)
    .slice(0, MAX_HUNTS_PER_ROLE);
  if (hunts.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} className="px-2 pb-1 pt-5" />
      {hunts.map((hunt) => (
        <DrawerItem
          key={hunt.id}
          label={hunt.title}
          left={<HuntLogo hunt={hunt} size={DRAWER_TILE_SIZE} />}
          isCurrent={hunt.id === currentHuntId}
          onPress={() => {
            onOpen();
            openHunt(hunt, huntRole);
          }}
        >
          <HuntStatusPill hunt={hunt} variant="plain" />
        </DrawerItem>
      ))}
    </>
  );
}
