import { createStore } from "zustand";

import { ApiError, hasErrorCode, isRefusal } from "@/shared/api/api-error";
import { getErrorMessage } from "@/shared/api/error-messages";

import {
  hasSameSubject,
  type OutboxEntry,
  type OutboxError,
  type OutboxKind,
  type OutboxPayload,
  type OutboxPhoto,
  type OutboxResult,
  type OutboxSenders,
} from "./outbox-entry";
import type { OutboxStorage } from "./outbox-storage";
import { OutboxWorker } from "./outbox-worker";

/** How long `submit` waits for the server before it reports `queued`. */
export const SUBMIT_TIMEOUT_MS = 5_000;

interface SubmissionFields<Kind extends OutboxKind> {
  kind: Kind;
  huntId: string;
  subjectId: string;
  payload: OutboxPayload<Kind>;
  /** A JPEG from `ImageProcessor.preparePhoto`. */
  photoUri?: string;
}

/** A union over the kinds, so that `payload` must match `kind`. */
type Submission<Kind extends OutboxKind = OutboxKind> = {
  [EachKind in Kind]: SubmissionFields<EachKind>;
}[Kind];

export type SubmitOutcome<Kind extends OutboxKind = OutboxKind> =
  | { status: "applied"; result: OutboxResult<Kind> }
  | { status: "refused"; error: ApiError }
  | { status: "queued" };

interface OutboxOptions {
  storage: OutboxStorage;
  senders: OutboxSenders;
  /** Uploads a persisted photo and resolves with its media key. */
  uploadPhoto: (fileName: string, onProgress: (fraction: number) => void) => Promise<string>;
  createUuid: () => string;
  getNow: () => number;
  isInForeground: () => boolean;
}

interface PendingSubmission {
  entry: OutboxEntry;
  resolve: (outcome: SubmitOutcome) => void;
}

function toOutboxError(error: unknown): OutboxError {
  return { code: error instanceof ApiError ? error.code : null, message: getErrorMessage(error) };
}

/** Persists the user's changes and sends them until the server applies or refuses each one. */
export class Outbox {
  /** The photo being uploaded, with its progress from 0 to 1. */
  readonly uploadStore = createStore<{ clientId: string | null; fraction: number }>(() => ({
    clientId: null,
    fraction: 0,
  }));
  readonly entryStore: OutboxStorage["store"];
  private readonly storage: OutboxStorage;
  /** One for photos and one for small entries, which therefore never wait behind an upload. */
  private readonly workers: OutboxWorker[];
  /** The `submit` calls that still wait for an outcome. */
  private readonly submissions = new Set<PendingSubmission>();

  constructor(private readonly options: OutboxOptions) {
    this.storage = options.storage;
    this.entryStore = options.storage.store;
    this.workers = [false, true].map(
      (hasPhoto) =>
        new OutboxWorker({
          getNextEntry: () => this.getNextEntry(hasPhoto),
          processEntry: (entry) => this.processEntry(entry),
          isInForeground: options.isInForeground,
        }),
    );
  }

  async start(): Promise<void> {
    this.workers.forEach((worker) => worker.start());
    await this.storage.restore();
    this.flush();
  }

  stop(): void {
    this.workers.forEach((worker) => worker.stop());
    this.resolveSubmissions(() => true, { status: "queued" });
  }

  flush(): void {
    this.workers.forEach((worker) => worker.flush());
  }

  /** Rejects only if the entry could not be persisted, in which case nothing was sent. */
  async submit<Kind extends OutboxKind>(
    submission: Submission & { kind: Kind },
  ): Promise<SubmitOutcome<Kind>> {
    const entry = this.createEntry(submission);
    const { subjectPolicy } = this.options.senders[entry.kind];
    await this.storage.add(entry, submission.photoUri, (other) => {
      if (subjectPolicy === "all" || !hasSameSubject(entry, other)) return false;
      return subjectPolicy === "latest" || other.status === "refused";
    });
    const outcome = this.waitForOutcome(entry);
    this.flush();
    return outcome;
  }

  /** Returns whether a `submit` call is still waiting for its outcome. */
  isSubmitting(): boolean {
    return this.submissions.size > 0;
  }

  async retry(clientId: string): Promise<void> {
    await this.storage.update(clientId, { status: "pending", attempts: 0, lastError: null });
    this.flush();
  }

  discard(clientId: string): Promise<void> {
    return this.storage.remove((entry) => entry.clientId === clientId);
  }

