import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { UploadsLink } from "@/components/widgets/outbox/uploads-link";
import type { Hunt } from "@/shared/api/types";
import { formatNumber } from "@/shared/domain/format-number";
import { formatDateTime } from "@/shared/domain/format-time";
import type { ProgressSummary } from "@/shared/domain/task-state";
import type { HuntPlay } from "@/shared/hooks/use-hunt-play";

import { FinishSummary } from "./finish-summary";
import { ScoreTiles } from "./score-tiles";

interface HuntOverviewProps {
  hunt: Hunt;
  play: HuntPlay;
  summary: ProgressSummary;
}

/** The figures and notices above the task list, for the user's role and the hunt's phase. */
export function HuntOverview({ hunt, play, summary }: HuntOverviewProps): ReactElement {
  const { phase, progress } = play;
  if (!progress) return <OrganizerOverview hunt={hunt} />;
  const hasEnded = phase === "ended" || phase === "archived";
  return (
    <>
      {hasEnded ? (
        <FinishSummary huntId={hunt.id} progress={progress} summary={summary} />
      ) : (
        <ScoreTiles huntId={hunt.id} score={progress.score} summary={summary} />
      )}
      {phase === "upcoming" && (
        <Notice icon={Lock} message={`Tasks unlock on ${formatDateTime(hunt.startsAt)}.`} />
      )}
      <UploadsLink huntId={hunt.id} pendingPoints={summary.pendingPoints} />
    </>
  );
}

function OrganizerOverview({ hunt }: { hunt: Hunt }): ReactElement {
  const { participantCount, totalPoints } = hunt;
  return (
    <>
      <StatTiles>
        <StatTile
          value={formatNumber(participantCount)}
          label={participantCount === 1 ? "player" : "players"}
        />
        <StatTile value={formatNumber(totalPoints)} label="points to win" />
      </StatTiles>
      <Notice icon={Eye} message="You’re viewing this hunt as its organizer." />
    </>
  );
}
