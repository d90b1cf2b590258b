import type { ReactElement } from "react";
import { View } from "react-native";

import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { TaskRow } from "@/components/widgets/task/task-row";
import { formatTaskDistance } from "@/shared/domain/hunt-map";
import { useBackButton } from "@/shared/hooks/use-header-buttons";

import { LocationNotice } from "./location-notice";
import type { MappedTasksProps } from "./tasks-map";

/** Stands in for the map in a build that has none. */
export function DistanceList({ hunt, items, location }: MappedTasksProps): ReactElement {
  const position = location.state.status === "found" ? location.state.position : null;
  return (
    <Screen layout="fill" title="Distances" subtitle="As the crow flies" left={useBackButton()}>
      <PagedList
        data={items}
        extraData={position}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item }) => (
          <TaskRow
            item={item}
            stopNumber={hunt.format === "tour" ? item.number : undefined}
            distance={position ? formatTaskDistance(item, position) : undefined}
          />
        )}
        ListHeaderComponent={
          <View className="pb-3">
            <LocationNotice {...location} />
          </View>
        }
      />
    </Screen>
  );
}
