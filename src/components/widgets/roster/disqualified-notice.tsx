import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";

export function DisqualifiedNotice({ isTeam }: { isTeam: boolean }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={Ban}
      title={isTeam ? "Your team is disqualified" : "You’re disqualified"}
      message="You’re off the leaderboard and can’t win rewards. Your points are kept in case the organizer reinstates you."
    />
  );
}
