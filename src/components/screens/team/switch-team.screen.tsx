import type { ReactElement } from "react";

import { TeamPicker } from "@/components/widgets/team/team-picker";
import { useHunt } from "@/shared/api/hunts.queries";
import { useProgress } from "@/shared/api/progress.queries";
import { useSwitchTeam } from "@/shared/api/teams.queries";
import type { RootScreenProps } from "@/shared/interfaces/routes";

export function SwitchTeamScreen({
  navigation,
  route,
}: RootScreenProps<"SwitchTeam">): ReactElement {
  const { huntId } = route.params;
  const switchTeam = useSwitchTeam(huntId);
  const hunt = useHunt(huntId).data;
  const currentTeamId = useProgress(huntId).data?.team?.id;

  async function submitTeam(teamName: string): Promise<void> {
    await switchTeam.mutateAsync(teamName);
    navigation.goBack();
  }

  return (
    <TeamPicker
      title="Switch team"
      source={{ huntId }}
      hunt={hunt}
      currentTeamId={currentTeamId}
      onSubmit={submitTeam}
    />
  );
}
