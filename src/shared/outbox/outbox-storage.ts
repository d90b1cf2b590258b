import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";

import { createSerialQueue } from "@/shared/domain/serial-queue";
import type { Files } from "@/shared/interfaces/files";

import type { OutboxEntry } from "./outbox-entry";

const FORMAT_VERSION = 1;

interface StoredOutbox {
  version: number;
  entries: OutboxEntry[];
}

type EntriesUpdate = (entries: OutboxEntry[]) => OutboxEntry[];

export type OutboxFiles = Pick<
  Files,
  "persistFile" | "deletePersistedFile" | "listPersistedFileNames"
>;

/** The queue spans instances: an ended session's last request can settle during the next session. */
const runInSeries = createSerialQueue();

/** One user's entries in AsyncStorage, and their photos in the document directory. */
export class OutboxStorage {
  /** Holds only entries that have been persisted, oldest first. */
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  /** The AsyncStorage key, and the prefix of the photos' file names. */
  private readonly key: string;

  constructor(
    userId: string,
    private readonly files: OutboxFiles,
  ) {
    this.key = `outbox.${userId}`;
  }

  getEntries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  getPhotoFileName(clientId: string): string {
    return `${this.key}.${clientId}.jpg`;
  }

  async hasPhoto(fileName: string): Promise<boolean> {
    return (await this.files.listPersistedFileNames()).includes(fileName);
  }

  restore(): Promise<void> {
    return runInSeries(async () => this.store.setState({ entries: await this.readEntries() }));
  }

  /** Persists the photo at `photoUri`, then `entry`, in place of the entries that `isReplaced`. */
  add(
    entry: OutboxEntry,
    photoUri: string | undefined,
    isReplaced: (other: OutboxEntry) => boolean,
  ): Promise<void> {
    return runInSeries(async () => {
      if (entry.photo && photoUri) await this.files.persistFile(photoUri, entry.photo.fileName);
      await this.writeEntries((entries) => [
        ...entries.filter((other) => !isReplaced(other)),
        entry,
      ]);
    });
  }

  update(
    clientId: string,
    changes: Partial<Pick<OutboxEntry, "photo" | "status" | "attempts" | "lastError">>,
  ): Promise<void> {
    return runInSeries(() =>
      this.writeEntries((entries) =>
        entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
      ),
    );
  }

  remove(isRemoved: (entry: OutboxEntry) => boolean): Promise<void> {
    return runInSeries(async () => {
      await this.writeEntries((entries) => entries.filter((entry) => !isRemoved(entry)));
      await this.deleteUnusedPhotos();
    });
  }

  private async readEntries(): Promise<OutboxEntry[]> {
    const json = await AsyncStorage.getItem(this.key);
    if (!json) return [];
    const { version, entries } = JSON.parse(json) as StoredOutbox;
    if (version !== FORMAT_VERSION) throw new Error(`Unsupported outbox format version ${version}`);
    return entries;
  }

  /** Reads before it writes, so that entries that could not be restored are never overwritten. */
  private async writeEntries(updateEntries: EntriesUpdate): Promise<void> {
    const entries = updateEntries(await this.readEntries());
    const storedOutbox: StoredOutbox = { version: FORMAT_VERSION, entries };
    // An empty outbox has no key, so a request that settles after its account left leaves nothing.
    if (entries.length === 0) await AsyncStorage.removeItem(this.key);
    else await AsyncStorage.setItem(this.key, JSON.stringify(storedOutbox));
    this.store.setState({ entries });
  }

  /** Also deletes the photos of replaced entries and those that a crash left behind. */
  private async deleteUnusedPhotos(): Promise<void> {
    const usedFileNames = new Set(this.getEntries().map((entry) => entry.photo?.fileName));
    for (const fileName of await this.files.listPersistedFileNames()) {
      const isUnused = fileName.startsWith(`${this.key}.`) && !usedFileNames.has(fileName);
      if (isUnused) await this.files.deletePersistedFile(fileName);
    }
  }
}
