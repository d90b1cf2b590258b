import { useNavigation } from "@react-navigation/native";
import Play from "lucide-react-native/icons/play";
import QrCode from "lucide-react-native/icons/qr-code";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/list";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { useOpenHunt } from "@/shared/hooks/use-open-hunt";

/** The ways from a launched hunt's editor to its invitation, its leaderboard and its tasks. */
export function LaunchedSection({ hunt }: { hunt: Hunt }): ReactElement {
  const navigation = useNavigation();
  const openHunt = useOpenHunt();
  const phase = useHuntPhase(hunt);
  const isJoinable = phase === "upcoming" || phase === "live";
  const huntId = hunt.id;
  const joinCode = hunt.joinCode ?? undefined;

  function openLeaderboard(): void {
    navigation.navigate(
      "Main",
      { screen: "Hunt", params: { huntId, screen: "Leaderboard" } },
      { pop: true },
    );
  }

  function playHunt(): void {
    if (hunt.isParticipant) openHunt(hunt, "playing");
    else navigation.navigate("JoinHunt", { code: joinCode });
  }

  return (
    <ListGroup>
      {isJoinable && (
        <ListRow
          label="Invite players"
          icon={QrCode}
          value={joinCode}
          onPress={() => navigation.navigate("Invitation", { huntId })}
        />
      )}
      <ListRow
        label={isJoinable ? "Watch the hunt" : "See the results"}
        icon={Trophy}
        value={formatCount(hunt.participantCount, "player")}
        onPress={openLeaderboard}
      />
      {isJoinable && <ListRow label="Play this hunt" icon={Play} onPress={playHunt} />}
    </ListGroup>
  );
}
