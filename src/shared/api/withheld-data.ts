import type { QueryClient } from "@tanstack/react-query";

import { canSeeLeaderboard, canSeePhotoStream } from "@/shared/domain/hunt-visibility";

import { huntKeys } from "./hunts.queries";
import { leaderboardKeys } from "./leaderboard.queries";
import { photoKeys } from "./photo-cache";
import type { Hunt } from "./types";

/** Drops the cached ranks and photos that `hunt` newly withholds. Call it before storing `hunt`. */
export function removeWithheldData(queryClient: QueryClient, hunt: Hunt): void {
  const previousHunt = queryClient.getQueryData<Hunt>(huntKeys.detail(hunt.id));
  if (!previousHunt) return;
  if (canSeeLeaderboard(previousHunt) && !canSeeLeaderboard(hunt)) {
    queryClient.removeQueries({ queryKey: leaderboardKeys.pages(hunt.id) });
    queryClient.removeQueries({ queryKey: leaderboardKeys.live(hunt.id) });
  }
  if (canSeePhotoStream(previousHunt) && !canSeePhotoStream(hunt)) {
    queryClient.removeQueries({ queryKey: photoKeys.lists(hunt.id) });
    // An open photo is refetched, and the server refuses it unless it is the player's own.
    void queryClient.resetQueries({ queryKey: photoKeys.details(hunt.id) });
  }
}
