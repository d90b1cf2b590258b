import { isPayloadOfTask } from "./qr-payload";

const task = { id: "task-1", huntId: "hunt-1" };

it("accepts a payload with the task's ids", () => {
  expect(isPayloadOfTask("hunt:hunt-1:task:task-1:K7M4QX2B", task)).toBe(true);
});

it.each([
  "hunt:hunt-1:task:task-2:K7M4QX2B",
  "hunt:hunt-2:task:task-1:K7M4QX2B",
  "hunt:hunt-1:task:task-1:K7M4",
  "Lunch menu",
])("rejects %s", (payload) => {
  expect(isPayloadOfTask(payload, task)).toBe(false);
});
