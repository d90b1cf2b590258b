import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon";
import type { TaskType } from "@/shared/api/types";

import { taskTypeAppearances } from "./task-types";

export function TaskTypeIcon({ type, size }: { type: TaskType; size?: number }): ReactElement {
  const { icon, color } = taskTypeAppearances[type];
  return <IconTile icon={icon} color={color} size={size} />;
}
