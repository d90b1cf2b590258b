import { useNavigation } from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import QrCode from "lucide-react-native/icons/qr-code";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useHuntPhase } from "@/shared/hooks/use-now";

export function DashboardShortcuts({ hunt }: { hunt: Hunt }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const params = { huntId: hunt.id };
  const phase = useHuntPhase(hunt);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Shortcut
        label="Leaderboard"
        icon={Trophy}
        onPress={() => navigation.navigate("OrganizerLeaderboard", params)}
      />
      <Shortcut
        label="Photos"
        icon={Images}
        onPress={() => navigation.navigate("OrganizerPhotos", params)}
      />
      {(phase === "upcoming" || phase === "live") && (
        <Shortcut
          label={`Invite ${words.players}`}
          icon={QrCode}
          onPress={() => navigation.navigate("Invitation", params)}
        />
      )}
    </View>
  );
}

interface ShortcutProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

function Shortcut({ label, icon, onPress }: ShortcutProps): ReactElement {
  return (
    <Card
      accessibilityLabel={label}
      onPress={onPress}
      className="min-w-[30%] grow items-center gap-1.5 px-1 py-3"
    >
      <Icon icon={icon} tone="accent" />
      <Text variant="caption">{label}</Text>
    </Card>
  );
}
