import { Type } from "typebox";

import { MAX_TASK_TITLE_LENGTH } from "../../domain/drafts.js";
import { LIMITS } from "../../domain/limits.js";
import { TASK_TYPES } from "../../domain/tasks.js";
import { createOptionalText, createRequiredText, Id } from "../../domain/value-schemas.js";
import { createBody, createEnum, makeNullable, REPEATABLE_FIELDS } from "./common.js";

export const TaskType = createEnum("TaskType", TASK_TYPES);
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const Answer = createRequiredText(200);

export const TaskParams = Type.Object({ taskId: Id });

export const Task = Type.Object(
  {
    id: Id,
    huntId: Id,
    order: Type.Integer({ description: "The index in the hunt, from 0." }),
    type: TaskType,
    title: Type.String(),
    instructions: Type.String(),
    points: Type.Integer(),
    availablePoints: Type.Integer({ description: "The points less the caller's deductions." }),
    imageKey: makeNullable(Id),
    prerequisiteTaskId: makeNullable(Id),
    isLocked: Type.Boolean({ description: "While true, a player receives none of the content." }),
    hasHint: Type.Boolean(),
    hint: makeNullable(Type.String({ description: "In a hunt, null for a player until opened." })),
    hintCost: Type.Integer(),
    isHintOpened: Type.Boolean(),
    revealText: makeNullable(
      Type.String({ description: "In a hunt, null for a player until completed." }),
    ),
    question: makeNullable(Type.String()),
    choices: makeNullable(Type.Array(Type.String())),
    wrongChoices: Type.Array(Type.String(), {
      description: "The choices that the caller has tried.",
    }),
    wrongChoiceCost: Type.Integer(),
    lat: makeNullable(Latitude),
    lng: makeNullable(Longitude),
    radiusM: makeNullable(Type.Integer()),
    answers: Type.Optional(Type.Array(Type.String(), { description: "For organizers only." })),
    qrPayload: Type.Optional(Type.String({ description: "For organizers only." })),
  },
  { title: "Task" },
);

const EditableFields = Type.Object({
  title: createRequiredText(MAX_TASK_TITLE_LENGTH),
  instructions: Type.Optional(createOptionalText(4000)),
  points: Type.Integer({ minimum: 1, maximum: 1000 }),
  imageKey: Type.Optional(makeNullable(Id)),
  revealText: Type.Optional(makeNullable(createRequiredText(4000))),
  hint: Type.Optional(makeNullable(createRequiredText(500))),
  hintCost: Type.Optional(Type.Integer({ minimum: 0, maximum: 1000 })),
  prerequisiteTaskId: Type.Optional(makeNullable(Id)),
  choices: Type.Optional(makeNullable(Type.Array(Answer, { minItems: 2, maxItems: 6 }))),
  question: Type.Optional(createRequiredText(500)),
  answers: Type.Optional(Type.Array(Answer, { minItems: 1, maxItems: 10 })),
  lat: Type.Optional(Latitude),
  lng: Type.Optional(Longitude),
  radiusM: Type.Optional(Type.Integer({ minimum: 20, maximum: 500 })),
});

/** A new task that refers to no other row, as in a template or an imported file. */
export const PortableTask = createBody("PortableTask", {
  type: TaskType,
  ...Type.Omit(EditableFields, ["imageKey", "prerequisiteTaskId"]).properties,
});

export const CreateTaskRequest = createBody("CreateTaskRequest", {
  ...REPEATABLE_FIELDS,
  type: TaskType,
  ...EditableFields.properties,
  qrSecret: Type.Optional(
    Type.String({ pattern: "^[0-9A-Za-z]{8}$", description: "Generated if it is left out." }),
  ),
});

export const UpdateTaskRequest = createBody(
  "UpdateTaskRequest",
  Type.Partial(EditableFields).properties,
);

export const MoveTaskRequest = createBody("MoveTaskRequest", {
  order: Type.Integer({ minimum: 0, maximum: LIMITS.tasksPerHunt - 1 }),
});

export const TaskImpact = Type.Object({ playerCount: Type.Integer() }, { title: "TaskImpact" });
