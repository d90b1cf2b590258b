import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/shared/api/client";
import type { ErrorCode, User } from "@/shared/api/types";

import type { OutboxKinds } from "./outbox-kinds";

export type OutboxKind = keyof OutboxKinds;
export type OutboxPayload<Kind extends OutboxKind> = OutboxKinds[Kind]["payload"];
export type OutboxResult<Kind extends OutboxKind> = OutboxKinds[Kind]["result"];

export interface OutboxPhoto {
  /** The name in the document directory. `Files.getPersistedFileUri` gives its URI. */
  fileName: string;
  /** Null until the photo is uploaded. */
  mediaKey: string | null;
}

export interface OutboxError {
  code: ErrorCode | null;
  /** In the user's words. */
  message: string;
}

interface EntryFields<Kind extends OutboxKind> {
  /** The idempotency key: the server applies a repeated `clientId` once. */
  clientId: string;
  kind: Kind;
  huntId: string;
  /** What the entry changes, such as a task. Entries of one kind and subject are sent in order. */
  subjectId: string;
  payload: OutboxPayload<Kind>;
  photo: OutboxPhoto | null;
  /** The corrected time of submission, in ISO 8601. */
  createdAt: string;
  /** A refused entry is not sent again until the user retries it. */
  status: "pending" | "refused";
  attempts: number;
  lastError: OutboxError | null;
}

/** A union over the kinds, so that checking `kind` narrows `payload`. */
export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = {
  [EachKind in Kind]: EntryFields<EachKind>;
}[Kind];

export interface SenderContext {
  api: ApiClient;
  queryClient: QueryClient;
  user: User;
}

export interface OutboxSender<Kind extends OutboxKind> {
  /**
   * How entries of one subject relate. `all`: each is sent (comments). `latest`: a new entry
   * replaces the earlier ones (likes). `firstSuccess`: they are alternatives, so a new entry
   * replaces the refused ones and a success removes the rest (guesses).
   */
  subjectPolicy: "all" | "latest" | "firstSuccess";
  /** Refusals that leave no entry if the submitting screen is still waiting and can show them. */
  inlineErrorCodes?: ErrorCode[];
  /** Sends the request, which must be idempotent, and writes its result to the query cache. */
  send(entry: OutboxEntry<Kind>): Promise<OutboxResult<Kind>>;
}

export type OutboxSenders = { [Kind in OutboxKind]: OutboxSender<Kind> };

export function hasSameSubject(first: OutboxEntry, second: OutboxEntry): boolean {
  return first.kind === second.kind && first.subjectId === second.subjectId;
}

/** The server keeps a completion made after an early end, for an organizer to decide on. */
export function isHeld({ lastError }: OutboxEntry): boolean {
  return lastError?.code === "completion_held";
}
