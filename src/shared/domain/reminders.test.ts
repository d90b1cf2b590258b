import { createHunt } from "../../../test/fixtures/entities";
import { listReminders } from "./reminders";

const NOW = Date.parse("2030-06-01T09:00:00Z");
const WINDOW = { startsAt: "2030-06-01T10:00:00Z", endsAt: "2030-06-01T12:00:00Z" };

it("reminds at the start and 15 minutes before the end", () => {
  const reminders = listReminders([createHunt(WINDOW)], NOW);

  expect(reminders.map(({ kind, dueAt }) => [kind, new Date(dueAt).toISOString()])).toEqual([
    ["hunt_started", "2030-06-01T10:00:00.000Z"],
    ["hunt_ending", "2030-06-01T11:45:00.000Z"],
  ]);
});

it("has no end reminder for a hunt of 15 minutes", () => {
  const hunt = createHunt({ ...WINDOW, endsAt: "2030-06-01T10:15:00Z" });

  expect(listReminders([hunt], NOW).map(({ kind }) => kind)).toEqual(["hunt_started"]);
});

it("has no reminders for a draft", () => {
  expect(listReminders([createHunt({ ...WINDOW, status: "draft" })], NOW)).toEqual([]);
});

it("has no reminders for a hunt that has ended", () => {
  expect(listReminders([createHunt(WINDOW)], Date.parse(WINDOW.endsAt))).toEqual([]);
});

it("keeps the 60 soonest reminders", () => {
  const hunts = Array.from({ length: 40 }, (_, index) => createHunt({ ...WINDOW, id: `${index}` }));

  const reminders = listReminders(hunts, NOW);

  expect(reminders).toHaveLength(60);
  expect(reminders.filter(({ kind }) => kind === "hunt_started")).toHaveLength(40);
});
