import type { SignalTopic } from "../../../domain/signals.js";
import type { Context } from "../../../usecases/context.js";
import type { Feed } from "../subscribers.js";
import { createActivityFeed } from "./activity-feed.js";
import { createAnnouncementFeed } from "./announcement-feed.js";
import { resynchronizeMembers } from "./competitor-feed.js";
import { createHuntFeed, createRewardFeed } from "./content-feeds.js";
import {
  createCommentFeed,
  createPhotoCountFeed,
  createPhotoFeed,
  createReportFeed,
} from "./photo-feeds.js";
import { createScoreFeed } from "./score-feed.js";
import { createTaskFeed } from "./task-feed.js";

/** Returns one hunt's feeds, in the order in which a tick runs them. */
export function createFeeds(context: Context, huntId: string): [SignalTopic, Feed][] {
  const huntFeed = createHuntFeed(context, huntId);
  const activityFeed = createActivityFeed(huntId);
  return [
    ["competitor", resynchronizeMembers],
    ["scores", createScoreFeed(context, huntId)],
    ["hunt", huntFeed],
    // Only organizers follow the participant count, which changes with every join.
    [
      "participants",
      (subscribers) =>
        huntFeed(
          subscribers.filter(({ membership }) => membership.isOrganizer),
          [],
        ),
    ],
    ["task", createTaskFeed(context, huntId)],
    ["announcement", createAnnouncementFeed(context, huntId)],
    ["rewards", createRewardFeed(context, huntId)],
    ["photo", createPhotoFeed(context, huntId)],
    ["comment", createCommentFeed(context, huntId)],
    ["photoCounts", createPhotoCountFeed(context, huntId)],
    ["reports", createReportFeed(context, huntId)],
    ["scores", activityFeed],
    ["participants", activityFeed],
    ["photo", activityFeed],
  ];
}
