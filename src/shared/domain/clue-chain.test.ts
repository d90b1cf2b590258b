import { createTask } from "../../../test/fixtures/entities";
import { listPrerequisiteOptions } from "./clue-chain";

const tasks = [
  createTask({ id: "third", prerequisiteTaskId: "second" }),
  createTask({ id: "second", prerequisiteTaskId: "first" }),
  createTask({ id: "first" }),
  createTask({ id: "separate" }),
];

it.each([
  ["first", ["separate"]],
  ["second", ["first", "separate"]],
  [undefined, ["third", "second", "first", "separate"]],
])("offers the task %s no prerequisite that makes a cycle", (taskId, expectedIds) => {
  expect(listPrerequisiteOptions(tasks, taskId).map(({ id }) => id)).toEqual(expectedIds);
});
