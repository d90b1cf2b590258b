import { generateCode } from "./codes.js";
import { DomainError, requireField } from "./errors.js";

export const TASK_TYPES = ["photo", "question", "qr", "gps"] as const;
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
}

export interface Task extends TaskContent {
  id: string;
  huntId: string;
  order: number;
}

export type TaskInput = Pick<TaskContent, "type" | "title" | "points"> & Partial<TaskContent>;

const EMPTY_TYPE_FIELDS: TypeFields = {
  question: null,
  answers: null,
  qrSecret: null,
  lat: null,
  lng: null,
  radiusM: null,
};

const FIELD_NAMES_BY_TYPE: Record<TaskType, (keyof TypeFields)[]> = {
  photo: [],
  question: ["question", "answers"],
  qr: ["qrSecret"],
  gps: ["lat", "lng", "radiusM"],
};

/** Fills in defaults, and throws unless `input` has exactly the fields of its type. */
export function buildTaskContent<Input extends TaskInput>(input: Input): Input & TaskContent {
  const content = { instructions: "", ...EMPTY_TYPE_FIELDS, ...input };
  if (content.type === "qr") content.qrSecret ??= generateCode(QR_SECRET_LENGTH);

  const ownFieldNames = FIELD_NAMES_BY_TYPE[content.type];
  for (const fieldName of Object.values(FIELD_NAMES_BY_TYPE).flat()) {
    if (ownFieldNames.includes(fieldName)) {
      requireField(content[fieldName], fieldName);
    } else if (content[fieldName] !== null) {
      throw new DomainError("invalid_request", `A ${content.type} task has no ${fieldName}`);
    }
  }
  return content;
}

export function getQrPayload({ huntId, id, qrSecret }: Task): string | null {
  return qrSecret === null ? null : `hunt:${huntId}:task:${id}:${qrSecret}`;
}

export type TaskView = Omit<Task, "answers" | "qrSecret"> & {
  answers?: string[];
  qrPayload?: string;
};

/** Returns the task as a member sees it. A player's view lists its fields, so it omits new ones. */
export function toTaskView(task: Task, { isOrganizer }: { isOrganizer: boolean }): TaskView {
  const playerView = {
    id: task.id,
    huntId: task.huntId,
    order: task.order,
    type: task.type,
    title: task.title,
    instructions: task.instructions,
    points: task.points,
    question: task.question,
    lat: task.lat,
    lng: task.lng,
    radiusM: task.radiusM,
  };
  if (!isOrganizer) return playerView;
  return {
    ...playerView,
    answers: task.answers ?? undefined,
    qrPayload: getQrPayload(task) ?? undefined,
  };
}
