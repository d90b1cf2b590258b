import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useIsNarrowWindow } from "@/components/ui/use-is-narrow-window";
import { TaskTypeIcon } from "@/components/widgets/task/task-type-icon";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import type { Task } from "@/shared/api/types";
import { describePrerequisite } from "@/shared/domain/clue-chain";
import { formatCount } from "@/shared/domain/format-number";

interface TaskListRowProps {
  task: Task;
  prerequisite?: Task;
  isFirst: boolean;
  isLast: boolean;
  isReadOnly: boolean;
  onPress: () => void;
  onMove: (offset: -1 | 1) => void;
}

export function TaskListRow({
  task,
  prerequisite,
  isFirst,
  isLast,
  isReadOnly,
  onPress,
  onMove,
}: TaskListRowProps): ReactElement {
  const points = formatCount(task.points, "point");
  const isNarrow = useIsNarrowWindow();
  return (
    <Card className="flex-row items-center p-0 pr-1.5">
      <Pressable
        role="button"
        aria-label={`Edit ${task.title}`}
        accessibilityHint={`${taskTypeAppearances[task.type].label}, ${points}`}
        disabled={isReadOnly}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
      >
        <TaskTypeIcon type={task.type} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {task.title}
          </Text>
          <Text variant="detail" tone="secondary">
            {points}
          </Text>
          {prerequisite && (
            <Text variant="detail" tone="accent" numberOfLines={2}>
              {describePrerequisite(prerequisite)}
            </Text>
          )}
        </View>
      </Pressable>
      {!isReadOnly && (
        <View className={isNarrow ? "flex-col" : "flex-row"}>
          <IconButton
            icon={ChevronUp}
            label={`Move ${task.title} up`}
            variant="plain"
            size="small"
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={`Move ${task.title} down`}
            variant="plain"
            size="small"
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      )}
    </Card>
  );
}
