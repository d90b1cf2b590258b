import { getBackoffDelay } from "./backoff";

const policy = { initialDelayMs: 1_000, maxDelayMs: 8_000 };

describe("getBackoffDelay", () => {
  it("doubles with each failure", () => {
    expect([1, 2, 3].map((count) => getBackoffDelay(count, policy, 0))).toEqual([500, 1000, 2000]);
  });

  it("spreads the delay by the jitter", () => {
    expect(getBackoffDelay(1, policy, 0.5)).toBe(750);
  });

  it("never exceeds maxDelayMs", () => {
    expect(getBackoffDelay(5_000, policy, 0.999999)).toBe(8_000);
  });
});
