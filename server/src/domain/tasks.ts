import { generateCode } from "./codes.js";
import { DomainError } from "./errors.js";
import type { HuntFormat } from "./hunts.js";
import { listTaskViolations } from "./task-rules.js";

export const TASK_TYPES = ["photo", "question", "qr", "gps", "info"] as const;
export type TaskType = (typeof TASK_TYPES)[number];

const QR_SECRET_LENGTH = 8;

/** The fields that belong to one task type, and are null for the others. */
export interface TypeFields {
  question: string | null;
  answers: string[] | null;
  qrSecret: string | null;
  lat: number | null;
  lng: number | null;
  radiusM: number | null;
}

export interface TaskContent extends TypeFields {
  type: TaskType;
  title: string;
  instructions: string;
  points: number;
  imageKey: string | null;
  /** Shown once the task is completed. */
  revealText: string | null;
  hint: string | null;
  hintCost: number;
  /** Makes a question multiple-choice. `answers` then holds the correct choices. */
  choices: string[] | null;
  prerequisiteTaskId: string | null;
}

export interface Task extends TaskContent {
  id: string;
  huntId: string;
  order: number;
}

export type TaskInput = Pick<TaskContent, "type" | "title" | "points"> & Partial<TaskContent>;

const DEFAULT_CONTENT: Omit<TaskContent, "type" | "title" | "points"> = {
  instructions: "",
  imageKey: null,
  revealText: null,
  hint: null,
  hintCost: 0,
  choices: null,
  prerequisiteTaskId: null,
  question: null,
  answers: null,
  qrSecret: null,
  lat: null,
  lng: null,
  radiusM: null,
};

export function applyTaskDefaults<Input extends TaskInput>(input: Input): Input & TaskContent {
  const content = { ...DEFAULT_CONTENT, ...input };
  if (content.type === "qr") content.qrSecret ??= generateCode(QR_SECRET_LENGTH);
  return content;
}

/** Fills in defaults, and throws if the task violates a rule. */
export function buildTaskContent<Input extends TaskInput>(
  input: Input,
  format: HuntFormat,
): Input & TaskContent {
  const content = applyTaskDefaults(input);
  const [violation] = listTaskViolations(content, format);
  if (violation) throw new DomainError("invalid_request", violation.message);
  return content;
}

export function getQrPayload({ huntId, id, qrSecret }: Task): string | null {
  return qrSecret === null ? null : `hunt:${huntId}:task:${id}:${qrSecret}`;
}
