import { describeAnnouncement } from "./announcement-text";

const EXTENSION = {
  kind: "hunt_extended",
  text: null,
  announcedTime: "2030-06-01T15:30:00Z",
  createdAt: "2030-06-01T14:00:00Z",
} as const;

it.each([
  ["Europe/Lisbon", "We now finish at 16:30."],
  ["Asia/Tokyo", "We now finish on 2 Jun, 00:30."],
])("words a new end for a phone in %s", (timeZone, expectedBody) => {
  expect(describeAnnouncement(EXTENSION, timeZone).body).toBe(expectedBody);
});

it("appends the organizer's note to a schedule change", () => {
  expect(describeAnnouncement({ ...EXTENSION, text: "Enjoy!" }, "UTC").body).toBe(
    "We now finish at 15:30. Enjoy!",
  );
});
