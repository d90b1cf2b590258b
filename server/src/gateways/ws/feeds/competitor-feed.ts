import type { Feed } from "../subscribers.js";

/**
 * Makes the members of the signalled competitors read the hunt again, after a change that progress
 * events cannot express. The score feed, which runs next, synchronizes them.
 */
export const resynchronizeMembers: Feed = (subscribers, competitorIds) => {
  for (const subscriber of subscribers) {
    const { competitorId } = subscriber.membership;
    if (competitorId !== null && competitorIds.includes(competitorId)) {
      subscriber.isSynchronized = false;
    }
  }
  return Promise.resolve();
};
