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

/** Holds the fields of every type, so that switching the type loses nothing. */
export interface TaskFormValues {
  type: TaskType;
  title: string;
  instructions: string;
  points: string;
  question: string;
  answers: { text: string }[];
  coordinates: string;
  radiusM: number;
}

export type TaskRequest = Schemas["CreateTaskRequest"];
export type TaskFormControl = Control<TaskFormValues, unknown, TaskRequest>;

const commonSchema = z.object({
  title: createRequiredTextSchema(TASK_LIMITS.title, "Enter a title"),
  instructions: createOptionalTextSchema(TASK_LIMITS.instructions),
  points: createIntegerSchema(TASK_LIMITS.points),
});

const answersSchema = z
  .array(z.object({ text: createOptionalTextSchema(TASK_LIMITS.answers.items) }))
  .transform((answers) => answers.map(({ text }) => text).filter(Boolean))
  .refine((answers) => answers.length > 0, { path: [0, "text"], message: "Enter an answer" });

const coordinatesSchema = z
  .string()
  .trim()
  .min(1, "Choose where players check in")
  .transform(parseCoordinates)
  .pipe(
    z.object(
      { lat: z.number(), lng: z.number() },
      "Enter a latitude and a longitude, like 38.7075, -9.1364",
    ),
  );

/** Validates only the fields of the selected type, and outputs the request body. */
export const taskFormSchema: z.ZodType<TaskRequest, TaskFormValues> = z.preprocess(
  // The identity function declares the input type: the union alone lacks the other types' fields.
  (values: TaskFormValues) => values,
  z.discriminatedUnion("type", [
    commonSchema.extend({ type: z.literal(["photo", "qr"]) }),
    commonSchema.extend({
      type: z.literal("question"),
      question: createRequiredTextSchema(TASK_LIMITS.question, "Enter a question"),
      answers: answersSchema,
    }),
    commonSchema
      .extend({ type: z.literal("gps"), coordinates: coordinatesSchema, radiusM: z.number() })
      .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates })),
  ]),
);

export function getTaskValues(task?: Task): TaskFormValues {
  const { lat = null, lng = null } = task ?? {};
  return {
    type: task?.type ?? "photo",
    title: task?.title ?? "",
    instructions: task?.instructions ?? "",
    points: String(task?.points ?? DEFAULT_POINTS),
    question: task?.question ?? "",
    answers: (task?.answers ?? [""]).map((text) => ({ text })),
    coordinates: lat === null || lng === null ? "" : formatCoordinates({ lat, lng }),
    radiusM: task?.radiusM ?? DEFAULT_RADIUS_M,
  };
}
