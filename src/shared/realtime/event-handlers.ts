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

/** Keeps the query cache current. Each handler lives in its resource's queries module. */
export function registerEventHandlers(realtime: RealtimeClient, queryClient: QueryClient): void {
  function register<Type extends MessageType>(
    type: Type,
    applyMessage: (queryClient: QueryClient, message: MessageOf<Type>) => void,
  ): void {
    realtime.onMessage(type, (message) => applyMessage(queryClient, message));
  }

  // Events may have been missed before the subscription began.
  register("subscribed", refetchHunt);
  // If the user's access has ended, the refetch is refused and the open screens say so.
  register("unsubscribed", refetchHunt);
  register("unsubscribed", invalidateHuntLists);

  register("hunt", (_, { hunt }) => removeWithheldData(queryClient, hunt));
  register("hunt", (_, { hunt }) => storeHunt(queryClient, hunt));
  register("hunt", invalidateRoster);
  register("tasks", applyTaskChanges);
  register("tasks", removeDeletedCompletions);
  register("progress", refetchChangedTeamMembers);
  register("progress", applyProgressEvent);
  register("progress", applyGrants);
  register("announcement", (_, { announcement }) => storeAnnouncement(queryClient, announcement));
  register("rewards", applyRewardsEvent);
  register("leaderboard", applyLeaderboardEvent);
  register("photo", applyPhotoChanges);
  register("comment", applyCommentChanges);
  register("reports", applyReportsEvent);
}
