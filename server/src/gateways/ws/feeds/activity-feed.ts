import { broadcastMessage, type Feed } from "../subscribers.js";

/** Loads nothing, so that counts are read only while an organizer has them on screen. */
export function createActivityFeed(huntId: string): Feed {
  return (subscribers) => {
    const organizers = subscribers.filter(({ membership }) => membership.isOrganizer);
    broadcastMessage(organizers, { type: "activity", huntId });
    return Promise.resolve();
  };
}
