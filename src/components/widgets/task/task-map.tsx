import type { ReactElement, Ref } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Hunt, Task } from "@/shared/api/types";
import { getCheckInTarget } from "@/shared/domain/check-in";
import type { Coordinates } from "@/shared/interfaces/location";
import type { MapHandle } from "@/shared/interfaces/maps";
import { useDevice } from "@/shared/providers/device.provider";
import { radii } from "@/shared/theme/tokens";

import { TaskArtwork } from "./task-artwork";

const HEADER_HEIGHT = 68;

interface TaskMapProps {
  hunt: Hunt;
  task: Task;
  userPosition?: Coordinates | null;
  isDone?: boolean;
  ref?: Ref<MapHandle>;
}

/** A GPS task's circle and the user's position, or artwork in a build that has no map. */
export function TaskMap({ hunt, task, userPosition, isDone, ref }: TaskMapProps): ReactElement {
  const { isAvailable, MapView } = useDevice().maps;
  const insets = useSafeAreaInsets();
  if (!isAvailable) return <TaskArtwork hunt={hunt} illustration="compass" />;

  const target = getCheckInTarget(task);
  const { lat, lng } = target;
  return (
    <MapView
      ref={ref}
      accessibilityLabel="Map of the check-in area"
      markers={[{ id: task.id, label: task.title, lat, lng, variant: isDone ? "done" : "pending" }]}
      circle={target}
      line={userPosition && { points: [userPosition, target], variant: "dotted" }}
      userPosition={userPosition}
      padding={{ top: insets.top + HEADER_HEIGHT, bottom: radii.panel }}
      style={StyleSheet.absoluteFill}
    />
  );
}
