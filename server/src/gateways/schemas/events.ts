import { type Static, type TLiteral, type TObject, type TProperties, Type } from "typebox";

import { Id } from "../../domain/value-schemas.js";
import { Announcement } from "./announcements.js";
import { makeNullable } from "./common.js";
import { ProgressCompletion } from "./completions.js";
import { Hunt } from "./hunts.js";
import { LeaderboardEntry, Standing } from "./leaderboard.js";
import { Notification } from "./notifications.js";
import { Team } from "./participants.js";
import { Comment, Photo } from "./photos.js";
import { Reward, RewardGrant } from "./rewards.js";
import { Task } from "./tasks.js";

function createMessage<const Name extends string, Properties extends TProperties>(
  type: Name,
  description: string,
  properties: Properties,
): TObject<{ type: TLiteral<Name> } & Properties> {
  return Type.Object({ type: Type.Literal(type), ...properties }, { description });
}

const PHOTO_WATCH = { isStreamOpen: Type.Boolean(), photoId: Type.Union([Id, Type.Null()]) };

export const ClientMessage = Type.Union(
  [
    createMessage("authenticate", "The first message. An invalid token closes with code 4401.", {
      token: Type.String({ maxLength: 200 }),
    }),
    createMessage("subscribe", "Starts a hunt's events.", { huntId: Id }),
    createMessage("unsubscribe", "Stops a hunt's events.", { huntId: Id }),
    createMessage(
      "watchPhotos",
      "Names what is on screen: the stream receives new photos, and the open photo its likes and comments. A new connection watches the stream.",
      PHOTO_WATCH,
    ),
    createMessage(
      "watchLeaderboard",
      "Says whether the leaderboard is on screen. In a large hunt, a client that has closed it receives only its own standing, and a snapshot when it opens it again. A new connection has it open.",
      { isOpen: Type.Boolean() },
    ),
    createMessage("ping", "The client's heartbeat.", {}),
  ],
  { title: "ClientMessage" },
);
export type ClientMessage = Static<typeof ClientMessage>;

export const ServerMessage = Type.Union(
  [
    createMessage("authenticated", "The token is valid.", {}),
    createMessage("pong", "Answers a ping.", {
      serverTime: Type.Integer({ description: "Epoch milliseconds." }),
    }),
    createMessage(
      "subscribed",
      "Events are complete from here on, so the client refetches. Repeated whenever some may have been missed.",
      { huntId: Id },
    ),
    createMessage("unsubscribed", "The client asked for it, or is not or no longer a member.", {
      huntId: Id,
    }),
    createMessage("notification", "A new notification. It needs no subscription.", {
      notification: Notification,
    }),
    createMessage(
      "inbox",
      "Notifications were read, removed or missed, so the client refetches.",
      {},
    ),
    createMessage("hunt", "The hunt changed.", { huntId: Id, hunt: Hunt }),
    createMessage("tasks", "Tasks were added, changed, moved or deleted.", {
      huntId: Id,
      items: Type.Array(Task),
      removedIds: Type.Array(Id),
    }),
    createMessage(
      "watchingPhotos",
      "Answers watchPhotos. Events of what is watched are complete from here on, so the client refetches it.",
      PHOTO_WATCH,
    ),
    createMessage("photo", "Watched photos were added or changed, or any photos were removed.", {
      huntId: Id,
      items: Type.Array(Photo),
      removedIds: Type.Array(Id),
    }),
    createMessage(
      "comment",
      "The open photo's comments were added or changed, or any comments were removed.",
      {
        huntId: Id,
        items: Type.Array(Comment),
        removedIds: Type.Array(Id),
      },
    ),
    createMessage("reports", "The open reports changed. Sent to organizers.", {
      huntId: Id,
      openCount: Type.Integer(),
    }),
    createMessage(
      "activity",
      "Completions, wrong answers, photos or players changed, so the client refetches what it shows of them. Sent to organizers.",
      { huntId: Id },
    ),
    createMessage("announcement", "A new announcement. A team's reaches only it and organizers.", {
      huntId: Id,
      announcement: Announcement,
    }),
    createMessage("rewards", "Rewards changed. Lists all of them.", {
      huntId: Id,
      items: Type.Array(Reward),
    }),
    createMessage(
      "progress",
      "Lists new and changed completions, and all of the player's grants.",
      {
        huntId: Id,
        score: Type.Integer(),
        team: makeNullable(Team),
        completions: Type.Array(ProgressCompletion),
        grants: Type.Array(RewardGrant),
      },
    ),
    createMessage(
      "leaderboard",
      "Changes to the top rows; a missing field is unchanged. To apply them, drop the rows named in removedIds and entries, insert entries at their ranks, and renumber. A snapshot follows each subscribed message and replaces all top rows.",
      {
        huntId: Id,
        isSnapshot: Type.Optional(Type.Boolean()),
        entries: Type.Optional(Type.Array(LeaderboardEntry)),
        removedIds: Type.Optional(Type.Array(Id)),
        rankedCount: Type.Optional(Type.Integer()),
        own: Type.Optional(Standing),
      },
    ),
  ],
  { title: "ServerMessage" },
);
export type ServerMessage = Static<typeof ServerMessage>;
