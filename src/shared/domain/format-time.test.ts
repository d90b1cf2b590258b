import {
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatRelativeTime,
  formatTime,
  formatTimeWindow,
} from "./format-time";

const now = Date.parse("2027-01-10T12:00:00Z");

describe("formatDateTime", () => {
  it("shows 04:30Z as 10:00 in Asia/Kolkata", () => {
    expect(formatDateTime("2027-01-17T04:30:00Z", "Asia/Kolkata")).toBe("17 Jan, 10:00");
  });
});

describe("formatTimeWindow", () => {
  it.each([
    ["2027-01-10T14:00:00Z", "2027-01-10T17:00:00Z", "Today, 14:00 – 17:00"],
    ["2027-01-16T00:00:00Z", "2027-01-16T21:00:00Z", "Sat 16 Jan, 00:00 – 21:00"],
    ["2027-01-10T09:00:00Z", "2028-02-05T17:00:00Z", "Today, 09:00 – 5 Feb 2028, 17:00"],
  ])("formats %s to %s as %s", (startsAt, endsAt, expectedText) => {
    expect(formatTimeWindow({ startsAt, endsAt }, now, "UTC")).toBe(expectedText);
  });
});

describe("a New York hunt across the start of daylight saving time", () => {
  const hunt = { startsAt: "2027-03-13T23:00:00Z", endsAt: "2027-03-14T22:00:00Z" };

  it("runs from 18:00 to 18:00", () => {
    expect(formatTimeWindow(hunt, now, "America/New_York")).toBe(
      "Sat 13 Mar, 18:00 – Sun 14 Mar, 18:00",
    );
  });

  it("counts down from 23 hours", () => {
    expect(formatCountdown(Date.parse(hunt.endsAt) - Date.parse(hunt.startsAt))).toBe("23:00:00");
  });
});

describe("formatCountdown", () => {
  it.each([
    [-500, "0:00"],
    [1, "0:01"],
    [4_328_000, "1:12:08"],
    [520_000_000, "6 days"],
  ])("formats %d ms as %s", (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});

describe("formatDuration", () => {
  it.each([
    [1, "1 min"],
    [3_599_000, "1 h"],
    [4_320_000, "1 h 12 min"],
    [172_800_000, "2 days"],
  ])("formats %d ms as %s", (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});

describe("formatRelativeTime", () => {
  it.each([
    ["2027-01-10T12:00:05Z", "Just now"],
    ["2027-01-10T11:55:00Z", "5 min ago"],
    ["2027-01-10T09:00:00Z", "3 h ago"],
    ["2027-01-09T11:00:00Z", "1 day ago"],
    ["2027-01-02T12:00:00Z", "2 Jan"],
  ])("formats %s as %s", (time, expectedText) => {
    expect(formatRelativeTime(time, now, "UTC")).toBe(expectedText);
  });
});

it("builds no new formatter for a repeated format", () => {
  formatTime(0);
  const createFormatter = jest.spyOn(Intl, "DateTimeFormat");

  formatTime(60_000);

  expect(createFormatter).not.toHaveBeenCalled();
  createFormatter.mockRestore();
});
