import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { DistanceList } from "@/components/widgets/map/distance-list";
import { TasksMap } from "@/components/widgets/map/tasks-map";
import { PlayLoader } from "@/components/widgets/task/task-loader";
import type { Hunt } from "@/shared/api/types";
import { listMappedTasks } from "@/shared/domain/hunt-map";
import { numberTasks } from "@/shared/domain/tour";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { HuntPlay } from "@/shared/hooks/use-hunt-play";
import { usePermission } from "@/shared/hooks/use-permission";
import { usePosition } from "@/shared/hooks/use-position";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useDevice } from "@/shared/providers/device.provider";

export function HuntMapScreen({ route }: RootScreenProps<"HuntMap">): ReactElement {
  return (
    <PlayLoader huntId={route.params.huntId}>
      {(hunt, play) => <HuntMap hunt={hunt} play={play} />}
    </PlayLoader>
  );
}

function HuntMap({ hunt, play }: { hunt: Hunt; play: HuntPlay }): ReactElement {
  const { location, maps } = useDevice();
  const backButton = useBackButton();
  const access = usePermission(location);
  const state = usePosition(access.permission?.status === "granted");
  const items = listMappedTasks(hunt, numberTasks(play.items));

  if (items.length === 0) {
    return (
      <Screen title="Map" left={backButton}>
        <EmptyState
          illustration="map"
          title="Nothing on the map yet"
          message={`Check-in ${getVocabulary(hunt).tasks} appear here once they unlock.`}
        />
      </Screen>
    );
  }
  const Content = maps.isAvailable ? TasksMap : DistanceList;
  return <Content hunt={hunt} items={items} location={{ access, state }} />;
}
