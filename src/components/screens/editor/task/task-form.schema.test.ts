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
    imageKey: null,
    revealText: null,
    hint: null,
    hintCost: 0,
    prerequisiteTaskId: null,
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

function parseChoices(correct: string[], incorrect: string[]): ReturnType<typeof parseForm> {
  const choices = [...correct, ...incorrect].map((text) => ({
    text,
    isCorrect: correct.includes(text),
  }));
  return parseForm({ type: "question", question: "Which?", isMultipleChoice: true, choices });
}

it("sends the ticked choices as the answers", () => {
  expect(parseChoices(["Red"], ["Blue"]).data).toMatchObject({
    choices: ["Red", "Blue"],
    answers: ["Red"],
  });
});

it.each([
  [[], ["Red", "Blue"], "Tick the correct choice"],
  [["Red", "Blue"], [], "Leave one choice unticked"],
  [["Red"], ["red"], "This choice is repeated"],
])(
  "refuses the correct choices %j with the incorrect choices %j",
  (correct, incorrect, message) => {
    expect(parseChoices(correct, incorrect).error?.issues).toMatchObject([{ message }]);
  },
);

it("refuses a hint that costs more than the points", () => {
  expect(parseForm({ hint: "Look up", hintCost: "101" }).error?.issues).toMatchObject([
    { path: ["hintCost"] },
  ]);
});

it("drops the cost of a removed hint", () => {
  expect(parseForm({ hint: " ", hintCost: "20" }).data).toMatchObject({ hint: null, hintCost: 0 });
});
