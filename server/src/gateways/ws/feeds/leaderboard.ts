import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { diffLeaderboard, type Standing, toLeaderboardEntry } from "../../../domain/leaderboard.js";
import type { ServerMessage } from "../../schemas/events.js";
import type { Subscriber } from "../subscribers.js";
import { getStanding, type Ranking } from "./ranking.js";

/** With more subscribers, the top rows reach only the clients that have the leaderboard open. */
const MAX_SUBSCRIBERS_FOR_UNWATCHED_ROWS = 200;

/** Requests are served after this many subscribers, since writing to 5,000 sockets takes long. */
const SUBSCRIBERS_PER_TURN = 200;

type SharedFields = Omit<
  Extract<ServerMessage, { type: "leaderboard" }>,
  "type" | "huntId" | "own"
>;

/** Returns the message with a subscriber's `own` standing, or undefined if it would be empty. */
type MessageBuilder = (own: Standing | undefined) => string | undefined;

/** Serializes the part that all subscribers share once. */
function createMessageBuilder(huntId: string, fields: SharedFields): MessageBuilder {
  const json = JSON.stringify({ type: "leaderboard", huntId, ...fields } satisfies ServerMessage);
  const unclosedJson = json.slice(0, -1);
  const sharedMessage = Object.keys(fields).length > 0 ? json : undefined;
  return (own) => (own ? `${unclosedJson},"own":${JSON.stringify(own)}}` : sharedMessage);
}

function isSameStanding(before: Standing | undefined, after: Standing | undefined): boolean {
  return (
    before?.rank === after?.rank &&
    before?.score === after?.score &&
    before?.pointsBehind === after?.pointsBehind
  );
}

/** Sends a snapshot or the changes to each subscriber who may see the leaderboard. */
export async function pushLeaderboard(
  huntId: string,
  subscribers: Subscriber[],
  previous: Ranking,
  current: Ranking,
): Promise<void> {
  const { rankedCount, topEntries } = current;
  const { entries, removedIds } = diffLeaderboard(previous.topEntries, topEntries);
  const countChange = rankedCount === previous.rankedCount ? {} : { rankedCount };
  const buildStandingChange = createMessageBuilder(huntId, countChange);
  const buildRowChange = createMessageBuilder(huntId, {
    ...countChange,
    ...(entries.length > 0 && { entries }),
    ...(removedIds.length > 0 && { removedIds }),
  });
  const buildSnapshot = createMessageBuilder(huntId, {
    isSnapshot: true,
    entries: topEntries.map(toLeaderboardEntry),
    rankedCount,
  });

  const isSmallAudience = subscribers.length <= MAX_SUBSCRIBERS_FOR_UNWATCHED_ROWS;
  for (const [index, subscriber] of subscribers.entries()) {
    if (index > 0 && index % SUBSCRIBERS_PER_TURN === 0) await yieldToEventLoop();
    const { connection, membership, leaderboardState } = subscriber;
    if (!membership.canSeeLeaderboard) {
      subscriber.leaderboardState = "none";
      continue;
    }
    const receivesRows = isSmallAudience || connection.isLeaderboardOpen;
    const needsSnapshot =
      leaderboardState === "none" || (receivesRows && leaderboardState === "standing");
    const buildChange = receivesRows ? buildRowChange : buildStandingChange;
    const standing = getStanding(current, membership.competitorId);
    const json = needsSnapshot
      ? buildSnapshot(standing)
      : buildChange(isSameStanding(subscriber.standing, standing) ? undefined : standing);
    if (json) connection.sendSerialized(json);
    subscriber.standing = standing;
    subscriber.leaderboardState = receivesRows ? "rows" : "standing";
  }
}
