import type { QueryClient } from "@tanstack/react-query";

import { watchQueryData } from "@/shared/api/cache-updates";
import { progressKeys } from "@/shared/api/progress.queries";
import type { Progress } from "@/shared/api/types";

import type { Outbox } from "./outbox";
import { isHeld, type OutboxEntry } from "./outbox-entry";

/** Progress omits a held completion, so it lists the entry only after an organizer's decision. */
function isDecided({ clientId, subjectId }: OutboxEntry, progress: Progress | undefined): boolean {
  return (progress?.completions ?? []).some(
    (completion) =>
      completion.clientId === clientId || (completion.taskId === subjectId && completion.isScoring),
  );
}

/** Removes each held entry once it is credited or rejected. Returns a function that stops this. */
export function watchHeldCompletions(outbox: Outbox, queryClient: QueryClient): () => void {
  return watchQueryData(queryClient, () => {
    for (const entry of outbox.entryStore.getState().entries.filter(isHeld)) {
      if (!isDecided(entry, queryClient.getQueryData(progressKeys.detail(entry.huntId)))) continue;
      outbox
        .discard(entry.clientId)
        .catch((error: unknown) => console.error("Failed to remove a held completion", error));
    }
  });
}
