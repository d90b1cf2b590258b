import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { MINUTE_MS, SECOND_MS } from "@/shared/domain/duration";
import {
  getHuntPhase,
  getNextPhaseTime,
  type HuntPhase,
  type HuntSchedule,
} from "@/shared/domain/hunt-phase";
import { useAppServices } from "@/shared/providers/app-services.provider";
import type { Clock } from "@/shared/services/clock";

/** Bounds the drift of a long timer, and keeps it below the 32-bit limit of `setTimeout`. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

/**
 * Calls `onTick` now, then at the time that it returns, and whenever time may have jumped: after a
 * clock correction or a return to the foreground. Returns a function that stops the calls.
 */
function watchClock(clock: Clock, onTick: (now: number) => number | null): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runTick(): void {
    clearTimeout(timer);
    const now = clock.getNow();
    const nextTime = onTick(now);
    if (nextTime !== null)
      timer = setTimeout(runTick, Math.min(nextTime - now, MAX_TIMER_DELAY_MS));
  }

  runTick();
  const removeCorrectionListener = clock.onCorrection(runTick);
  const appStateSubscription = AppState.addEventListener("change", runTick);
  return () => {
    clearTimeout(timer);
    removeCorrectionListener();
    appStateSubscription.remove();
  };
}

/** Returns the corrected time and re-renders every `intervalMs`. Call it in a leaf component. */
export function useNow(intervalMs = SECOND_MS): number {
  const { clock } = useAppServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(
    () =>
      watchClock(clock, (time) => {
        setNow(time);
        return (Math.floor(time / intervalMs) + 1) * intervalMs;
      }),
    [clock, intervalMs],
  );

  return now;
}

/** Returns the hunt's phase, and re-renders only at the moment that it changes. */
export function useHuntPhase({ status, startsAt, endsAt }: HuntSchedule): HuntPhase {
  const { clock } = useAppServices();
  const phase = getHuntPhase({ status, startsAt, endsAt }, clock.getNow());
  const [, setObservedPhase] = useState(phase);

  useEffect(() => {
    const schedule = { status, startsAt, endsAt };
    return watchClock(clock, (now) => {
      setObservedPhase(getHuntPhase(schedule, now));
      return getNextPhaseTime(schedule, now);
    });
  }, [clock, status, startsAt, endsAt]);

  return phase;
}
