import type { Hunt } from "@/shared/api/types";

import { formatDateTime } from "./format-time";
import { JOIN_CODE_LENGTH, normalizeJoinCode } from "./join-code";

const LINK_PATTERN = new RegExp(
  `(?:waypost:/|https?://[^\\s/]+)/join/([a-z0-9]{${JOIN_CODE_LENGTH}})(?![a-z0-9])`,
  "i",
);

/** The server's invitation page, which any camera app can open. */
export function buildInvitationUrl(apiUrl: string, joinCode: string): string {
  return `${apiUrl}/join/${joinCode}`;
}

/** Returns the code of the first invitation link or `waypost://join` link in `text`. */
export function findLinkedJoinCode(text: string): string | undefined {
  const joinCode = LINK_PATTERN.exec(text)?.[1];
  return joinCode && normalizeJoinCode(joinCode);
}

export function formatInvitation(
  { title, startsAt }: Pick<Hunt, "title" | "startsAt">,
  joinCode: string,
  apiUrl: string,
): string {
  return [
    `Join “${title}” on Waypost, from ${formatDateTime(startsAt)}.`,
    `Enter the code ${joinCode} in the app, or open ${buildInvitationUrl(apiUrl, joinCode)}`,
  ].join("\n");
}
