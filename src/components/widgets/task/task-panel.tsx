import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { TaskFrame } from "@/components/ui/task-frame";
import { Text } from "@/components/ui/text";
import { MediaImage } from "@/components/widgets/media/media-image";
import type { Task } from "@/shared/api/types";
import { getTaskTitle } from "@/shared/domain/clue-chain";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import { useBackButton } from "@/shared/hooks/use-header-buttons";

import { TaskImageButton, TaskImageRow } from "./task-image";
import { taskTypeAppearances } from "./task-types";

const LONG_TITLE_LENGTH = 40;

export interface TaskPanelProps {
  task: Task;
  /** The task's image replaces it, unless `isMediaInteractive` is set. */
  media: ReactNode;
  /** True for a map or a scanner. The task's image then moves into the panel. */
  isMediaInteractive?: boolean;
  isMediaEssential?: boolean;
  headerRight?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame that all task types share: type, points, title and instructions above `children`. */
export function TaskPanel({
  task,
  media,
  isMediaInteractive = false,
  isMediaEssential,
  headerRight,
  footer,
  children,
}: TaskPanelProps): ReactElement {
  const { icon, actionLabel } = taskTypeAppearances[task.type];
  const coverKey = isMediaInteractive ? null : task.imageKey;
  return (
    <TaskFrame
      left={useBackButton()}
      right={coverKey ? <TaskImageButton imageKey={coverKey} /> : headerRight}
      media={
        coverKey ? (
          <MediaImage
            mediaKey={coverKey}
            size="full"
            fallback={media}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          media
        )
      }
      isMediaEssential={isMediaEssential}
      hasImage={coverKey !== null}
      footer={footer}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip icon={icon} label={actionLabel} />
        <TaskAward task={task} />
      </View>
      <Text role="heading" variant={task.title.length > LONG_TITLE_LENGTH ? "subheading" : "title"}>
        {getTaskTitle(task)}
      </Text>
      <TaskInstructions task={task} />
      {isMediaInteractive && task.imageKey ? <TaskImageRow imageKey={task.imageKey} /> : null}
      {children}
    </TaskFrame>
  );
}

function TaskAward({ task: { points, availablePoints } }: { task: Task }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {availablePoints < points && (
        <Text aria-hidden variant="detailStrong" tone="secondary" className="line-through">
          {formatNumber(points)}
        </Text>
      )}
      <Text aria-live="polite" variant="label" tone="accent">
        +{formatCount(availablePoints, "point")}
      </Text>
    </View>
  );
}

/** An information stop's text is the task itself, so it is set for reading at length. */
function TaskInstructions({ task: { type, instructions } }: { task: Task }): ReactElement | null {
  if (!instructions) return null;
  if (type !== "info") return <Text tone="secondary">{instructions}</Text>;
  return (
    <View className="gap-3.5">
      {instructions.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} className="text-[17px] leading-[27px]">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
