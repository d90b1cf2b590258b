import type { ReactElement } from "react";

import { useEnterHunt } from "@/components/widgets/join/use-enter-hunt";
import { TeamPicker } from "@/components/widgets/team/team-picker";
import { useKnownPreview } from "@/shared/api/join.queries";
import type { RootScreenProps } from "@/shared/interfaces/routes";

export function JoinTeamScreen({ route }: RootScreenProps<"JoinTeam">): ReactElement {
  const { joinCode } = route.params;
  const enterHunt = useEnterHunt();
  const preview = useKnownPreview(joinCode);
  return (
    <TeamPicker
      title="Choose a team"
      source={{ joinCode }}
      hunt={preview}
      onSubmit={(teamName) => enterHunt({ joinCode, teamName })}
    />
  );
}
