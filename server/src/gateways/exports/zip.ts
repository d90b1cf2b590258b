import { PassThrough, type Readable } from "node:stream";
import { finished } from "node:stream/promises";

import { ZipFile } from "yazl";

import type { AlbumFile } from "../../usecases/exports/read-exports.js";

async function addFiles(
  zipFile: ZipFile,
  files: AsyncIterable<AlbumFile>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, content, modifiedAt } of files) {
    // `addBuffer` has no backpressure, and keeps every buffer until the archive ends.
    const entry = new PassThrough();
    entry.end(content);
    zipFile.addReadStream(entry, path, { mtime: modifiedAt, compress: false });
    await finished(entry, { signal });
  }
  zipFile.end();
}

/** Streams an uncompressed archive. It takes files as fast as it is read, and none once destroyed. */
export function createZipStream(files: AsyncIterable<AlbumFile>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream;
  if (!(output instanceof PassThrough)) throw new Error("outputStream is not a PassThrough");
  const controller = new AbortController();
  output.on("close", () => controller.abort());
  zipFile.on("error", (error: Error) => output.destroy(error));
  addFiles(zipFile, files, controller.signal).catch((error: unknown) => {
    output.destroy(error as Error);
  });
  return output;
}
