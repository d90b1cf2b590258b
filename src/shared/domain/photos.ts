import type { Schemas } from "@/shared/api/types";

export type Author = Schemas["Author"];
export type Comment = Schemas["Comment"];
export type LikeState = Schemas["LikeState"];
export type Photo = Schemas["Photo"];
export type ReportReason = Schemas["ReportReason"];

/** Identifies a photo or a comment. */
export interface ContentReference {
  type: "photo" | "comment";
  id: string;
}

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  inappropriate: "Nudity or violence",
  harassment: "Bullying or hate",
  privacy: "Shared without consent",
  spam: "Spam",
  other: "Something else",
};

/** Returns the like state once the user's own choice, which may be unsent, is counted. */
export function applyOwnLike(stored: LikeState, isLiked: boolean): LikeState {
  return { isLiked, likeCount: stored.likeCount - Number(stored.isLiked) + Number(isLiked) };
}

/** The text that accompanies a shared photo. */
export function formatShareText(photo: Photo, huntTitle: string): string {
  return [photo.caption ?? photo.taskTitle, huntTitle].filter(Boolean).join(" · ");
}
