export const PHOTO_SCOPES = ["all", "own"] as const;
export type PhotoScope = (typeof PHOTO_SCOPES)[number];

export const REPORT_REASONS = ["inappropriate", "harassment", "privacy", "spam", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The member for whom photos and comments are filtered. */
export interface Viewer {
  userId: string;
  isOrganizer: boolean;
  canSeePhotoStream: boolean;
  competitorId: string | null;
}

export interface Author {
  /** Null once the account is deleted. */
  id: string | null;
  displayName: string;
  avatarKey: string | null;
}

export interface Photo {
  id: string;
  huntId: string;
  participantId: string;
  author: Author;
  teamName: string | null;
  taskId: string | null;
  taskTitle: string | null;
  prerequisiteTaskId: string | null;
  storageKey: string;
  width: number;
  height: number;
  thumbhash: string;
  caption: string | null;
  likeCount: number;
  hidden: boolean;
  createdAt: Date;
}

/** A photo with the fields that depend on its viewer. */
export interface PhotoView extends Photo {
  isLiked: boolean;
  commentCount: number;
}

export interface Comment {
  id: string;
  photoId: string;
  clientId: string;
  userId: string;
  author: Author;
  body: string;
  hidden: boolean;
  createdAt: Date;
}

/** The oldest open report of a photo or comment, with the reported content. */
export interface Report {
  id: string;
  photoId: string;
  commentId: string | null;
  author: Author;
  storageKey: string;
  thumbhash: string;
  /** The comment's body or the photo's caption. */
  text: string | null;
  /** The distinct reasons of the content's open reports. */
  reasons: ReportReason[];
  reportCount: number;
  createdAt: Date;
}

/** Hidden content is visible to organizers only, not even to its author. */
export function isVisibleTo(viewer: Viewer, content: { hidden: boolean }): boolean {
  return viewer.isOrganizer || !content.hidden;
}

/** A player without the photo stream sees only their own photos. */
export function isPhotoVisibleTo(
  viewer: Viewer,
  photo: { hidden: boolean; author: Pick<Author, "id"> },
): boolean {
  const isAuthor = photo.author.id === viewer.userId;
  return isVisibleTo(viewer, photo) && (viewer.canSeePhotoStream || isAuthor);
}
