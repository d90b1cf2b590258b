import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { HuntUnavailable } from "@/components/widgets/hunt/hunt-unavailable";
import { QueryFallback } from "@/components/widgets/query/query-content";
import { isRefusal } from "@/shared/api/api-error";
import { useHunt } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import type { TaskWithState } from "@/shared/domain/task-state";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { type HuntPlay, useHuntPlay } from "@/shared/hooks/use-hunt-play";
import { useOpenHuntTab } from "@/shared/hooks/use-open-hunt-tab";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

export interface LoadedTask extends TaskWithState {
  hunt: Hunt;
  play: HuntPlay;
}

interface TaskLoaderProps {
  huntId: string;
  taskId: string;
  children: (loadedTask: LoadedTask) => ReactElement;
}

const skeleton = (
  <>
    <Skeleton className="h-72 rounded-panel" />
    <SkeletonList rowCount={3} />
  </>
);

/** Renders `children` with a task that stays live, or else its loading, error or deleted state. */
export function TaskLoader({ huntId, ...props }: TaskLoaderProps): ReactElement {
  const huntQuery = useHunt(huntId);
  const isRefused = isRefusal(huntQuery.error);
  if (huntQuery.data && !isRefused) return <HuntTaskLoader hunt={huntQuery.data} {...props} />;
  return (
    <FallbackScreen>
      {isRefused ? <HuntUnavailable /> : <QueryFallback query={huntQuery} skeleton={skeleton} />}
    </FallbackScreen>
  );
}

function HuntTaskLoader({
  hunt,
  taskId,
  children,
}: Omit<TaskLoaderProps, "huntId"> & { hunt: Hunt }): ReactElement {
  useHuntSubscription(hunt.id);
  const openHuntTab = useOpenHuntTab(hunt.id);
  const playQuery = useHuntPlay(hunt);
  const play = playQuery.data;
  const item = play?.items.find(({ task }) => task.id === taskId);

  if (play && item) return children({ ...item, hunt, play });
  return (
    <FallbackScreen>
      {play ? (
        <EmptyState
          illustration="magnifier"
          title="This task was removed"
          message="The organizer took it out of the hunt."
        >
          <Button label="Back to tasks" variant="secondary" onPress={() => openHuntTab("Tasks")} />
        </EmptyState>
      ) : (
        <QueryFallback query={playQuery} skeleton={skeleton} />
      )}
    </FallbackScreen>
  );
}

function FallbackScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen left={useBackButton()}>{children}</Screen>;
}
