import { createContext, useContext } from "react";

import { getData } from "@/shared/api/client";
import { applyTaskChanges } from "@/shared/api/tasks.queries";
import type { Task } from "@/shared/api/types";
import type { OutboxPayload } from "@/shared/outbox/outbox-entry";
import { useUserServices } from "@/shared/providers/user-services.provider";
import type { UserServices } from "@/shared/services/user-services";

export interface SubmittedTask {
  earnedRewardIds: string[];
}

/** What the task screens can change. Each action updates the query cache, and rejects if refused. */
export interface PlayActions {
  submitTask: (
    task: Task,
    payload: OutboxPayload<"completion">,
    photoUri?: string,
  ) => Promise<SubmittedTask>;
  openHint: (task: Task) => Promise<void>;
  /** Completes a task without evidence. Only a preview has it. */
  skipTask?: (task: Task) => Promise<SubmittedTask>;
}

/** Holds the actions of the enclosing preview, or null in real play. */
export const PreviewActionsContext = createContext<PlayActions | null>(null);

function createPlayActions({ api, outbox, queryClient }: UserServices): PlayActions {
  return {
    async submitTask({ id: subjectId, huntId }, payload, photoUri) {
      const outcome = await outbox.submit({
        kind: "completion",
        huntId,
        subjectId,
        payload,
        photoUri,
      });
      if (outcome.status === "refused") throw outcome.error;
      return outcome.status === "applied" ? outcome.result : { earnedRewardIds: [] };
    },

    async openHint({ id: taskId, huntId }) {
      const task = await getData(
        api.POST("/tasks/{taskId}/open-hint", { params: { path: { taskId } } }),
      );
      applyTaskChanges(queryClient, { huntId, items: [task] });
    },
  };
}

export function usePlayActions(): PlayActions {
  const services = useUserServices();
  return useContext(PreviewActionsContext) ?? createPlayActions(services);
}

export function useIsPreview(): boolean {
  return useContext(PreviewActionsContext) !== null;
}
