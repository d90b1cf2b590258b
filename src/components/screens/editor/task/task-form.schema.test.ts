import { getTaskValues, taskFormSchema, type TaskFormValues } from "./task-form.schema";

function parseForm(fields: Partial<TaskFormValues>): ReturnType<typeof taskFormSchema.safeParse> {
  return taskFormSchema.safeParse({ ...getTaskValues(), title: "Stop 1", ...fields });
}

it("leaves out what was entered for another type", () => {
  expect(parseForm({ type: "photo", question: "Who?", coordinates: "nowhere" }).data).toEqual({
    type: "photo",
    title: "Stop 1",
    instructions: "",
    points: 100,
  });
});

it("drops blank answers", () => {
  const answers = [{ text: " " }, { text: " Eiffel Tower " }];

  expect(parseForm({ type: "question", question: "Which?", answers }).data?.answers).toEqual([
    "Eiffel Tower",
  ]);
});

it("requires one answer", () => {
  expect(parseForm({ type: "question", question: "Which?" }).error?.issues).toMatchObject([
    { path: ["answers", 0, "text"], message: "Enter an answer" },
  ]);
});

it("reports coordinates that it cannot parse", () => {
  expect(parseForm({ type: "gps", coordinates: "38.7" }).error?.issues).toMatchObject([
    { path: ["coordinates"], message: "Enter a latitude and a longitude, like 38.7075, -9.1364" },
  ]);
});
