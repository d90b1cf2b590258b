import type { Hunt } from "@/shared/api/types";

export function canSeeLeaderboard({ hasLeaderboard, isOrganizer }: Hunt): boolean {
  return hasLeaderboard || isOrganizer;
}

export function canSeePhotoStream({ hasPhotoStream, isOrganizer }: Hunt): boolean {
  return hasPhotoStream || isOrganizer;
}
