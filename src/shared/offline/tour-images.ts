import { createStore } from "zustand";

import type { MediaClient } from "@/shared/api/media-client";
import { createSerialQueue } from "@/shared/domain/serial-queue";
import type { Files } from "@/shared/interfaces/files";

/** Downloads run in series and share this file, so the cache directory keeps one copy at most. */
const DOWNLOAD_FILE_NAME = "tour-download.jpg";

/** Downloads stop at this much free disk space, which is left for the outbox and its photos. */
const MIN_FREE_BYTES = 100_000_000;

export type TourImageFiles = Pick<
  Files,
  | "persistFile"
  | "getPersistedFileUri"
  | "deletePersistedFile"
  | "listPersistedFileNames"
  | "getFreeByteCount"
>;

interface StoredImage {
  huntId: string;
  mediaKey: string;
  fileName: string;
  uri: string;
}

function getFilePrefix(userId: string): string {
  return `tour.${userId}.`;
}

async function listFileNames(userId: string, files: TourImageFiles): Promise<string[]> {
  const fileNames = await files.listPersistedFileNames();
  return fileNames.filter((fileName) => fileName.startsWith(getFilePrefix(userId)));
}

export async function deleteTourImages(userId: string, files: TourImageFiles): Promise<void> {
  for (const fileName of await listFileNames(userId, files)) {
    await files.deletePersistedFile(fileName);
  }
}

/**
 * The images of one user's tours, in the document directory. expo-image's disk cache cannot promise
 * offline use: it evicts by size and age, and the system may clear it. The file names are the index.
 */
export class TourImages {
  readonly store = createStore<{ images: StoredImage[] }>(() => ({ images: [] }));
  private readonly runInSeries = createSerialQueue();
  private isStarted = false;

  constructor(
    private readonly userId: string,
    private readonly files: TourImageFiles,
    private readonly downloadImage: MediaClient["downloadImage"],
  ) {}

  start(): Promise<void> {
    this.isStarted = true;
    return this.runInSeries(() => this.readFiles());
  }

  /** A download that finishes later is dropped, since its account may have been removed. */
  stop(): void {
    this.isStarted = false;
  }

  listHuntIds(): string[] {
    return [...new Set(this.store.getState().images.map(({ huntId }) => huntId))];
  }

  /** Makes the hunt's stored images exactly `mediaKeys`. A retry keeps what has been downloaded. */
  storeImages(huntId: string, mediaKeys: string[]): Promise<void> {
    return this.runInSeries(async () => {
      await this.readFiles();
      const images = this.store.getState().images.filter((image) => image.huntId === huntId);
      for (const { mediaKey, fileName } of images) {
        if (!mediaKeys.includes(mediaKey)) await this.files.deletePersistedFile(fileName);
      }
      await this.readFiles();

      const storedKeys = new Set(images.map(({ mediaKey }) => mediaKey));
      for (const mediaKey of mediaKeys) {
        if (!storedKeys.has(mediaKey)) await this.addImage(huntId, mediaKey);
      }
      this.assertStarted();
    });
  }

  private async addImage(huntId: string, mediaKey: string): Promise<void> {
    if (this.files.getFreeByteCount() < MIN_FREE_BYTES) {
      throw new Error(`The disk has fewer than ${MIN_FREE_BYTES} free bytes`);
    }
    const downloadUri = await this.downloadImage(mediaKey, DOWNLOAD_FILE_NAME);
    this.assertStarted();
    // The decoders read the format from the content, so the extension also serves a PNG.
    const fileName = `${getFilePrefix(this.userId)}${huntId}.${mediaKey}.jpg`;
    await this.files.persistFile(downloadUri, fileName);
    this.store.setState(({ images }) => ({ images: [...images, this.toStoredImage(fileName)] }));
  }

  private async readFiles(): Promise<void> {
    const fileNames = await listFileNames(this.userId, this.files);
    this.store.setState({ images: fileNames.map((fileName) => this.toStoredImage(fileName)) });
  }

  private toStoredImage(fileName: string): StoredImage {
    const [huntId = "", mediaKey = ""] = fileName
      .slice(getFilePrefix(this.userId).length)
      .split(".");
    return { huntId, mediaKey, fileName, uri: this.files.getPersistedFileUri(fileName) };
  }

  private assertStarted(): void {
    if (!this.isStarted) throw new Error(`The session of user ${this.userId} has ended`);
  }
}
