import { type BackoffPolicy, getBackoffDelay } from "@/shared/domain/backoff";

import type { OutboxEntry } from "./outbox-entry";

const FOREGROUND_POLICY: BackoffPolicy = { initialDelayMs: 1_000, maxDelayMs: 3_000 };
const BACKGROUND_POLICY: BackoffPolicy = { initialDelayMs: 1_000, maxDelayMs: 60_000 };

interface OutboxWorkerOptions {
  getNextEntry: () => OutboxEntry | undefined;
  /** Rejects if the entry is still pending afterwards. */
  processEntry: (entry: OutboxEntry) => Promise<void>;
  isInForeground: () => boolean;
}

/** Processes entries one at a time, and backs off after a failure. */
export class OutboxWorker {
  private isRunning = false;
  private isBusy = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: OutboxWorkerOptions) {}

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Processes the pending entries now, without waiting for the backoff. */
  flush(): void {
    if (this.isBusy) return;
    clearTimeout(this.retryTimer);
    void this.processEntries();
  }

  private async processEntries(): Promise<void> {
    this.isBusy = true;
    try {
      while (this.isRunning) {
        const entry = this.options.getNextEntry();
        if (!entry) break;
        await this.options.processEntry(entry);
        this.failureCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isBusy = false;
    }
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    this.failureCount += 1;
    const policy = this.options.isInForeground() ? FOREGROUND_POLICY : BACKGROUND_POLICY;
    this.retryTimer = setTimeout(() => this.flush(), getBackoffDelay(this.failureCount, policy));
  }
}
