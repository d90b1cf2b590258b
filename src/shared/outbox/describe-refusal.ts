import type { OutboxEntry } from "./outbox-entry";

/** Returns why the server refused an entry, in the user's words. */
export function describeRefusal(entry: OutboxEntry): string {
  if (entry.kind === "completion" && entry.lastError?.code === "wrong_answer") {
    return `“${entry.payload.answer}” isn’t the answer.`;
  }
  return entry.lastError?.message ?? "This wasn’t accepted.";
}
