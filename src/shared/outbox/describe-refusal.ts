import { getErrorCodeMessage } from "@/shared/api/error-messages";
import type { Vocabulary } from "@/shared/domain/vocabulary";

import type { OutboxEntry } from "./outbox-entry";

/** Returns why the server refused an entry, in the user's words. */
export function describeRefusal(entry: OutboxEntry, words: Vocabulary): string {
  if (entry.kind === "completion" && entry.lastError?.code === "wrong_answer") {
    return `“${entry.payload.answer}” isn’t the answer.`;
  }
  if (entry.lastError?.code) return getErrorCodeMessage(entry.lastError.code, words);
  return entry.lastError?.message ?? "This wasn’t accepted.";
}