  private createEntry({ photoUri, ...fields }: Submission): OutboxEntry {
    const clientId = this.options.createUuid();
    const fileName = this.storage.getPhotoFileName(clientId);
    return {
      ...fields,
      clientId,
      photo: photoUri ? { fileName, mediaKey: null } : null,
      createdAt: new Date(this.options.getNow()).toISOString(),
      status: "pending",
      attempts: 0,
      lastError: null,
    };
  }

  private waitForOutcome(entry: OutboxEntry): Promise<SubmitOutcome> {
    return new Promise((resolvePromise) => {
      const submission: PendingSubmission = {
        entry,
        resolve: (outcome) => {
          clearTimeout(timeout);
          this.submissions.delete(submission);
          resolvePromise(outcome);
        },
      };
      const timeout = setTimeout(() => submission.resolve({ status: "queued" }), SUBMIT_TIMEOUT_MS);
      this.submissions.add(submission);
    });
  }

  private resolveSubmissions(
    isMatch: (entry: OutboxEntry) => boolean,
    outcome: SubmitOutcome,
  ): void {
    for (const { entry, resolve } of this.submissions) if (isMatch(entry)) resolve(outcome);
  }

  /** Prefers the fewest attempts, so that an entry that keeps failing blocks only its subject. */
  private getNextEntry(hasPhoto: boolean): OutboxEntry | undefined {
    return this.storage
      .getEntries()
      .filter((entry) => entry.status === "pending" && (entry.photo !== null) === hasPhoto)
      .filter((entry, _, all) => all.find((other) => hasSameSubject(entry, other)) === entry)
      .sort((first, second) => first.attempts - second.attempts)[0];
  }

  private async processEntry(entry: OutboxEntry): Promise<void> {
    try {
      await this.handleSuccess(entry, await this.sendEntry(entry));
    } catch (error) {
      if (isRefusal(error)) return this.handleRefusal(entry, error);
      const changes = { attempts: entry.attempts + 1, lastError: toOutboxError(error) };
      await this.storage.update(entry.clientId, changes);
      this.resolveSubmissions((other) => hasSameSubject(entry, other), { status: "queued" });
      throw error;
    }
  }

  private async sendEntry<Kind extends OutboxKind>(
    entry: OutboxEntry<Kind>,
  ): Promise<OutboxResult<Kind>> {
    const sender = this.options.senders[entry.kind];
    if (!entry.photo) return sender.send(entry);
    try {
      if (entry.photo.mediaKey) return await sender.send(entry);
    } catch (error) {
      // The server removes an upload that stays unattached, so the photo is uploaded again.
      if (!hasErrorCode(error, "media_not_found")) throw error;
    }
    return sender.send({ ...entry, photo: await this.uploadPhoto(entry.clientId, entry.photo) });
  }

  private async uploadPhoto(clientId: string, { fileName }: OutboxPhoto): Promise<OutboxPhoto> {
    if (!(await this.storage.hasPhoto(fileName))) {
      throw new ApiError(404, "media_not_found", `Persisted photo ${fileName} is missing`);
    }
    const reportProgress = (fraction: number): void =>
      this.uploadStore.setState({ clientId, fraction });
    try {
      const mediaKey = await this.options.uploadPhoto(fileName, reportProgress);
      await this.storage.update(clientId, { photo: { fileName, mediaKey } });
      return { fileName, mediaKey };
    } finally {
      this.uploadStore.setState({ clientId: null, fraction: 0 });
    }
  }

  private async handleSuccess(entry: OutboxEntry, result: OutboxResult<OutboxKind>): Promise<void> {
    const settlesSubject = this.options.senders[entry.kind].subjectPolicy === "firstSuccess";
    const isSettled = (other: OutboxEntry): boolean =>
      settlesSubject ? hasSameSubject(entry, other) : other.clientId === entry.clientId;
    await this.storage.remove(isSettled);
    this.resolveSubmissions(isSettled, { status: "applied", result });
  }

  private async handleRefusal({ clientId, ...entry }: OutboxEntry, error: ApiError): Promise<void> {
    const { inlineErrorCodes = [] } = this.options.senders[entry.kind];
    const submission = [...this.submissions].find((other) => other.entry.clientId === clientId);
    if (submission && hasErrorCode(error, ...inlineErrorCodes)) {
      await this.discard(clientId);
    } else {
      const changes = { attempts: entry.attempts + 1, lastError: toOutboxError(error) };
      await this.storage.update(clientId, { ...changes, status: "refused" });
    }
    // Resolved last, so that the submitting screen never sees the refused entry as pending.
    submission?.resolve({ status: "refused", error });
  }
}
