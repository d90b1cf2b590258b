import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ui/progress-bar";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { useOwnStanding } from "@/shared/api/leaderboard.queries";
import { formatNumber, formatOrdinal } from "@/shared/domain/format-number";
import type { ProgressSummary } from "@/shared/domain/task-state";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

interface ScoreTilesProps {
  huntId: string;
  score: number;
  summary: ProgressSummary;
}

export function ScoreTiles({ huntId, score, summary }: ScoreTilesProps): ReactElement {
  const words = useVocabulary();
  const rank = useOwnStanding(huntId)?.rank;
  const unit = score === 1 ? "point" : "points";
  return (
    <StatTiles>
      <StatTile
        value={formatNumber(score)}
        label={rank ? `${unit} · ${formatOrdinal(rank)} place` : unit}
      />
      <StatTile value={summary.doneCount} suffix={`/ ${summary.totalCount} done`}>
        <ProgressBar
          label={`${capitalizeText(words.tasks)} done`}
          progress={summary.doneCount / summary.totalCount}
        />
      </StatTile>
    </StatTiles>
  );
}
