import { DomainError } from "./errors.js";
import type { Hunt } from "./hunts.js";

/** 100 bits, so that the code can be stored as a plain hash. */
export const INVITATION_CODE_LENGTH = 20;

export interface Organizer {
  userId: string;
  displayName: string;
  avatarKey: string | null;
  isOwner: boolean;
  joinedAt: Date;
}

/** An unused invitation to become a co-organizer. Only the hash of its code is stored. */
export interface OrganizerInvitation {
  id: string;
  createdAt: Date;
  expiresAt: Date;
}

export function assertOwner({ ownerId }: Hunt, userId: string): void {
  if (ownerId !== userId) throw new DomainError("forbidden", "Only the owner may do this");
}
