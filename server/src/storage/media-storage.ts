import type { Readable } from "node:stream";

export const MEDIA_SIZES = ["full", "thumbnail"] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

/** Stores the files of media keys. */
export interface MediaStorage {
  write(key: string, size: MediaSize, content: Buffer): Promise<void>;
  /** Resolves with undefined if the file does not exist. */
  read(key: string, size: MediaSize): Promise<Readable | undefined>;
  /** Removes every size of `key`. Removing a missing file is no error. */
  remove(key: string): Promise<void>;
}
