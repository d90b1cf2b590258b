import type { Schemas } from "@/shared/api/types";

import { formatDateTime, formatTime, isSameDay } from "./format-time";

type AnnouncementValues = Pick<
  Schemas["Announcement"],
  "kind" | "text" | "announcedTime" | "createdAt"
>;

/** Words an announcement. The time of a schedule change is in `timeZone`, by default the phone's. */
export function describeAnnouncement(
  { kind, text, announcedTime, createdAt }: AnnouncementValues,
  timeZone?: string,
): { title: string; body: string } {
  if (kind === "announcement" || announcedTime === null) {
    return { title: "Announcement", body: text ?? "" };
  }
  const time = isSameDay(announcedTime, createdAt, timeZone)
    ? `at ${formatTime(announcedTime, timeZone)}`
    : `on ${formatDateTime(announcedTime, timeZone)}`;
  const { title, body } = {
    start_delayed: { title: "Start delayed", body: `We now start ${time}.` },
    hunt_extended: { title: "More time", body: `We now finish ${time}.` },
    hunt_ended_early: { title: "That’s a wrap", body: `We finished early, ${time}.` },
  }[kind];
  return { title, body: text ? `${body} ${text}` : body };
}

const ANNOUNCEMENT_KINDS: string[] = [
  "announcement",
  "start_delayed",
  "hunt_extended",
  "hunt_ended_early",
] satisfies AnnouncementValues["kind"][];

export function isAnnouncementKind(kind: string | undefined): kind is AnnouncementValues["kind"] {
  return kind !== undefined && ANNOUNCEMENT_KINDS.includes(kind);
}
