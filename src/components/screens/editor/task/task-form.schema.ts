import type { Control } from "react-hook-form";
import { z } from "zod";

import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Schemas, Task, TaskType } from "@/shared/api/types";
import { formatCoordinates, parseCoordinates } from "@/shared/domain/coordinate-text";

export const TASK_LIMITS = REQUEST_LIMITS.createTask;

const DEFAULT_POINTS = 100;
const DEFAULT_RADIUS_M = 50;
const DEFAULT_CHOICES = [
  { text: "", isCorrect: false },
  { text: "", isCorrect: false },
];

/** Holds the fields of every type, so that switching the type loses nothing. */
export interface TaskFormValues {
  type: TaskType;
  title: string;
  instructions: string;
  points: string;
  question: string;
  isMultipleChoice: boolean;
  answers: { text: string }[];
  choices: { text: string; isCorrect: boolean }[];
  coordinates: string;
  radiusM: number;
  imageKey: string | null;
  revealText: string;
  hint: string;
  hintCost: string;
  prerequisiteTaskId: string | null;
}

export type TaskRequest = Schemas["CreateTaskRequest"];
export type TaskFormControl = Control<TaskFormValues, unknown, TaskRequest>;

function createNullableTextSchema(limits: { maxLength: number }): z.ZodType<string | null, string> {
  return createOptionalTextSchema(limits).transform((text) => text || null);
}

const commonSchema = z.object({
  title: createRequiredTextSchema(TASK_LIMITS.title, "Enter a title"),
  instructions: createOptionalTextSchema(TASK_LIMITS.instructions),
  points: createIntegerSchema(TASK_LIMITS.points),
  imageKey: z.string().nullable(),
  revealText: createNullableTextSchema(TASK_LIMITS.revealText),
  hint: createNullableTextSchema(TASK_LIMITS.hint),
  hintCost: createIntegerSchema(TASK_LIMITS.hintCost),
  prerequisiteTaskId: z.string().nullable(),
});

const answersSchema = z
  .array(z.object({ text: createOptionalTextSchema(TASK_LIMITS.answers.items) }))
  .transform((answers) => answers.map(({ text }) => text).filter(Boolean))
  .refine((answers) => answers.length > 0, { path: [0, "text"], message: "Enter an answer" });

const choicesSchema = z
  .array(
    z.object({
      text: createRequiredTextSchema(TASK_LIMITS.answers.items, "Enter a choice"),
      isCorrect: z.boolean(),
    }),
  )
  .refine((choices) => choices.some(({ isCorrect }) => isCorrect), "Tick the correct choice")
  .refine((choices) => choices.some(({ isCorrect }) => !isCorrect), "Leave one choice unticked")
  .superRefine((choices, context) => {
    const texts = choices.map(({ text }) => text.toLowerCase());
    const index = texts.findIndex((text, textIndex) => text && texts.indexOf(text) < textIndex);
    if (index === -1) return;
    context.addIssue({ code: "custom", path: [index, "text"], message: "This choice is repeated" });
  });

const questionSchema = commonSchema.extend({
  type: z.literal("question"),
  question: createRequiredTextSchema(TASK_LIMITS.question, "Enter a question"),
});

const coordinatesSchema = z
  .string()
  .trim()
  .min(1, "Choose where to check in")
  .transform(parseCoordinates)
  .pipe(
    z.object(
      { lat: z.number(), lng: z.number() },
      "Enter a latitude and a longitude, like 38.7075, -9.1364",
    ),
  );

/** Validates only the fields of the selected type, and outputs the request body. */
export const taskFormSchema: z.ZodType<TaskRequest, TaskFormValues> = z.preprocess(
  // The cost field is hidden while there is no hint, so its text must not be validated.
  (values: TaskFormValues) => (values.hint.trim() ? values : { ...values, hintCost: "0" }),
  z
    .discriminatedUnion("type", [
      commonSchema.extend({ type: z.literal(["photo", "qr"]) }),
      commonSchema.extend({
        type: z.literal("info"),
        instructions: createRequiredTextSchema(TASK_LIMITS.instructions, "Enter the text to read"),
      }),
      z.discriminatedUnion("isMultipleChoice", [
        questionSchema
          .extend({ isMultipleChoice: z.literal(false), answers: answersSchema })
          .transform(({ isMultipleChoice: _, ...fields }) => ({ ...fields, choices: null })),
        questionSchema
          .extend({ isMultipleChoice: z.literal(true), choices: choicesSchema })
          .transform(({ isMultipleChoice: _, choices, ...fields }) => ({
            ...fields,
            choices: choices.map(({ text }) => text),
            answers: choices.filter(({ isCorrect }) => isCorrect).map(({ text }) => text),
          })),
      ]),
      commonSchema
        .extend({ type: z.literal("gps"), coordinates: coordinatesSchema, radiusM: z.number() })
        .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates })),
    ])
    .refine(({ hintCost, points }) => !(hintCost > points), {
      path: ["hintCost"],
      message: "A hint can’t cost more than the task’s points",
    }),
);

function getChoiceValues({ choices, answers = [] }: Partial<Task>): TaskFormValues["choices"] {
  const correctTexts = answers.map((answer) => answer.toLowerCase());
  return (
    choices?.map((text) => ({ text, isCorrect: correctTexts.includes(text.toLowerCase()) })) ??
    DEFAULT_CHOICES
  );
}

export function getTaskValues(task?: Task): TaskFormValues {
  const { lat = null, lng = null } = task ?? {};
  return {
    type: task?.type ?? "photo",
    title: task?.title ?? "",
    instructions: task?.instructions ?? "",
    points: String(task?.points ?? DEFAULT_POINTS),
    question: task?.question ?? "",
    isMultipleChoice: Boolean(task?.choices),
    answers: (task?.answers ?? [""]).map((text) => ({ text })),
    choices: getChoiceValues(task ?? {}),
    coordinates: lat === null || lng === null ? "" : formatCoordinates({ lat, lng }),
    radiusM: task?.radiusM ?? DEFAULT_RADIUS_M,
    imageKey: task?.imageKey ?? null,
    revealText: task?.revealText ?? "",
    hint: task?.hint ?? "",
    hintCost: String(task?.hintCost ?? 0),
    prerequisiteTaskId: task?.prerequisiteTaskId ?? null,
  };
}
