import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { TaskTypeIcon } from "@/components/widgets/task/task-type-icon";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import type { Dashboard } from "@/shared/api/dashboard.queries";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { formatCompetitorCount } from "@/shared/domain/format-competitors";
import { getVocabulary } from "@/shared/domain/vocabulary";

const PAGE_SIZE = 15;

interface TaskRatesProps {
  hunt: Hunt;
  dashboard: Dashboard;
}

/** The share of competitors that have completed each task. */
export function TaskRates({ hunt, dashboard }: TaskRatesProps): ReactElement | null {
  const words = getVocabulary(hunt);
  const { data: tasks } = useTasks(hunt.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!tasks) return null;
  const counts = new Map(dashboard.tasks.map((task) => [task.taskId, task.competitorCount]));

  return (
    <>
      <SectionHeader
        title="Completion rate"
        className="pb-1 pt-4"
        right={
          <Text variant="detail" tone="secondary">
            of {formatCompetitorCount(dashboard.competitorCount, hunt)}
          </Text>
        }
      />
      <ListGroup className="py-1.5">
        {tasks.slice(0, visibleCount).map((task) => (
          <TaskRate
            key={task.id}
            task={task}
            rate={(counts.get(task.id) ?? 0) / Math.max(dashboard.competitorCount, 1)}
          />
        ))}
        {tasks.length > visibleCount && (
          <Button
            label={`Show more ${words.tasks}`}
            variant="link"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}

function TaskRate({ task, rate }: { task: Task; rate: number }): ReactElement {
  const navigation = useNavigation();
  // Players who have left keep their completions, so the rate can exceed 1.
  const percent = Math.round(Math.min(rate, 1) * 100);
  return (
    <Pressable
      role="button"
      aria-label={`${task.title}, ${percent}%`}
      accessibilityHint="Opens its completions"
      onPress={() => navigation.navigate("Review", { huntId: task.huntId, taskId: task.id })}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <TaskTypeIcon type={task.type} size={40} />
      <View className="flex-1 gap-2">
        <View className="flex-row gap-3">
          <Text variant="detailStrong" numberOfLines={1} className="flex-1">
            {task.title}
          </Text>
          <Text variant="label" isTabular>
            {percent}%
          </Text>
        </View>
        <ProgressBar
          progress={rate}
          label={task.title}
          color={taskTypeAppearances[task.type].color}
        />
      </View>
    </Pressable>
  );
}
