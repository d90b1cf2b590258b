import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TaskTypeIcon } from "@/components/widgets/task/task-type-icon";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import type { PortableTask } from "@/shared/api/task-imports.queries";
import { formatCount } from "@/shared/domain/format-number";

function listDetails(task: PortableTask): string[] {
  const { choices, answers, hint, hintCost, revealText, lat, lng, radiusM } = task;
  const hintLabel = hintCost ? `Hint for ${formatCount(hintCost, "point")}` : "Hint";
  return [
    choices && `Choices: ${choices.join(" · ")}`,
    answers && `Accepts: ${answers.join(" · ")}`,
    task.type === "gps" && `Within ${radiusM} m of ${lat}, ${lng}`,
    hint && `${hintLabel}: ${hint}`,
    revealText && `Reveals: ${revealText}`,
  ].filter((detail) => typeof detail === "string");
}

interface TaskPreviewRowProps {
  task: PortableTask;
  /** Adds the answers, the hint and the other fields that players do not see at first. */
  hasDetails?: boolean;
}

/** A task that has not been added to a hunt yet. */
export function TaskPreviewRow({ task, hasDetails = false }: TaskPreviewRowProps): ReactElement {
  const prompt = task.question ?? task.instructions;
  return (
    <Card className="flex-row gap-3 p-3">
      <TaskTypeIcon type={task.type} />
      <View accessible className="flex-1 gap-0.5 pr-1">
        <Text variant="bodyStrong">{task.title}</Text>
        <Text variant="caption" tone="accent">
          {`${taskTypeAppearances[task.type].label} · ${formatCount(task.points, "point")}`}
        </Text>
        {prompt ? (
          <Text variant="detail" tone="secondary" numberOfLines={5} className="pt-1">
            {prompt}
          </Text>
        ) : null}
        {hasDetails &&
          listDetails(task).map((detail) => (
            <Text key={detail} variant="detail" numberOfLines={3}>
              {detail}
            </Text>
          ))}
      </View>
    </Card>
  );
}
