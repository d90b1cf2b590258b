import { ApiError, NetworkError } from "@/shared/api/api-error";
import { type ApiClient, createApiClient, REQUEST_TIMEOUT_MS } from "@/shared/api/client";
import { createQueryClient } from "@/shared/api/query-client";
import { Outbox, type SubmitOutcome } from "@/shared/outbox/outbox";
import type { OutboxEntry, OutboxResult } from "@/shared/outbox/outbox-entry";
import { createOutboxSenders } from "@/shared/outbox/outbox-kinds";
import { type OutboxFiles, OutboxStorage } from "@/shared/outbox/outbox-storage";

import { createCompletionResult, createUser } from "../fixtures/entities";

/** What happens to one request. A number is the status that it gets without being applied. */
export type Fault = "none" | "dropRequest" | "dropResponse" | "duplicate" | "timeout" | number;

const unusedApi: ApiClient = createApiClient({
  apiUrl: "http://127.0.0.1",
  onResponse: () => undefined,
  onNetworkError: () => undefined,
});

/** Runs the real outbox against an in-memory server, file system and unreliable network. */
export class OutboxHarness {
  /** The faults of the next requests, in order. After them, `defaultFault` applies. */
  faults: Fault[] = [];
  defaultFault: Fault = "none";
  uploadCount = 0;
  readonly createdClientIds: string[] = [];
  readonly awardedClientIds: string[] = [];
  readonly mediaKeys = new Set<string>();
  readonly fileNames = new Set<string>();
  outbox = this.createOutbox("user-1");

  async restart(userId = "user-1"): Promise<void> {
    this.outbox.stop();
    this.outbox = this.createOutbox(userId);
    await this.outbox.start();
  }

  getEntries(): OutboxEntry[] {
    return this.outbox.entryStore.getState().entries;
  }

  submitAnswer(taskId: string, answer: string): Promise<SubmitOutcome> {
    const fields = { huntId: "hunt-1", subjectId: taskId, payload: { answer } };
    return this.outbox.submit({ kind: "completion", ...fields });
  }

  submitPhoto(taskId: string): Promise<SubmitOutcome> {
    const fields = { huntId: "hunt-1", subjectId: taskId, payload: {} };
    return this.outbox.submit({ kind: "completion", ...fields, photoUri: "file:///photo.jpg" });
  }

  private createOutbox(userId: string): Outbox {
    const files: OutboxFiles = {
      persistFile: (_uri, fileName) => Promise.resolve(void this.fileNames.add(fileName)),
      deletePersistedFile: (fileName) => Promise.resolve(void this.fileNames.delete(fileName)),
      listPersistedFileNames: () => Promise.resolve([...this.fileNames]),
    };
    const senders = createOutboxSenders({
      api: unusedApi,
      queryClient: createQueryClient(),
      user: createUser(),
    });
    senders.completion.send = (entry) => this.transmit(() => this.applyCompletion(entry));
    return new Outbox({
      storage: new OutboxStorage(userId, files),
      senders,
      uploadPhoto: () => this.transmit(() => this.storeUpload()),
      createUuid: () => this.createClientId(),
      getNow: Date.now,
      isInForeground: () => true,
    });
  }

  private createClientId(): string {
    const clientId = `client-${this.createdClientIds.length + 1}`;
    this.createdClientIds.push(clientId);
    return clientId;
  }

  private async transmit<Result>(handleRequest: () => Result): Promise<Result> {
    const fault = this.faults.shift() ?? this.defaultFault;
    if (typeof fault === "number") throw new ApiError(fault, fault === 403 ? "forbidden" : null);
    if (fault === "dropRequest") throw new NetworkError("unreachable");
    const result = handleRequest();
    if (fault === "dropResponse") throw new NetworkError("unreachable");
    if (fault === "timeout") {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
      throw new NetworkError("timeout");
    }
    return fault === "duplicate" ? handleRequest() : result;
  }

  private storeUpload(): string {
    this.uploadCount += 1;
    const mediaKey = `media-${this.uploadCount}`;
    this.mediaKeys.add(mediaKey);
    return mediaKey;
  }

  private applyCompletion(entry: OutboxEntry<"completion">): OutboxResult<"completion"> {
    const { clientId, payload, photo } = entry;
    if (!this.awardedClientIds.includes(clientId)) {
      if (payload.answer === "wrong") throw new ApiError(422, "wrong_answer");
      const isMediaMissing = photo && !this.mediaKeys.has(photo.mediaKey ?? "");
      if (isMediaMissing) throw new ApiError(404, "media_not_found");
      this.awardedClientIds.push(clientId);
    }
    return createCompletionResult({ score: this.awardedClientIds.length * 10 });
  }
}
