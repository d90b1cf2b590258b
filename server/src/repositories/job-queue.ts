import PgBoss from "pg-boss";

import type { Database } from "./database.js";

/** Each job looks up the work that is due, so a repeated or outdated job is harmless. */
const JOB_NAMES = [
  "settle-winners",
  "send-reminders",
  "remove-unused-media",
  "remove-expired-sessions",
] as const;
export type JobName = (typeof JOB_NAMES)[number];

/** Durable jobs, shared by all server processes. */
export class JobQueue {
  private readonly boss: PgBoss;

  constructor(database: Database, onError: (error: unknown) => void) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => database.pool.query(text, values) },
    });
    this.boss.on("error", onError);
  }

  async start(): Promise<void> {
    await this.boss.start();
    for (const name of JOB_NAMES) await this.boss.createQueue(name);
  }

  async enqueue(name: JobName, startAfter: Date): Promise<void> {
    await this.boss.send(name, {}, { startAfter });
  }

  /** Runs `handleJob` for each enqueued job, and on the `cron` schedule. */
  async addWorker(name: JobName, cron: string, handleJob: () => Promise<void>): Promise<void> {
    await this.boss.schedule(name, cron);
    await this.boss.work(name, { batchSize: 100 }, handleJob);
  }

  async close(): Promise<void> {
    await this.boss.stop({ close: false, wait: true });
  }
}
