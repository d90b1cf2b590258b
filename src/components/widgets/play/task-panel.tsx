import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { TaskFrame } from "@/components/ui/task-frame";
import { Text } from "@/components/ui/text";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import type { Task } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { useBackButton } from "@/shared/hooks/use-header-buttons";

const LONG_TITLE_LENGTH = 40;

interface TaskPanelProps {
  task: Task;
  media: ReactNode;
  isMediaEssential?: boolean;
  headerRight?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame that all task types share: type, points, title and instructions above `children`. */
export function TaskPanel({
  task,
  media,
  isMediaEssential,
  headerRight,
  footer,
  children,
}: TaskPanelProps): ReactElement {
  const { icon, actionLabel } = taskTypeAppearances[task.type];
  return (
    <TaskFrame
      left={useBackButton()}
      right={headerRight}
      media={media}
      isMediaEssential={isMediaEssential}
      footer={footer}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip icon={icon} label={actionLabel} />
        <Text variant="label" tone="accent">
          +{formatCount(task.points, "point")}
        </Text>
      </View>
      <Text role="heading" variant={task.title.length > LONG_TITLE_LENGTH ? "subheading" : "title"}>
        {task.title}
      </Text>
      {task.instructions ? <Text tone="secondary">{task.instructions}</Text> : null}
      {children}
    </TaskFrame>
  );
}
