import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { Tone } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { StopNumber } from "@/components/widgets/tour/stop-number";
import { describePrerequisite, getTaskTitle } from "@/shared/domain/clue-chain";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import type { TaskWithState } from "@/shared/domain/task-state";
import { colors } from "@/shared/theme/tokens";

import { TaskTypeIcon } from "./task-type-icon";
import { taskTypeAppearances } from "./task-types";

export function describeTask({ task, state, prerequisite }: TaskWithState): {
  text: string;
  tone: Tone;
} {
  switch (state.status) {
    case "done": {
      const label = state.teammateName ? `Done by ${state.teammateName}` : "Done";
      return { text: `${label} · +${formatNumber(state.pointsAwarded)}`, tone: "secondary" };
    }
    case "waiting":
      return { text: "Waiting to upload", tone: "warning" };
    case "held":
      return { text: "An organizer may still credit this", tone: "warning" };
    case "refused":
      return { text: "Try again", tone: "danger" };
    case "locked":
      if (prerequisite?.state.status === "waiting") {
        return { text: "Unlocking needs a connection", tone: "warning" };
      }
      if (prerequisite) return { text: describePrerequisite(prerequisite.task), tone: "secondary" };
      return { text: `Locked · ${formatCount(task.points, "point")}`, tone: "secondary" };
    case "open":
    case "closed":
      if (state.rejectionReason)
        return { text: `Not accepted: ${state.rejectionReason}`, tone: "danger" };
      return { text: taskTypeAppearances[task.type].actionLabel, tone: "secondary" };
  }
}

function TaskMark({ task, state }: TaskWithState): ReactElement {
  switch (state.status) {
    case "done":
      return (
        <View className="size-7 items-center justify-center rounded-full bg-success">
          <Icon icon={Check} size={17} color={colors.background} />
        </View>
      );
    case "waiting":
      return <Icon icon={CloudUpload} tone="warning" />;
    case "held":
      return <Icon icon={Hourglass} tone="warning" size={20} />;
    case "refused":
      return <Icon icon={RotateCw} tone="danger" size={20} />;
    case "locked":
      return <Icon icon={Lock} tone="secondary" size={20} />;
    case "open":
    case "closed":
      return (
        <Text variant="label" tone={state.status === "open" ? "primary" : "secondary"} isTabular>
          +{formatNumber(task.availablePoints)}
        </Text>
      );
  }
}

interface TaskRowProps {
  item: TaskWithState;
  /** Replaces the type's icon, in a tour. */
  stopNumber?: number;
  /** Follows the task's state. */
  distance?: string;
}

export const TaskRow = memo(function TaskRow({
  item,
  stopNumber,
  distance,
}: TaskRowProps): ReactElement {
  const navigation = useNavigation();
  const { task } = item;
  const { text: stateText, tone } = describeTask(item);
  const text = distance ? `${stateText} · ${distance}` : stateText;
  return (
    <Pressable
      role="button"
      aria-label={getTaskTitle(task)}
      accessibilityHint={`${text}. ${formatCount(task.availablePoints, "point")}`}
      onPress={() => navigation.navigate("TaskDetail", { huntId: task.huntId, taskId: task.id })}
      className="min-h-[72px] flex-row items-center gap-3.5 rounded-row bg-surface p-3 pr-4 active:opacity-80"
    >
      {stopNumber ? <StopNumber number={stopNumber} /> : <TaskTypeIcon type={task.type} />}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {getTaskTitle(task)}
        </Text>
        <Text variant="detail" tone={tone} numberOfLines={2}>
          {text}
        </Text>
      </View>
      <TaskMark {...item} />
    </Pressable>
  );
});
