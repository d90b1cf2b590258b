import { normalizeCode } from "../../domain/codes.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import type { Hunt } from "../../domain/hunts.js";
import type { LeaderboardEntry } from "../../domain/leaderboard.js";
import { findHunt } from "../../repositories/hunts.js";
import { listRankedEntries } from "../../repositories/leaderboard.js";
import { findMedia, type MediaReference } from "../../repositories/media.js";
import {
  findDisplayedHuntId,
  findDisplayToken,
  listSlideshowPhotos,
  type SlideshowPhoto,
} from "../../repositories/public-displays.js";
import type { Context } from "../context.js";
import type { MediaFile } from "../media/read-media.js";
import { DISPLAY_TOKEN_LENGTH } from "./manage-display.js";

const ENTRY_COUNT = 8;
const PHOTO_COUNT = 100;
const TOKEN_PATTERN = new RegExp(`^[0-9A-Z]{${DISPLAY_TOKEN_LENGTH}}$`);

export interface DisplayGrant {
  huntId: string;
  token: string;
}

export interface DisplayContent {
  token: string;
  hunt: Hunt;
  entries: LeaderboardEntry[] | null;
  photos: SlideshowPhoto[] | null;
}

/** Returns undefined for an unknown or revoked token. A link may have been typed, in any case. */
export async function findDisplayGrant(
  { database }: Context,
  typedToken: string,
): Promise<DisplayGrant | undefined> {
  const token = normalizeCode(typedToken);
  if (!TOKEN_PATTERN.test(token)) return undefined;
  const huntId = await findDisplayedHuntId(database, token);
  return huntId === undefined ? undefined : { huntId, token };
}

async function requireDisplayedHunt(context: Context, token: string): Promise<Hunt> {
  const grant = await findDisplayGrant(context, token);
  return requireFound(grant && (await findHunt(context.database, grant.huntId)), "display");
}

/** Loads what the holders of the returned `token` may see, or undefined if the display is off. */
export async function findDisplayContent(
  { database }: Context,
  huntId: string,
): Promise<DisplayContent | undefined> {
  const token = await findDisplayToken(database, huntId);
  const hunt = await findHunt(database, huntId);
  if (token === undefined || !hunt) return undefined;
  const [entries, photos] = await Promise.all([
    hunt.hasLeaderboard ? listRankedEntries(database, { huntId, limit: ENTRY_COUNT }) : null,
    hunt.hasPhotoStream ? listSlideshowPhotos(database, huntId, PHOTO_COUNT) : null,
  ]);
  return { token, hunt, entries, photos };
}

/** Returns the join code while it admits players. */
export function getOpenJoinCode(hunt: Hunt, now: Date): string | null {
  const isOpen = hunt.status === "launched" && now < hunt.endsAt && !hunt.isJoiningClosed;
  return isOpen ? hunt.joinCode : null;
}

export async function getDisplayedJoinCode(context: Context, token: string): Promise<string> {
  const hunt = await requireDisplayedHunt(context, token);
  return requireFound(getOpenJoinCode(hunt, context.clock.getTime()), "join code");
}

function isDisplayed(hunt: Hunt, { huntId, kind, isHidden }: MediaReference): boolean {
  if (huntId !== hunt.id) return false;
  return kind === "branding" || (kind === "photo" && hunt.hasPhotoStream && !isHidden);
}

export async function readDisplayedMedia(
  context: Context,
  token: string,
  key: string,
): Promise<MediaFile> {
  const hunt = await requireDisplayedHunt(context, token);
  const media = await findMedia(context.database, key);
  const isVisible = media?.references.some((reference) => isDisplayed(hunt, reference));
  const content = isVisible && (await context.mediaStorage.read(key, "full"));
  if (!media || !content) {
    throw new DomainError("media_not_found", `No displayed media has key ${key}`);
  }
  return { content, contentType: `image/${media.format}` };
}
