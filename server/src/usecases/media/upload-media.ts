import { DomainError } from "../../domain/errors.js";
import { insertMedia, type Media } from "../../repositories/media.js";
import { processImage } from "../../storage/image-processing.js";
import type { Actor, Context } from "../context.js";
import { removeUnusedMedia } from "./remove-media.js";

export async function uploadMedia(context: Context, actor: Actor, upload: Buffer): Promise<Media> {
  const { database, mediaStorage, clock } = context;
  const { full, thumbnail, ...properties } = await processImage(upload);
  // The row comes first, so that the cleanup job finds the files of an interrupted upload.
  const media = await insertMedia(database, {
    ...properties,
    byteCount: full.length,
    uploaderId: actor.userId,
    createdAt: clock.getTime(),
  });
  try {
    await mediaStorage.write(media.key, "full", full);
    await mediaStorage.write(media.key, "thumbnail", thumbnail);
  } catch (error) {
    await removeUnusedMedia(context, [media.key]);
    throw new DomainError("service_unavailable", "The media storage refused the file", {
      cause: error,
    });
  }
  return media;
}
