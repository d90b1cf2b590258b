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
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { type HuntPlay, useHuntPlay } from "@/shared/hooks/use-hunt-play";
import { useOpenHuntTab } from "@/shared/hooks/use-open-hunt-tab";
import { VocabularyProvider } from "@/shared/providers/vocabulary.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

export interface LoadedTask extends TaskWithState {
  hunt: Hunt;
  play: HuntPlay;
}

interface PlayLoaderProps {
  huntId: string;
  children: (hunt: Hunt, play: HuntPlay) => ReactElement;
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

/** Renders `children` with a hunt and its tasks, which stay live, or else their loading or error state. */
export function PlayLoader({ huntId, children }: PlayLoaderProps): ReactElement {
  const huntQuery = useHunt(huntId);
  const isRefused = isRefusal(huntQuery.error);
  if (huntQuery.data && !isRefused)
    return <TasksLoader hunt={huntQuery.data}>{children}</TasksLoader>;
  return (
    <FallbackScreen>
      {isRefused ? <HuntUnavailable /> : <QueryFallback query={huntQuery} skeleton={skeleton} />}
    </FallbackScreen>
  );
}

function TasksLoader({
  hunt,
  children,
}: Omit<PlayLoaderProps, "huntId"> & { hunt: Hunt }): ReactElement {
  useHuntSubscription(hunt.id);
  const playQuery = useHuntPlay(hunt);
  if (playQuery.data) {
    return (
      <VocabularyProvider value={getVocabulary(hunt)}>
        {children(hunt, playQuery.data)}
      </VocabularyProvider>
    );
  }
  return (
    <FallbackScreen>
      <QueryFallback query={playQuery} skeleton={skeleton} />
    </FallbackScreen>
  );
}

/** Renders `children` with a task that stays live, or else its loading, error or deleted state. */
export function TaskLoader({ huntId, taskId, children }: TaskLoaderProps): ReactElement {
  return (
    <PlayLoader huntId={huntId}>
      {(hunt, play) => {
        const item = play.items.find(({ task }) => task.id === taskId);
        return item ? children({ ...item, hunt, play }) : <RemovedTask hunt={hunt} />;
      }}
    </PlayLoader>
  );
}

function RemovedTask({ hunt }: { hunt: Hunt }): ReactElement {
  const openHuntTab = useOpenHuntTab(hunt.id);
  const words = getVocabulary(hunt);
  return (
    <FallbackScreen>
      <EmptyState
        illustration="magnifier"
        title={`This ${words.task} was removed`}
        message={`The organizer took it out of the ${words.hunt}.`}
      >
        <Button
          label={`Back to ${words.tasks}`}
          variant="secondary"
          onPress={() => openHuntTab("Tasks")}
        />
      </EmptyState>
    </FallbackScreen>
  );
}

function FallbackScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen left={useBackButton()}>{children}</Screen>;
}
