import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import {
  advanceClock,
  INITIAL_CLOCK_STATE,
  synchronizeClock,
} from "@/shared/domain/corrected-clock";
import { MINUTE_MS, SECOND_MS } from "@/shared/domain/duration";

const STORAGE_KEY = "clock";

const clockStateSchema = z.object({ offsetMs: z.number(), latestTime: z.number() });

/** The server's time as the phone knows it. Countdowns, locks and `completedAt` all use it. */
export class Clock {
  private state = INITIAL_CLOCK_STATE;
  private savedState = INITIAL_CLOCK_STATE;
  private readonly listeners = new Set<() => void>();

  async restore(): Promise<void> {
    try {
      const json = await AsyncStorage.getItem(STORAGE_KEY);
      if (json) this.state = clockStateSchema.parse(JSON.parse(json));
    } catch {
      // Without a readable offset, the phone's time applies until the next server contact.
    }
  }

  /** Returns the corrected time in epoch milliseconds. */
  getNow(): number {
    this.state = advanceClock(this.state, Date.now());
    if (this.state.latestTime - this.savedState.latestTime >= MINUTE_MS) this.saveState();
    return this.state.latestTime;
  }

  synchronize(serverTime: number): void {
    const correctionMs = Math.abs(serverTime - this.getNow());
    this.state = synchronizeClock(serverTime, Date.now());
    if (correctionMs < SECOND_MS) return;
    this.saveState();
    this.listeners.forEach((listener) => listener());
  }

  /** Calls `listener` after a correction of a second or more. Returns a function that removes it. */
  onCorrection(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private saveState(): void {
    this.savedState = this.state;
    // A failed write only costs accuracy after a restart without a connection.
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(this.state)).catch(() => undefined);
  }
}
