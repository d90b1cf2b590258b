interface ClockState {
  /** The server's time minus the phone's time. */
  offsetMs: number;
  /** The latest corrected time that was read, in epoch milliseconds. */
  latestTime: number;
}

export const INITIAL_CLOCK_STATE: ClockState = { offsetMs: 0, latestTime: 0 };

/** Returns the state that a server timestamp implies. Only the server can move time backwards. */
export function synchronizeClock(serverTime: number, deviceTime: number): ClockState {
  return { offsetMs: serverTime - deviceTime, latestTime: serverTime };
}

/**
 * Returns the state at `deviceTime`. When the phone's clock was set back, the offset absorbs the
 * difference, so corrected time keeps advancing from `latestTime`.
 */
export function advanceClock(state: ClockState, deviceTime: number): ClockState {
  const latestTime = Math.max(state.latestTime, deviceTime + state.offsetMs);
  return { offsetMs: latestTime - deviceTime, latestTime };
}
