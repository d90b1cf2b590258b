import { DomainError } from "../../domain/errors.js";
import type { Queryable } from "../../repositories/database.js";
import { findMedia, type MediaReference } from "../../repositories/media.js";
import type { Actor } from "../context.js";

async function assertOwnUpload(
  database: Queryable,
  actor: Actor,
  key: string,
  isConflicting: (reference: MediaReference) => boolean,
): Promise<void> {
  const media = await findMedia(database, key);
  if (media?.uploaderId !== actor.userId || media.references.some(isConflicting)) {
    throw new DomainError("media_not_found", `The caller has no available upload with key ${key}`);
  }
}

/**
 * Asserts that a newly set `key` is the actor's own upload. A player's photo does not qualify:
 * another use would keep it readable after it is hidden.
 */
export async function assertAttachable(
  database: Queryable,
  actor: Actor,
  key: string | null,
  previousKey: string | null = null,
): Promise<void> {
  if (key === null || key === previousKey) return;
  await assertOwnUpload(database, actor, key, ({ kind }) => kind === "photo");
}

/** Asserts that `key` is the actor's own upload, and has no other use. */
export function assertAttachableToPhoto(
  database: Queryable,
  actor: Actor,
  key: string,
): Promise<void> {
  return assertOwnUpload(database, actor, key, () => true);
}
