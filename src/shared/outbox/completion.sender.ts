import { isRefusal } from "@/shared/api/api-error";
import { getData } from "@/shared/api/client";
import { photoKeys } from "@/shared/api/photo-cache";
import { storeOwnCompletion } from "@/shared/api/progress.queries";
import { rewardKeys } from "@/shared/api/rewards.queries";
import { refetchAttemptedTasks, storeRevealText } from "@/shared/api/tasks.queries";
import type { CompletionResult, Schemas } from "@/shared/api/types";

import type { OutboxSender, SenderContext } from "./outbox-entry";

/** The subject is the task's id. The outbox supplies the fields that the payload omits. */
export interface CompletionKind {
  payload: Omit<Schemas["CreateCompletionRequest"], "clientId" | "completedAt" | "mediaKey">;
  result: CompletionResult;
}

export function createCompletionSender({
  api,
  queryClient,
  user,
}: SenderContext): OutboxSender<"completion"> {
  return {
    subjectPolicy: "firstSuccess",
    inlineErrorCodes: ["wrong_answer", "qr_mismatch"],

    async send({ clientId, huntId, subjectId: taskId, payload, photo, createdAt }) {
      const mediaKey = photo?.mediaKey ?? undefined;
      const result = await getData(
        api.POST("/tasks/{taskId}/completions", {
          params: { path: { taskId } },
          body: { ...payload, clientId, completedAt: createdAt, mediaKey },
        }),
      ).catch(async (error: unknown) => {
        if (isRefusal(error)) await refetchAttemptedTasks(queryClient, huntId, taskId);
        throw error;
      });
      storeOwnCompletion(queryClient, huntId, result, user.displayName);
      storeRevealText(queryClient, huntId, result);
      await refetchAttemptedTasks(queryClient, huntId, taskId);
      if (photo) void queryClient.invalidateQueries({ queryKey: photoKeys.lists(huntId) });
      if (result.earnedRewardIds.length > 0) {
        void queryClient.invalidateQueries({ queryKey: rewardKeys.list(huntId) });
      }
      return result;
    },
  };
}
