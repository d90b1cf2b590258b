import { findLinkedJoinCode, formatInvitation } from "./invitation";

it.each([
  "https://waypost.example/join/K7M4Q1",
  "https://waypost.example/join/k7m4ql?utm_source=chat",
  "HTTPS://WAYPOST.EXAMPLE/JOIN/K7M4Q1",
  "waypost://join/K7M4Q1",
  "See you there (https://waypost.example/join/K7M4Q1).",
])("finds the code in %s", (text) => {
  expect(findLinkedJoinCode(text)).toBe("K7M4Q1");
});

it("finds the code in a shared invitation", () => {
  const hunt = { title: "Harbour Offsite", startsAt: "2030-02-05T10:00:00Z" };
  const text = formatInvitation(hunt, "K7M4QX", "https://waypost.example");

  expect(findLinkedJoinCode(text)).toBe("K7M4QX");
});

it.each([
  "K7M4QX",
  "https://waypost.example/join/K7M4Q",
  "https://waypost.example/join/K7M4QX9",
  "https://cafe.example/menu",
  "hunt:hunt-1:task:task-1:7GQ2M9XA",
])("finds no link in %s", (text) => {
  expect(findLinkedJoinCode(text)).toBeUndefined();
});
