import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

import pg from "pg";
import sql from "sql-template-tag";

import type { Signal } from "../domain/signals.js";
import { CONNECTION_TIMEOUT_MS, type Queryable } from "./database.js";

/** The trigger function `publish_inbox_signals` also sends an `Envelope` on this channel. */
const CHANNEL = "waypost_signals";
const COALESCE_INTERVAL_MS = 20;
const RECONNECT_DELAY_MS = 1000;

interface SignalBusEvents {
  signal: [signal: Signal];
  /** The LISTEN connection has ended, or an attempt to open it has failed. */
  disconnect: [];
  /** The LISTEN connection is back, and signals of other processes may have been missed. */
  reconnect: [];
}

interface Envelope {
  senderId: string;
  signal: Signal;
}

/**
 * Delivers signals to every server process on the database. Publish after the commit: a NOTIFY
 * inside a transaction serializes all commits.
 */
export class SignalBus extends EventEmitter<SignalBusEvents> {
  private readonly senderId = randomUUID();
  private readonly pendingPayloads = new Set<string>();
  private flushTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private listener: pg.Client | undefined;
  private isClosed = false;

  constructor(
    private readonly database: Queryable,
    private readonly databaseUrl: string,
    private readonly onError: (error: unknown) => void,
  ) {
    super();
  }

  publish(signal: Signal): void {
    this.emit("signal", signal);
    this.enqueue(JSON.stringify({ senderId: this.senderId, signal } satisfies Envelope));
  }

  async listen(): Promise<void> {
    const listener = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      application_name: CHANNEL,
      keepAlive: true,
    });
    this.listener = listener;
    listener.on("error", this.onError);
    listener.on("end", () => this.scheduleReconnect());
    listener.on("notification", ({ payload = "" }) => {
      const { senderId, signal } = JSON.parse(payload) as Envelope;
      if (senderId !== this.senderId) this.emit("signal", signal);
    });
    await listener.connect();
    await listener.query(`LISTEN ${CHANNEL}`);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.flush();
    await this.listener?.end();
  }

  private enqueue(payload: string): void {
    if (this.isClosed) return;
    this.pendingPayloads.add(payload);
    this.flushTimer ??= setTimeout(() => void this.flush(), COALESCE_INTERVAL_MS);
  }

  private async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const payloads = [...this.pendingPayloads];
    this.pendingPayloads.clear();
    if (payloads.length === 0) return;
    await this.database
      .execute(
        sql`SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`,
      )
      .catch(this.onError);
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.emit("disconnect");
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt ends its client, which schedules the next attempt.
      this.listen().then(() => this.emit("reconnect"), this.onError);
    }, RECONNECT_DELAY_MS);
  }
}
