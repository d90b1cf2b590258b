import Maximize from "lucide-react-native/icons/maximize";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { StatusPill } from "@/components/ui/status-pill";
import { TaskFrame } from "@/components/ui/task-frame";
import type { Hunt } from "@/shared/api/types";
import { getCheckInTarget } from "@/shared/domain/check-in";
import { getMapContent } from "@/shared/domain/hunt-map";
import { findNextStop, isVisited, type NumberedTask } from "@/shared/domain/tour";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { MapHandle } from "@/shared/interfaces/maps";
import { useDevice } from "@/shared/providers/device.provider";
import { radii } from "@/shared/theme/tokens";

import { LocationNotice, type UserLocation } from "./location-notice";
import { SelectedTaskCard } from "./selected-task-card";

/** The header, and a pin, which stands above its coordinate. */
const TOP_PADDING = 100;

export interface MappedTasksProps {
  hunt: Hunt;
  /** At least one GPS task. */
  items: NumberedTask[];
  location: UserLocation;
}

/** A hunt's GPS tasks and the user's position, above a card for the selected task. */
export function TasksMap({ hunt, items, location }: MappedTasksProps): ReactElement {
  const { maps, haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selected =
    items.find(({ task }) => task.id === selectedId) ?? findNextStop(items) ?? items[0];
  const position = location.state.status === "found" ? location.state.position : null;

  function selectTask(taskId: string): void {
    haptics.playSelection();
    setSelectedId(taskId);
  }

  function stepSelection(offset: number): void {
    const index = items.findIndex((item) => item === selected);
    const item = items.at((index + offset) % items.length);
    if (!item) return;
    selectTask(item.task.id);
    mapRef.current?.centerOn(getCheckInTarget(item.task));
  }

  return (
    <TaskFrame
      isMediaEssential
      isPanelCompact
      left={useBackButton()}
      title={
        hunt.isParticipant && (
          <StatusPill
            tone="success"
            label={`${items.filter(isVisited).length} of ${items.length} reached`}
          />
        )
      }
      right={
        <IconButton
          icon={Maximize}
          label="Show everything"
          variant="frosted"
          onPress={() => mapRef.current?.fitToContent()}
        />
      }
      media={
        <maps.MapView
          ref={mapRef}
          accessibilityLabel={`Map of ${hunt.title}`}
          {...getMapContent(hunt, items)}
          circle={selected && getCheckInTarget(selected.task)}
          userPosition={position}
          padding={{ top: insets.top + TOP_PADDING, bottom: radii.panel }}
          style={StyleSheet.absoluteFill}
          onMarkerPress={selectTask}
        />
      }
    >
      <View className="gap-4">
        {selected && (
          <SelectedTaskCard
            hunt={hunt}
            item={selected}
            position={position}
            onStep={items.length > 1 ? stepSelection : undefined}
          />
        )}
        <LocationNotice {...location} />
      </View>
    </TaskFrame>
  );
}
