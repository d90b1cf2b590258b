import { ApiError } from "@/shared/api/api-error";
import { getData } from "@/shared/api/client";
import { huntKeys } from "@/shared/api/hunts.queries";
import { progressKeys } from "@/shared/api/progress.queries";
import { taskKeys } from "@/shared/api/tasks.queries";
import type { Hunt, Progress, Schemas, Task } from "@/shared/api/types";
import { moveTimeWindow } from "@/shared/domain/time-window";
import type { PlayActions, SubmittedTask } from "@/shared/hooks/use-play-actions";

import type { UserServices } from "./user-services";

type PreviewAction = Schemas["PreviewAction"];

const PREVIEW_PLAYER_ID = "preview";

export interface PreviewSession {
  hunt: Hunt;
  services: UserServices;
  actions: PlayActions;
}

/** Returns the hunt as a player sees it in its first moment. */
function toPlayedHunt(hunt: Hunt, now: number): Hunt {
  return {
    ...hunt,
    status: "launched",
    ...moveTimeWindow(hunt, now),
    isOrganizer: false,
    isParticipant: true,
  };
}

function toProgress({ tasks, completedTaskIds }: Schemas["PlayPreview"], hunt: Hunt): Progress {
  const completedTasks = tasks.filter(({ id }) => completedTaskIds.includes(id));
  return {
    participantId: PREVIEW_PLAYER_ID,
    competitorId: PREVIEW_PLAYER_ID,
    team: null,
    isDisqualified: false,
    score: completedTasks.reduce((sum, task) => sum + task.availablePoints, 0),
    completions: completedTasks.map(({ id, availablePoints }) => ({
      id,
      taskId: id,
      clientId: id,
      participantId: PREVIEW_PLAYER_ID,
      displayName: "",
      status: "accepted",
      isScoring: true,
      pointsAwarded: availablePoints,
      completedAt: hunt.startsAt,
      rejectionReason: null,
      photoId: null,
    })),
  };
}

/**
 * Plays a hunt in memory: the server replays all actions so far and stores none of them.
 * `services` must be a set that is never synchronized, so that its cache is not persisted, its
 * outbox stays empty and its WebSocket stays closed.
 */
export async function startPreviewSession(
  services: UserServices,
  organizedHunt: Hunt,
  now: number,
): Promise<PreviewSession> {
  const { api, queryClient } = services;
  const hunt = toPlayedHunt(organizedHunt, now);
  const params = { path: { huntId: hunt.id } };
  const history: PreviewAction[] = [];

  // The cache holds only what this session writes: no query fetches the organizer's real data.
  const { queries, ...defaultOptions } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaultOptions,
    queries: { ...queries, enabled: false, staleTime: "static" },
  });
  queryClient.setQueryData(huntKeys.detail(hunt.id), hunt);

  async function playActions(...newActions: PreviewAction[]): Promise<void> {
    const body = { actions: [...history, ...newActions] };
    const preview = await getData(api.POST("/hunts/{huntId}/preview", { params, body }));
    history.push(...newActions);
    queryClient.setQueryData(taskKeys.list(hunt.id), preview.tasks);
    queryClient.setQueryData(progressKeys.detail(hunt.id), toProgress(preview, hunt));
    if (preview.errorCode) throw new ApiError(422, preview.errorCode);
  }

  async function completeTask(
    task: Task,
    evidence?: PreviewAction["evidence"],
  ): Promise<SubmittedTask> {
    await playActions({ type: "complete", taskId: task.id, evidence });
    return { earnedRewardIds: [] };
  }

  await playActions();
  const actions: PlayActions = {
    // A photo is not uploaded, so it has no evidence to check.
    submitTask: (task, { caption: _caption, isLocationMocked: _isMocked, ...evidence }) =>
      completeTask(task, task.type === "photo" ? undefined : evidence),
    skipTask: (task) => completeTask(task),
    openHint: (task) => playActions({ type: "open_hint", taskId: task.id }),
  };
  return { hunt, services, actions };
}
