import { advanceClock, synchronizeClock } from "./corrected-clock";
import { formatCountdown } from "./format-time";
import { getHuntPhase, getNextPhaseTime, type HuntSchedule } from "./hunt-phase";

const hunt: HuntSchedule = {
  status: "launched",
  startsAt: "2027-01-17T10:00:00Z",
  endsAt: "2027-01-17T11:00:00Z",
};

describe("getHuntPhase", () => {
  it.each([
    ["2027-01-17T09:59:59.999Z", "upcoming"],
    ["2027-01-17T10:00:00.000Z", "live"],
    ["2027-01-17T10:59:59.999Z", "live"],
    ["2027-01-17T11:00:00.000Z", "ended"],
  ])("at %s a launched hunt is %s", (time, expectedPhase) => {
    expect(getHuntPhase(hunt, Date.parse(time))).toBe(expectedPhase);
  });

  it.each(["draft", "archived"] as const)("ignores the schedule of a %s hunt", (status) => {
    expect(getHuntPhase({ ...hunt, status }, Date.parse("2027-01-17T10:30:00Z"))).toBe(status);
  });

  it("leaves 5 minutes when the server says 10:55 and the phone says 11:05", () => {
    const deviceTime = Date.parse("2027-01-17T11:05:00Z");
    const clock = synchronizeClock(Date.parse("2027-01-17T10:55:00Z"), deviceTime);
    const now = advanceClock(clock, deviceTime).latestTime;

    expect(getHuntPhase(hunt, now)).toBe("live");
    expect(formatCountdown(Date.parse(hunt.endsAt) - now)).toBe("5:00");
  });
});

describe("getNextPhaseTime", () => {
  it.each([
    ["2027-01-17T09:00:00Z", Date.parse("2027-01-17T10:00:00Z")],
    ["2027-01-17T10:00:00Z", Date.parse("2027-01-17T11:00:00Z")],
    ["2027-01-17T11:00:00Z", null],
  ])("at %s returns %s", (time, expectedTime) => {
    expect(getNextPhaseTime(hunt, Date.parse(time))).toBe(expectedTime);
  });
});
