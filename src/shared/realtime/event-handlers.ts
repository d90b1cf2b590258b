import type { QueryClient } from "@tanstack/react-query";

import { storeAnnouncement } from "@/shared/api/announcements.queries";
import { refetchQueries } from "@/shared/api/cache-updates";
import { huntKeys, invalidateHuntLists, storeHunt } from "@/shared/api/hunts.queries";
import { applyLeaderboardEvent } from "@/shared/api/leaderboard.queries";
import { applyReportsEvent } from "@/shared/api/moderation.queries";
import { applyCommentChanges, applyPhotoChanges } from "@/shared/api/photo-cache";
import { applyProgressEvent, removeDeletedCompletions } from "@/shared/api/progress.queries";
import { applyGrants, applyRewardsEvent } from "@/shared/api/rewards.queries";
import { invalidateRoster } from "@/shared/api/roster.queries";
import { applyTaskChanges } from "@/shared/api/tasks.queries";
import { refetchChangedTeamMembers } from "@/shared/api/teams.queries";
import type { MessageOf, MessageType } from "@/shared/api/types";
import { removeWithheldData } from "@/shared/api/withheld-data";

import type { RealtimeClient } from "./realtime-client";

function refetchHunt(queryClient: QueryClient, { huntId }: { huntId: string }): void {
  void refetchQueries(queryClient, huntKeys.scope(huntId));
}

function refetchLiveQueries(queryClient: QueryClient, { huntId }: { huntId: string }): void {
  void refetchQueries(
    queryClient,
    huntKeys.scope(huntId),
    ({ meta, state }) => !meta?.isSnapshot || state.data === undefined,
  );
}

/** Keeps the query cache current. Each handler lives in its resource's queries module. */
export function registerEventHandlers(realtime: RealtimeClient, queryClient: QueryClient): void {
  function registerHandler<Type extends MessageType>(
    type: Type,
    applyMessage: (queryClient: QueryClient, message: MessageOf<Type>) => void,
  ): void {
    realtime.onMessage(type, (message) => applyMessage(queryClient, message));
  }

  // Events may have been missed before the subscription began.
  registerHandler("subscribed", refetchLiveQueries);
  // If the user's access has ended, the refetch is refused and the open screens say so.
  registerHandler("unsubscribed", refetchHunt);
  registerHandler("unsubscribed", invalidateHuntLists);

  registerHandler("hunt", (_, { hunt }) => removeWithheldData(queryClient, hunt));
  registerHandler("hunt", (_, { hunt }) => storeHunt(queryClient, hunt));
  registerHandler("hunt", invalidateRoster);
  registerHandler("tasks", applyTaskChanges);
  registerHandler("tasks", removeDeletedCompletions);
  registerHandler("progress", refetchChangedTeamMembers);
  registerHandler("progress", applyProgressEvent);
  registerHandler("progress", applyGrants);
  registerHandler("announcement", (_, { announcement }) =>
    storeAnnouncement(queryClient, announcement),
  );
  registerHandler("rewards", applyRewardsEvent);
  registerHandler("leaderboard", applyLeaderboardEvent);
  registerHandler("photo", applyPhotoChanges);
  registerHandler("comment", applyCommentChanges);
  registerHandler("reports", applyReportsEvent);
}
