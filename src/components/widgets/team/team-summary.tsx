import { useNavigation } from "@react-navigation/native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { ListGroup, ListRow, SwitchRow } from "@/components/ui/list";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { TitleBlock } from "@/components/ui/title-block";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useOwnStanding } from "@/shared/api/leaderboard.queries";
import { useSetTeamClosed } from "@/shared/api/teams.queries";
import type { Hunt, Progress } from "@/shared/api/types";
import { formatNumber, formatOrdinal } from "@/shared/domain/format-number";
import { canSeeLeaderboard } from "@/shared/domain/hunt-visibility";
import { hasOwnCompletion, type Team } from "@/shared/domain/team";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useHuntPhase } from "@/shared/hooks/use-now";

interface TeamSummaryProps {
  hunt: Hunt;
  team: Team;
  progress: Progress;
}

/** The team's name, figures and settings. */
export function TeamSummary({ hunt, team, progress }: TeamSummaryProps): ReactElement {
  const rank = useOwnStanding(hunt.id)?.rank;
  const phase = useHuntPhase(hunt);
  const doneCount = progress.completions.filter(({ isScoring }) => isScoring).length;
  return (
    <View className="gap-4">
      <View className="items-center gap-3">
        <Avatar seed={team.id} name={team.name} size={84} />
        <TitleBlock title={team.name} />
      </View>
      <StatTiles>
        <StatTile value={formatNumber(progress.score)} label="points" />
        {canSeeLeaderboard(hunt) && (
          <StatTile value={rank ? formatOrdinal(rank) : "–"} label="place" />
        )}
        <StatTile
          value={doneCount}
          suffix={`/ ${hunt.taskCount}`}
          label={getVocabulary(hunt).tasks}
        />
      </StatTiles>
      <TeamSettings
        hunt={hunt}
        team={team}
        progress={progress}
        hasEnded={phase === "ended" || phase === "archived"}
      />
    </View>
  );
}

function TeamSettings({
  hunt,
  team,
  progress,
  hasEnded,
}: TeamSummaryProps & { hasEnded: boolean }): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation();
  const runAction = useToastAction();
  const setTeamClosed = useSetTeamClosed(hunt.id);

  if (hasEnded) {
    return (
      <ListGroup>
        <ListRow
          icon={Lock}
          label="Teams are final"
          description={`This ${words.hunt} has ended.`}
        />
      </ListGroup>
    );
  }

  const canSwitch = !hasOwnCompletion(progress);
  return (
    <ListGroup>
      <SwitchRow
        icon={Lock}
        label="Close to newcomers"
        description="Stops anyone else from joining."
        isOn={setTeamClosed.isPending ? setTeamClosed.variables : team.isClosed}
        isDisabled={setTeamClosed.isPending}
        onChange={(isClosed) => void runAction(setTeamClosed.mutateAsync(isClosed))}
      />
      <ListRow
        icon={ArrowLeftRight}
        label="Switch team"
        description={
          canSwitch
            ? `Possible until you complete a ${words.task}.`
            : `You’ve completed a ${words.task}, so you stay with this team.`
        }
        onPress={
          canSwitch ? () => navigation.navigate("SwitchTeam", { huntId: hunt.id }) : undefined
        }
      />
    </ListGroup>
  );
}
