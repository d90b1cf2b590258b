import { diffLeaderboard, type RankedEntry, type Standing } from "../../../domain/leaderboard.js";
import { LIMITS } from "../../../domain/limits.js";
import type { Queryable } from "../../../repositories/database.js";
import { listCompetitorStates, listRankedEntries } from "../../../repositories/leaderboard.js";
import type { Context } from "../../../usecases/context.js";
import type { ServerMessage } from "../../schemas/events.js";
import type { Feed, Subscriber } from "../subscribers.js";
import { type CompetitorChange, pushProgress } from "./progress.js";

interface Ranking {
  topEntries: RankedEntry[];
  rankedCount: number;
  competitors: Map<string, { version: number; standing: Standing }>;
}

const EMPTY_RANKING: Ranking = { topEntries: [], rankedCount: 0, competitors: new Map() };

async function readRanking(database: Queryable, huntId: string): Promise<Ranking> {
  const [states, topEntries] = await Promise.all([
    listCompetitorStates(database, huntId),
    listRankedEntries(database, { huntId, limit: LIMITS.liveLeaderboardRows }),
  ]);
  const competitors: Ranking["competitors"] = new Map();
  states.forEach(({ id, score, version, isRanked }, index) => {
    const ahead = isRanked ? states[index - 1] : undefined;
    const rank = isRanked ? index + 1 : null;
    const pointsBehind = ahead ? ahead.score - score : null;
    competitors.set(id, { version, standing: { rank, score, pointsBehind } });
  });
  return { topEntries, competitors, rankedCount: states.filter(({ isRanked }) => isRanked).length };
}

function getStanding({ competitors }: Ranking, { membership }: Subscriber): Standing | undefined {
  return competitors.get(membership.competitorId ?? "")?.standing;
}

function isSameStanding(first: Standing | undefined, second: Standing | undefined): boolean {
  return (
    first?.rank === second?.rank &&
    first?.score === second?.score &&
    first?.pointsBehind === second?.pointsBehind
  );
}

/** Serializes the part that all subscribers share once. The result appends one's own standing. */
function createSerializer(message: ServerMessage): (own: Standing | undefined) => string {
  const json = JSON.stringify(message);
  const unclosedJson = json.slice(0, -1);
  return (own) => (own ? `${unclosedJson},"own":${JSON.stringify(own)}}` : json);
}

function pushLeaderboardChanges(
  huntId: string,
  subscribers: Subscriber[],
  previous: Ranking,
  current: Ranking,
): void {
  const { entries, removedIds } = diffLeaderboard(previous.topEntries, current.topEntries);
  const changes = {
    ...(entries.length > 0 && { entries }),
    ...(removedIds.length > 0 && { removedIds }),
    ...(current.rankedCount !== previous.rankedCount && { rankedCount: current.rankedCount }),
  };
  const hasChanges = Object.keys(changes).length > 0;
  const serializeMessage = createSerializer({ type: "leaderboard", huntId, ...changes });
  for (const subscriber of subscribers) {
    const standing = getStanding(current, subscriber);
    const own = isSameStanding(standing, getStanding(previous, subscriber)) ? undefined : standing;
    if (hasChanges || own) subscriber.connection.sendSerialized(serializeMessage(own));
  }
}

function sendSnapshots(huntId: string, subscribers: Subscriber[], ranking: Ranking): void {
  if (subscribers.length === 0) return;
  const serializeSnapshot = createSerializer({
    type: "leaderboard",
    huntId,
    isSnapshot: true,
    entries: diffLeaderboard([], ranking.topEntries).entries,
    rankedCount: ranking.rankedCount,
  });
  for (const subscriber of subscribers) {
    subscriber.connection.sendSerialized(serializeSnapshot(getStanding(ranking, subscriber)));
  }
}

function confirmSubscriptions(huntId: string, subscribers: Subscriber[]): void {
  for (const subscriber of subscribers) {
    subscriber.isSynchronized = true;
    subscriber.connection.send({ type: "subscribed", huntId });
  }
}

/** Sends a snapshot or the changes to each subscriber who may see the leaderboard. */
function pushLeaderboard(
  huntId: string,
  subscribers: Subscriber[],
  previous: Ranking,
  current: Ranking,
): void {
  const viewers = subscribers.filter(({ membership }) => membership.canSeeLeaderboard);
  const existingViewers = viewers.filter((viewer) => viewer.hasLeaderboardSnapshot);
  const newViewers = viewers.filter((viewer) => !viewer.hasLeaderboardSnapshot);
  pushLeaderboardChanges(huntId, existingViewers, previous, current);
  sendSnapshots(huntId, newViewers, current);
  for (const subscriber of subscribers) {
    subscriber.hasLeaderboardSnapshot = subscriber.membership.canSeeLeaderboard;
  }
}

function listCompetitorChanges(previous: Ranking, current: Ranking): CompetitorChange[] {
  return [...current.competitors].flatMap(([id, { version, standing }]) => {
    const afterVersion = previous.competitors.get(id)?.version ?? 0;
    return version === afterVersion ? [] : [{ id, afterVersion, score: standing.score }];
  });
}

/** Reads the ranking once per tick, and pushes its differences from the previous tick. */
export function createScoreFeed({ database }: Context, huntId: string): Feed {
  let previous = EMPTY_RANKING;
  return async (subscribers) => {
    const current = await readRanking(database, huntId);
    const synchronized = subscribers.filter(({ isSynchronized }) => isSynchronized);
    const unsynchronized = subscribers.filter(({ isSynchronized }) => !isSynchronized);
    const changes = listCompetitorChanges(previous, current);
    confirmSubscriptions(huntId, unsynchronized);
    pushLeaderboard(huntId, subscribers, previous, current);
    previous = current;
    await pushProgress(database, huntId, synchronized, changes);
  };
}
