const SCHEDULE_CHANGE_KINDS = ["start_delayed", "hunt_extended", "hunt_ended_early"] as const;
export type ScheduleChangeKind = (typeof SCHEDULE_CHANGE_KINDS)[number];

export const ANNOUNCEMENT_KINDS = ["announcement", ...SCHEDULE_CHANGE_KINDS] as const;

export interface Announcement {
  id: string;
  huntId: string;
  kind: (typeof ANNOUNCEMENT_KINDS)[number];
  /** Null for an announcement to everyone. */
  teamId: string | null;
  teamName: string | null;
  text: string | null;
  /** The new start or end, for a schedule change. */
  announcedTime: Date | null;
  createdAt: Date;
}

export type NewAnnouncement = Omit<Announcement, "id" | "teamName"> & { clientId: string };

export interface AnnouncementReader {
  isOrganizer: boolean;
  competitorId: string | null;
}

export function canReadAnnouncement(reader: AnnouncementReader, { teamId }: Announcement): boolean {
  return reader.isOrganizer || teamId === null || teamId === reader.competitorId;
}
