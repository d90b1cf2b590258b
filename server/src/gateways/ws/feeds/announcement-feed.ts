import { canReadAnnouncement } from "../../../domain/announcements.js";
import { listAnnouncementsById } from "../../../repositories/announcements.js";
import type { Context } from "../../../usecases/context.js";
import { broadcastMessage, type Feed } from "../subscribers.js";

export function createAnnouncementFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers, announcementIds) => {
    for (const announcement of await listAnnouncementsById(database, announcementIds)) {
      broadcastMessage(
        subscribers.filter(({ membership }) => canReadAnnouncement(membership, announcement)),
        { type: "announcement", huntId, announcement },
      );
    }
  };
}
