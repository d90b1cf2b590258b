import type { Signal } from "../../domain/signals.js";
import type { Context } from "../../usecases/context.js";
import { CLOSE_CODES, type Connection } from "./connection.js";
import { HuntChannel } from "./hunt-channel.js";

/** Covers a signal that was lost because its process ended between the commit and the NOTIFY. */
const POLL_INTERVAL_MS = 10_000;
const MAX_SUBSCRIPTIONS_PER_CONNECTION = 50;

/** Routes signals to the channels of the hunts that this process's connections subscribe to. */
export class EventHub {
  private readonly channels = new Map<string, HuntChannel>();
  private readonly pollTimer = setInterval(() => this.pollChannels(), POLL_INTERVAL_MS).unref();

  constructor(private readonly context: Context) {
    context.signals.on("signal", (signal: Signal) => {
      this.channels.get(signal.huntId)?.markChanged(signal);
    });
    context.signals.on("reconnect", () => {
      for (const channel of this.channels.values()) channel.resynchronize();
    });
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

  disconnect(connection: Connection): void {
    for (const huntId of connection.huntIds) this.unsubscribe(connection, huntId);
  }

  close(): void {
    clearInterval(this.pollTimer);
    this.channels.clear();
  }

  private pollChannels(): void {
    for (const channel of this.channels.values()) channel.markChanged({ topic: "access" });
  }
}
