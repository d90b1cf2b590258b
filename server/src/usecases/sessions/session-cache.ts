import { LRUCache } from "lru-cache";

import { createBatchLoader } from "../../repositories/batch-loader.js";
import type { Queryable } from "../../repositories/database.js";
import { findSessions, type Session } from "../../repositories/sessions.js";
import type { SignalBus } from "../../repositories/signal-bus.js";

const MAX_SESSION_COUNT = 20_000;
/** Bounds the effect of a `sessions` signal that was lost with its process. */
const TIME_TO_LIVE_MS = 10_000;

/** Saves the session query of most requests. A revocation on any process empties it. */
export class SessionCache {
  private readonly sessions = new LRUCache<string, Session>({
    max: MAX_SESSION_COUNT,
    ttl: TIME_TO_LIVE_MS,
  });
  private readonly loader = createBatchLoader((tokenHashes: readonly Buffer[]) =>
    findSessions(this.database, tokenHashes),
  );
  private generation = 0;
  /** False without the LISTEN connection, when a revocation elsewhere would go unnoticed. */
  private isEnabled = true;

  constructor(
    private readonly database: Queryable,
    signals: SignalBus,
  ) {
    signals.on("signal", ({ topic }) => {
      if (topic === "sessions") this.clear();
    });
    signals.on("disconnect", () => (this.isEnabled = false));
    signals.on("reconnect", () => {
      this.clear();
      this.isEnabled = true;
    });
  }

  async findSession(tokenHash: Buffer): Promise<Session | undefined> {
    const key = tokenHash.toString("hex");
    const cachedSession = this.isEnabled && this.sessions.get(key);
    if (cachedSession) return cachedSession;

    const { generation } = this;
    const session = await this.loader.load(tokenHash);
    // A row that was read before a revocation must not be stored after it.
    if (session && generation === this.generation) this.sessions.set(key, session);
    return session;
  }

  deleteSession(tokenHash: Buffer): void {
    this.sessions.delete(tokenHash.toString("hex"));
  }

  private clear(): void {
    this.generation++;
    this.sessions.clear();
  }
}
