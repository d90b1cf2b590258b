import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { isRefusal } from "@/shared/api/api-error";
import { getProgressQueryOptions } from "@/shared/api/progress.queries";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt, Progress } from "@/shared/api/types";
import type { HuntPhase } from "@/shared/domain/hunt-phase";
import { listTasksWithState, type TaskWithState } from "@/shared/domain/task-state";
import { useHuntOutboxEntries } from "@/shared/outbox/use-outbox";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { useHuntPhase } from "./use-now";

export interface HuntPlay {
  phase: HuntPhase;
  /** Null for an organizer who has not joined. */
  progress: Progress | null;
  items: TaskWithState[];
}

interface HuntPlayQuery {
  data: HuntPlay | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Combines a hunt's tasks, the user's progress and the outbox into the state of each task. */
export function useHuntPlay(hunt: Hunt): HuntPlayQuery {
  const { api } = useUserServices();
  const phase = useHuntPhase(hunt);
  const entries = useHuntOutboxEntries(hunt.id, "completion");
  const tasksQuery = useTasks(hunt.id);
  const progressQuery = useQuery({
    ...getProgressQueryOptions(api, hunt.id),
    enabled: hunt.isParticipant,
  });

  const tasks = tasksQuery.data;
  const progress = hunt.isParticipant ? progressQuery.data : null;
  const error = tasksQuery.error ?? (hunt.isParticipant ? progressQuery.error : null);

  const data = useMemo(() => {
    if (tasks === undefined || progress === undefined) return undefined;
    return { phase, progress, items: listTasksWithState(tasks, { phase, progress, entries }) };
  }, [tasks, progress, phase, entries]);

  return {
    data: isRefusal(error) ? undefined : data,
    dataUpdatedAt: Math.max(tasksQuery.dataUpdatedAt, progressQuery.dataUpdatedAt),
    error,
    refetch: () =>
      Promise.all([tasksQuery.refetch(), hunt.isParticipant ? progressQuery.refetch() : null]),
  };
}
