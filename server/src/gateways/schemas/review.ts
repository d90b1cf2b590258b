import { Type } from "typebox";

import { AUDIT_ACTIONS } from "../../domain/audit.js";
import { COMPLETION_FLAGS, COMPLETION_SOURCES } from "../../domain/completions.js";
import { REVIEW_FILTERS } from "../../domain/review.js";
import { createOptionalText, Id } from "../../domain/value-schemas.js";
import { createBody, createEnum, makeNullable, PAGE_PARAMETERS, Time } from "./common.js";
import { ProgressCompletion } from "./completions.js";
import { TaskType } from "./tasks.js";

export const Reason = createOptionalText(200);

export const CompletionParams = Type.Object({ completionId: Id });

export const ReviewedCompletion = Type.Object(
  {
    ...ProgressCompletion.properties,
    competitorId: Id,
    avatarKey: makeNullable(Id),
    teamName: makeNullable(Type.String()),
    taskTitle: Type.String(),
    taskType: TaskType,
    source: createEnum("CompletionSource", COMPLETION_SOURCES),
    flags: Type.Array(createEnum("CompletionFlag", COMPLETION_FLAGS)),
    adjustment: Type.Integer(),
    answer: makeNullable(Type.String()),
    lat: makeNullable(Type.Number()),
    lng: makeNullable(Type.Number()),
    accuracyM: makeNullable(Type.Number()),
    photo: makeNullable(
      Type.Object({
        storageKey: Id,
        thumbhash: Type.String(),
        caption: makeNullable(Type.String()),
        hidden: Type.Boolean(),
      }),
    ),
    receivedAt: Time,
    reviewedAt: makeNullable(Time),
  },
  { title: "ReviewedCompletion" },
);

export const ReviewQuery = Type.Object({
  taskId: Type.Optional(Id),
  competitorId: Type.Optional(Id),
  filter: Type.Optional(createEnum("ReviewFilter", REVIEW_FILTERS)),
  ...PAGE_PARAMETERS,
});

export const DecideCompletionRequest = createBody("DecideCompletionRequest", {
  status: Type.Optional(createEnum("DecisionStatus", ["accepted", "rejected"])),
  adjustment: Type.Optional(Type.Integer({ minimum: -1000, maximum: 1000 })),
  reason: Type.Optional(Reason),
});

export const CreditTaskRequest = createBody("CreditTaskRequest", {
  participantId: Id,
  reason: Type.Optional(Reason),
});

export const WrongAnswerQuery = Type.Object({ taskId: Type.Optional(Id) });

export const WrongAnswer = Type.Object(
  {
    taskId: Id,
    answer: Type.String(),
    competitorCount: Type.Integer(),
    uncreditedCount: Type.Integer({
      description: "Those who lack the task, and whom accepting the answer would credit.",
    }),
  },
  { title: "WrongAnswer" },
);

export const AuditEntry = Type.Object(
  {
    id: Id,
    action: createEnum("AuditAction", AUDIT_ACTIONS),
    actorName: makeNullable(Type.String()),
    playerName: makeNullable(Type.String()),
    subject: makeNullable(Type.String()),
    detail: makeNullable(Type.String()),
    reason: makeNullable(Type.String()),
    createdAt: Time,
  },
  { title: "AuditEntry" },
);
