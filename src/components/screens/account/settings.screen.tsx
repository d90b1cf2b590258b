import Ban from "lucide-react-native/icons/ban";
import KeyRound from "lucide-react-native/icons/key-round";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { OperatorLinkGroup } from "@/components/widgets/account/operator-link-group";
import { SignOutRow } from "@/components/widgets/account/sign-out-row";
import { NotificationsSwitchRow } from "@/components/widgets/notification/notifications-switch-row";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { useProfile } from "@/shared/api/profile.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useDevice } from "@/shared/providers/device.provider";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

import { ProfileBackground } from "./profile-background";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  const user = useCurrentUser();
  const profileQuery = useProfile();
  const { appInfo } = useDevice();
  const editProfile = (): void => navigation.navigate("EditProfile");

  return (
    <Screen
      title="Settings"
      left={useBackButton()}
      right={
        <IconButton icon={Pencil} label="Edit profile" variant="frosted" onPress={editProfile} />
      }
      isFrosted
      background={<ProfileBackground />}
      onRefresh={() => profileQuery.refetch()}
      contentClassName="gap-3"
    >
      <View className="items-center gap-3 pb-3">
        <View className="rounded-full border-4 border-white">
          <UserAvatar user={user} size={96} />
        </View>
        <Text variant="title" className="max-w-full text-center">
          {user.displayName}
        </Text>
      </View>

      <ListGroup>
        <ListRow label="Display name and photo" icon={UserRound} onPress={editProfile} />
        <NotificationsSwitchRow />
        <ListRow
          label="Blocked users"
          icon={Ban}
          onPress={() => navigation.navigate("BlockedUsers")}
        />
      </ListGroup>

      <SectionHeader title="Account" className="pt-2" />
      <ListGroup>
        <ListRow
          label="Recovery code"
          icon={KeyRound}
          description={user.hasRecoveryCode ? undefined : "Not set up"}
          right={!user.hasRecoveryCode && <Icon icon={TriangleAlert} tone="warning" size={20} />}
          hasChevron
          onPress={() => navigation.navigate("RecoveryCode")}
        />
        <ListRow
          label="Signed-in phones"
          icon={Smartphone}
          onPress={() => navigation.navigate("SignedInPhones")}
        />
        <ListRow
          label="Restore an account"
          icon={RotateCcw}
          onPress={() => navigation.navigate("RestoreAccount")}
        />
      </ListGroup>

      <OperatorLinkGroup />

      <ListGroup>
        <SignOutRow />
        <ListRow
          label="Delete account"
          icon={Trash}
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>

      <Text variant="caption" tone="secondary" className="pt-1 text-center">
        Waypost {appInfo.version}
      </Text>
    </Screen>
  );
}
