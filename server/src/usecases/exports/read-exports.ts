import { buffer } from "node:stream/consumers";

import { AlbumPaths } from "../../domain/album-paths.js";
import type {
  ExportedCompletion,
  ExportedPhoto,
  ExportedResult,
  ExportKind,
  ExportSize,
} from "../../domain/exports.js";
import type { Hunt } from "../../domain/hunts.js";
import { VOCABULARIES, type Vocabulary } from "../../domain/vocabulary.js";
import {
  countExportedRows,
  listExportedCompletions,
  listExportedPhotos,
  listExportedResults,
} from "../../repositories/exports.js";
import { requireOrganizedHunt, requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";

const COMPLETION_BATCH_SIZE = 1000;
const PHOTO_BATCH_SIZE = 100;
const TYPICAL_RESULT_BYTES = 80;
const TYPICAL_COMPLETION_BYTES = 150;

export interface AlbumFile {
  path: string;
  content: Buffer;
  modifiedAt: Date;
}

/** Queries a batch when the previous one is consumed, so a slow client holds no connection. */
async function* readInBatches<Row>(
  listBatch: (after: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let rows = await listBatch(undefined);
  while (rows.length > 0) {
    yield* rows;
    rows = await listBatch(rows.at(-1));
  }
}

export async function getExportSizes(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Record<ExportKind, ExportSize>> {
  await requireOrganizer(database, actor, huntId);
  const { competitorCount, completionCount, photoCount, photoBytes } = await countExportedRows(
    database,
    huntId,
  );
  return {
    results: { itemCount: competitorCount, estimatedBytes: competitorCount * TYPICAL_RESULT_BYTES },
    completions: {
      itemCount: completionCount,
      estimatedBytes: completionCount * TYPICAL_COMPLETION_BYTES,
    },
    photos: { itemCount: photoCount, estimatedBytes: photoBytes },
  };
}

export async function exportResults(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<{ words: Vocabulary; rows: ExportedResult[] }> {
  const { format } = await requireOrganizedHunt(database, actor, huntId);
  return { words: VOCABULARIES[format], rows: await listExportedResults(database, huntId) };
}

export async function exportCompletions(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<{ words: Vocabulary; rows: AsyncIterable<ExportedCompletion> }> {
  const { format } = await requireOrganizedHunt(database, actor, huntId);
  const rows = readInBatches<ExportedCompletion>((after) =>
    listExportedCompletions(database, { huntId, after, limit: COMPLETION_BATCH_SIZE }),
  );
  return { words: VOCABULARIES[format], rows };
}

/** Reads each file whole, so that no handle or storage connection waits for the client. */
async function* readAlbumFiles(
  { clock, database, logger, mediaStorage }: Context,
  { id: huntId, format }: Hunt,
): AsyncGenerator<AlbumFile> {
  const albumPaths = new AlbumPaths(VOCABULARIES[format]);
  const missingPaths: string[] = [];
  const photos = readInBatches<ExportedPhoto>((after) =>
    listExportedPhotos(database, { huntId, after, limit: PHOTO_BATCH_SIZE }),
  );
  for await (const photo of photos) {
    const path = albumPaths.createPath(photo);
    const file = await mediaStorage.read(photo.storageKey, "full");
    if (file) yield { path, content: await buffer(file), modifiedAt: photo.createdAt };
    else missingPaths.push(path);
  }
  if (missingPaths.length === 0) return;

  logger.warn({ huntId, missingCount: missingPaths.length }, "Exported photos have no file");
  const content = Buffer.from(missingPaths.join("\r\n"));
  yield { path: "Missing photos.txt", content, modifiedAt: clock.getTime() };
}

export async function exportPhotos(
  context: Context,
  actor: Actor,
  huntId: string,
): Promise<AsyncIterable<AlbumFile>> {
  return readAlbumFiles(context, await requireOrganizedHunt(context.database, actor, huntId));
}
