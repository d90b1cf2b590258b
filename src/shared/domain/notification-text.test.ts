import { describeNotification } from "./notification-text";

it.each([
  ["hunt", "The hunt is on"],
  ["tour", "The tour is on"],
] as const)("names a %s in the title of its start notification", (huntFormat, expectedTitle) => {
  const { title } = describeNotification({
    kind: "hunt_started",
    huntTitle: "Alfama on Foot",
    huntFormat,
    huntEndsAt: "2030-06-01T12:00:00.000Z",
  });

  expect(title).toBe(expectedTitle);
});
