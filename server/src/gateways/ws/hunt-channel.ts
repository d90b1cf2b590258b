import type { HuntSignal, SignalTopic } from "../../domain/signals.js";
import { listMemberships, type Membership } from "../../repositories/memberships.js";
import type { Context } from "../../usecases/context.js";
import type { Connection } from "./connection.js";
import { createFeeds } from "./feeds/create-feeds.js";
import type { Feed, Subscriber } from "./subscribers.js";

/** The shortest interval between two pushes of one hunt. An idle hunt pushes at once. */
const TICK_INTERVAL_MS = 250;

function hasSameRoles(first: Membership, second: Membership): boolean {
  return (
    first.isOrganizer === second.isOrganizer &&
    first.participantId === second.participantId &&
    first.competitorId === second.competitorId
  );
}

/** Collects one hunt's signals, and pushes their changes to this process's subscribers. */
export class HuntChannel {
  private readonly connections = new Set<Connection>();
  private readonly subscribers = new Map<Connection, Subscriber>();
  private readonly feeds: [SignalTopic, Feed][];
  private pendingSubjects = new Map<SignalTopic, Set<string>>();
  private isRunning = false;

  constructor(
    private readonly context: Context,
    private readonly huntId: string,
    private readonly onAccessDenied: (connection: Connection) => void,
  ) {
    this.feeds = createFeeds(context, huntId);
  }

  get isEmpty(): boolean {
    return this.connections.size === 0;
  }

  /** Adds a connection, which becomes a subscriber once the next tick has checked its access. */
  add(connection: Connection): void {
    this.connections.add(connection);
    this.subscribers.delete(connection);
    this.markChanged({ topic: "access", subjectId: connection.actor.userId });
  }

  remove(connection: Connection): void {
    this.connections.delete(connection);
    this.subscribers.delete(connection);
  }

  /** Makes every client refetch, because signals may have been missed. */
  resynchronize(): void {
    this.subscribers.clear();
    this.markChanged({ topic: "access" });
  }

  markChanged({ topic, subjectId }: Omit<HuntSignal, "huntId">): void {
    const subjectIds = this.pendingSubjects.get(topic) ?? new Set();
    this.pendingSubjects.set(topic, subjectIds);
    if (subjectId !== undefined) subjectIds.add(subjectId);
    else if (topic === "access")
      this.connections.forEach(({ actor }) => subjectIds.add(actor.userId));

    if (this.isRunning) return;
    this.isRunning = true;
    setImmediate(() => void this.runTick());
  }

  private async runTick(): Promise<void> {
    const subjects = this.pendingSubjects;
    if (subjects.size === 0 || this.isEmpty) {
      this.isRunning = false;
      return;
    }
    this.pendingSubjects = new Map();
    const startTime = performance.now();
    try {
      await this.pushChanges(subjects);
    } catch (error) {
      this.context.logger.error({ err: error, huntId: this.huntId }, "Pushing changes failed");
      this.resynchronize();
    }
    const delayMs = Math.max(0, startTime + TICK_INTERVAL_MS - performance.now());
    setTimeout(() => void this.runTick(), delayMs).unref();
  }

  private async pushChanges(subjects: Map<SignalTopic, Set<string>>): Promise<void> {
    const userIds = subjects.get("access");
    if (userIds) {
      await this.checkAccess(userIds);
      // The scores feed synchronizes new subscribers.
      subjects.set("scores", new Set());
    }
    for (const [topic, feed] of this.feeds) {
      const subjectIds = subjects.get(topic);
      if (subjectIds && this.subscribers.size > 0) {
        await feed([...this.subscribers.values()], [...subjectIds]);
      }
    }
  }

  private async checkAccess(userIds: Set<string>): Promise<void> {
    const connections = [...this.connections].filter(({ actor }) => userIds.has(actor.userId));
    if (connections.length === 0) return;
    const rows = await listMemberships(this.context.database, this.huntId, [...userIds]);
    const memberships = new Map(rows.map((membership) => [membership.userId, membership]));

    for (const connection of connections.filter((checked) => this.connections.has(checked))) {
      const membership = memberships.get(connection.actor.userId);
      const subscriber = this.subscribers.get(connection);
      if (!membership) {
        this.onAccessDenied(connection);
      } else if (subscriber && hasSameRoles(membership, subscriber.membership)) {
        // A hunt's switches affect all players at once, so they must not make each one refetch.
        subscriber.membership = membership;
      } else {
        this.subscribers.set(connection, {
          connection,
          membership,
          isSynchronized: false,
          leaderboardState: "none",
        });
      }
    }
  }
}
