import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { StatTile, StatTiles } from "@/components/ui/stat-tiles";
import { Text } from "@/components/ui/text";
import { TitleBlock } from "@/components/ui/title-block";
import type { ImportPreview, ImportProblem } from "@/shared/api/task-imports.queries";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { TaskPreviewRow } from "../common/task-preview-row";
import { getProblemLocation, getProblemMessage } from "./problem-text";

function IgnoredColumnsNotice({ headers }: { headers: string[] }): ReactElement | null {
  if (headers.length === 0) return null;
  const names = headers.map((header) => `“${header}”`).join(", ");
  return (
    <Notice
      tone="warning"
      title={`${formatCount(headers.length, "column")} left out`}
      message={`We don’t recognize ${names}. The sample file has every column name.`}
    />
  );
}

export function ImportedTaskList({ preview }: { preview: ImportPreview }): ReactElement {
  const { tasks, ignoredColumns } = preview;
  const totalPoints = tasks.reduce((sum, { points }) => sum + points, 0);
  return (
    <PagedList
      data={tasks}
      renderItem={({ item }) => <TaskPreviewRow task={item} hasDetails />}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <StatTiles>
            <StatTile value={tasks.length} label="ready to add" />
            <StatTile value={formatNumber(totalPoints)} label="points in all" />
          </StatTiles>
          <IgnoredColumnsNotice headers={ignoredColumns} />
        </View>
      }
    />
  );
}

export function ProblemList({ preview }: { preview: ImportPreview }): ReactElement {
  const { problems, ignoredColumns } = preview;
  return (
    <PagedList
      data={problems}
      renderItem={({ item }) => <ProblemRow problem={item} />}
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          <View className="items-center">
            <Illustration name="memo" size={80} />
          </View>
          <TitleBlock
            title={`${formatCount(problems.length, "thing")} to fix`}
            message="Nothing was added. Fix your file, then choose it again."
          />
          <IgnoredColumnsNotice headers={ignoredColumns} />
        </View>
      }
    />
  );
}

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const words = useVocabulary();
  return (
    <Card className="flex-row gap-3">
      <Icon icon={CircleAlert} tone="danger" />
      <View accessible className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{getProblemLocation(problem)}</Text>
        <Text variant="detail" tone="secondary">
          {getProblemMessage(problem, words)}
        </Text>
      </View>
    </Card>
  );
}
