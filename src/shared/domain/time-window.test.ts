import { getDefaultTimeWindow, moveTimeWindow } from "./time-window";

const NEW_START_TIME = Date.parse("2027-03-01T09:00:00Z");

it("defaults to three hours from the current quarter hour", () => {
  expect(getDefaultTimeWindow(Date.parse("2027-02-05T10:22:41Z"))).toEqual({
    startsAt: "2027-02-05T10:15:00.000Z",
    endsAt: "2027-02-05T13:15:00.000Z",
  });
});

it("keeps the duration when the start moves", () => {
  const timeWindow = { startsAt: "2027-02-05T10:00:00Z", endsAt: "2027-02-05T15:30:00Z" };

  expect(moveTimeWindow(timeWindow, NEW_START_TIME).endsAt).toBe("2027-03-01T14:30:00.000Z");
});

it("uses the default duration when the start of an inverted window moves", () => {
  const timeWindow = { startsAt: "2027-02-05T10:00:00Z", endsAt: "2027-02-05T08:00:00Z" };

  expect(moveTimeWindow(timeWindow, NEW_START_TIME).endsAt).toBe("2027-03-01T12:00:00.000Z");
});
