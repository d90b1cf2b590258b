import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { UploadsLink } from "@/components/widgets/outbox/uploads-link";
import { DisqualifiedNotice } from "@/components/widgets/roster/disqualified-notice";
import { DownloadStatus } from "@/components/widgets/tour/download-status";
import { NextStopCard } from "@/components/widgets/tour/next-stop-card";
import type { Hunt } from "@/shared/api/types";
import { formatNumber } from "@/shared/domain/format-number";
import { formatDateTime } from "@/shared/domain/format-time";
import type { ProgressSummary } from "@/shared/domain/task-state";
import { numberTasks } from "@/shared/domain/tour";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import type { HuntPlay } from "@/shared/hooks/use-hunt-play";
import { useIsPreview } from "@/shared/hooks/use-play-actions";

import { FinishSummary } from "./finish-summary";
import { ScoreTiles } from "./score-tiles";

interface HuntOverviewProps {
  hunt: Hunt;
  play: HuntPlay;
  summary: ProgressSummary;
}

/** The figures and notices above the task list, for the user's role and the hunt's phase. */
export function HuntOverview({ hunt, play, summary }: HuntOverviewProps): ReactElement {
  const { phase, progress, items } = play;
  const isPreview = useIsPreview();
  if (!progress) return <OrganizerOverview hunt={hunt} />;
  const hasEnded = phase === "ended" || phase === "archived";
  const isTour = hunt.format === "tour";
  const tasksTitle = capitalizeText(getVocabulary(hunt).tasks);
  return (
    <>
      {progress.isDisqualified && (
        // The notice is translucent, and lies over the cover.
        <View className="rounded-row bg-background">
          <DisqualifiedNotice isTeam={hunt.teamMode} />
        </View>
      )}
      {hasEnded && <FinishSummary hunt={hunt} progress={progress} summary={summary} />}
      {!hasEnded && !isTour && (
        <ScoreTiles huntId={hunt.id} score={progress.score} summary={summary} />
      )}
      {phase === "live" && isTour && (
        <NextStopCard stops={numberTasks(items)} score={progress.score} />
      )}
      {phase === "upcoming" && (
        <Notice icon={Lock} message={`${tasksTitle} unlock on ${formatDateTime(hunt.startsAt)}.`} />
      )}
      {!hasEnded && isTour && !isPreview && (
        <DownloadStatus hunt={hunt} tasks={items.map(({ task }) => task)} />
      )}
      <UploadsLink huntId={hunt.id} pendingPoints={summary.pendingPoints} />
    </>
  );
}

function OrganizerOverview({ hunt }: { hunt: Hunt }): ReactElement {
  const { participantCount, totalPoints } = hunt;
  const words = getVocabulary(hunt);
  return (
    <StatTiles>
      <StatTile
        value={formatNumber(participantCount)}
        label={participantCount === 1 ? words.player : words.players}
      />
      <StatTile value={formatNumber(totalPoints)} label="points to win" />
    </StatTiles>
  );
}
