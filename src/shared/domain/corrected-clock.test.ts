import { advanceClock, INITIAL_CLOCK_STATE, synchronizeClock } from "./corrected-clock";

describe("corrected clock", () => {
  it("follows the phone before the first server contact", () => {
    expect(advanceClock(INITIAL_CLOCK_STATE, 5_000).latestTime).toBe(5_000);
  });

  it("applies the server's offset to later readings", () => {
    const state = synchronizeClock(1_000, 9_000);

    expect(advanceClock(state, 9_500).latestTime).toBe(1_500);
  });

  it("does not move backwards when the phone's clock is set back", () => {
    const state = synchronizeClock(9_000, 9_000);

    expect(advanceClock(state, 2_000).latestTime).toBe(9_000);
  });

  it("keeps advancing after the phone's clock was set back", () => {
    const state = advanceClock(synchronizeClock(9_000, 9_000), 2_000);

    expect(advanceClock(state, 2_700).latestTime).toBe(9_700);
  });
});
