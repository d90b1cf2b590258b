import type { Hunt } from "@/shared/api/types";
import type { Position } from "@/shared/interfaces/location";
import type { MapViewProps } from "@/shared/interfaces/maps";

import { formatDirection, formatDistance, getCheckInTarget, measureCheckIn } from "./check-in";
import { isVisited, type NumberedTask } from "./tour";

/** Lists the GPS tasks whose location the user may know. */
export function listMappedTasks(hunt: Hunt, items: NumberedTask[]): NumberedTask[] {
  return items.filter(({ task, state }) => {
    const isLocked = hunt.isParticipant && (task.isLocked || state.status === "locked");
    return task.type === "gps" && !isLocked;
  });
}

/** Returns a marker for each of `mappedTasks`. A tour's markers are numbered and joined in order. */
export function getMapContent(
  hunt: Hunt,
  mappedTasks: NumberedTask[],
): Pick<MapViewProps, "markers" | "line"> {
  const isTour = hunt.format === "tour";
  const markers = mappedTasks.map((item) => {
    const { lat, lng } = getCheckInTarget(item.task);
    const isDone = isVisited(item);
    return {
      id: item.task.id,
      label: `${item.task.title}, ${isDone ? "done" : "to do"}`,
      variant: isDone ? ("done" as const) : ("pending" as const),
      number: isTour ? item.number : undefined,
      lat,
      lng,
    };
  });
  const hasRoute = isTour && markers.length > 1;
  return { markers, line: hasRoute ? { points: markers, variant: "route" } : null };
}

/** `140 m north-east`, or `You’re here` inside the task's circle. */
export function formatTaskDistance({ task }: NumberedTask, position: Position): string {
  const { isInRange, distanceM, bearingDegrees } = measureCheckIn(getCheckInTarget(task), position);
  if (isInRange) return "You’re here";
  return `${formatDistance(distanceM)} ${formatDirection(bearingDegrees)}`;
}
