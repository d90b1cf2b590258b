import { mkdir, open, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { MEDIA_SIZES, type MediaSize, type MediaStorage } from "./media-storage.js";

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ENOENT";
}

export function createDiskStorage(mediaDirectory: string): MediaStorage {
  function getFilePath(key: string, size: MediaSize): string {
    // The two-character prefix keeps directories small.
    return path.join(mediaDirectory, key.slice(0, 2), `${key}.${size}`);
  }

  return {
    async write(key, size, content) {
      const filePath = getFilePath(key, size);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    async read(key, size) {
      try {
        return (await open(getFilePath(key, size))).createReadStream();
      } catch (error) {
        if (isMissingFileError(error)) return undefined;
        throw error;
      }
    },
    async remove(key) {
      await Promise.all(MEDIA_SIZES.map((size) => rm(getFilePath(key, size), { force: true })));
    },
  };
}
