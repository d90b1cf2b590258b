import type { Signal } from "../../domain/signals.js";
import { listValidSessionIds } from "../../repositories/sessions.js";
import type { Context } from "../../usecases/context.js";
import { publishNotifications } from "../../usecases/notifications/publish-notifications.js";
import { CLOSE_CODES, type Connection } from "./connection.js";
import { ConnectionRegistry } from "./connection-registry.js";
import { HuntChannel } from "./hunt-channel.js";
import { pushNotifications, sendInboxChanged } from "./push-notifications.js";

/** Covers a signal that was lost because its process ended between the commit and the NOTIFY. */
const POLL_INTERVAL_MS = 10_000;
const MAX_SUBSCRIPTIONS_PER_CONNECTION = 50;

/** Routes signals to this process's connections, and to the channels of their hunts. */
export class EventHub {
  private readonly connections = new ConnectionRegistry();
  private readonly channels = new Map<string, HuntChannel>();
  private readonly pollTimer = setInterval(() => this.pollChanges(), POLL_INTERVAL_MS).unref();

  constructor(private readonly context: Context) {
    context.signals.on("signal", (signal) => this.routeSignal(signal));
    context.signals.on("reconnect", () => {
      for (const channel of this.channels.values()) channel.resynchronize();
      sendInboxChanged(this.connections.listAll());
    });
  }

  connect(connection: Connection): void {
    this.connections.add(connection);
  }

  subscribe(connection: Connection, huntId: string): void {
    if (connection.huntIds.size >= MAX_SUBSCRIPTIONS_PER_CONNECTION) {
      connection.socket.close(CLOSE_CODES.policyViolation, "Too many subscriptions");
      return;
    }
    const channel =
      this.channels.get(huntId) ??
      new HuntChannel(this.context, huntId, (denied) => this.unsubscribe(denied, huntId));
    this.channels.set(huntId, channel);
    connection.huntIds.add(huntId);
    channel.add(connection);
  }

  unsubscribe(connection: Connection, huntId: string): void {
    const channel = this.channels.get(huntId);
    channel?.remove(connection);
    if (channel?.isEmpty) this.channels.delete(huntId);
    connection.huntIds.delete(huntId);
    connection.send({ type: "unsubscribed", huntId });
  }

  watchLeaderboard(connection: Connection, isOpen: boolean): void {
    connection.isLeaderboardOpen = isOpen;
    if (!isOpen) return;
    // The next tick sends a snapshot if the client has missed rows.
    for (const huntId of connection.huntIds)
      this.channels.get(huntId)?.markChanged({ topic: "scores" });
  }

  disconnect(connection: Connection): void {
    this.connections.remove(connection);
    for (const huntId of connection.huntIds) this.unsubscribe(connection, huntId);
  }

  close(): void {
    clearInterval(this.pollTimer);
    this.channels.clear();
  }

  private routeSignal(signal: Signal): void {
    switch (signal.topic) {
      case "sessions":
        this.checkSessions(this.connections.listOfUser(signal.userId));
        break;
      case "notifications":
        void pushNotifications(this.context, this.connections, signal.batchId);
        break;
      case "inbox":
        sendInboxChanged(this.connections.listOfUser(signal.userId));
        break;
      default:
        this.channels.get(signal.huntId)?.markChanged(signal);
    }
  }

  /** Closes those of `connections` whose session is deleted or expired, with one query. */
  private checkSessions(connections: Connection[]): void {
    if (connections.length === 0) return;
    const { database, clock, logger } = this.context;
    const sessionIds = connections.map(({ actor }) => actor.sessionId);
    listValidSessionIds(database, sessionIds, clock.getTime()).then(
      (validIds) => {
        for (const { actor, socket } of connections) {
          if (validIds.has(actor.sessionId)) continue;
          socket.close(CLOSE_CODES.unauthenticated, "The session is revoked or expired");
        }
      },
      (error: unknown) => logger.error({ err: error }, "Checking sessions failed"),
    );
  }

  private pollChanges(): void {
    void publishNotifications(this.context);
    this.checkSessions(this.connections.listAll());
    // The channels' reads are spread over the interval, so that they do not delay pushes.
    [...this.channels.values()].forEach((channel, index) => {
      const delayMs = (index / this.channels.size) * POLL_INTERVAL_MS;
      setTimeout(() => channel.markChanged({ topic: "access" }), delayMs).unref();
    });
  }
}
