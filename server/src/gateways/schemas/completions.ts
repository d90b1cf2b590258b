import { Type } from "typebox";

import { COMPLETION_STATUSES } from "../../domain/completions.js";
import {
  createOptionalText,
  createRequiredText,
  Id,
  TimeText,
} from "../../domain/value-schemas.js";
import { ClientId, createBody, createEnum, makeNullable, Time } from "./common.js";
import { Team, TypedCode } from "./participants.js";
import { Answer, Latitude, Longitude } from "./tasks.js";

export const CreateCompletionRequest = createBody("CreateCompletionRequest", {
  clientId: ClientId,
  completedAt: TimeText,
  answer: Type.Optional(Answer),
  qrPayload: Type.Optional(createRequiredText(500)),
  qrSecret: Type.Optional(TypedCode),
  lat: Type.Optional(Latitude),
  lng: Type.Optional(Longitude),
  accuracyM: Type.Optional(makeNullable(Type.Number({ minimum: 0 }))),
  isLocationMocked: Type.Optional(Type.Boolean()),
  mediaKey: Type.Optional(Id),
  caption: Type.Optional(createOptionalText(500)),
});

export const Completion = Type.Object(
  {
    id: Id,
    taskId: Id,
    participantId: Id,
    clientId: ClientId,
    status: createEnum("CompletionStatus", COMPLETION_STATUSES),
    rejectionReason: makeNullable(Type.String()),
    pointsAwarded: Type.Integer(),
    photoId: makeNullable(Id),
    completedAt: Time,
  },
  { title: "Completion" },
);

export const CompletionResult = Type.Object(
  {
    completion: Completion,
    score: Type.Integer(),
    earnedRewardIds: Type.Array(Id),
    revealText: makeNullable(Type.String()),
  },
  { title: "CompletionResult" },
);

export const ProgressCompletion = Type.Object(
  {
    ...Completion.properties,
    displayName: Type.String(),
    isScoring: Type.Boolean({ description: "False if it is rejected or repeats a teammate's." }),
  },
  { title: "ProgressCompletion" },
);

export const Progress = Type.Object(
  {
    participantId: Id,
    competitorId: Id,
    score: Type.Integer(),
    isDisqualified: Type.Boolean(),
    team: makeNullable(Team),
    completions: Type.Array(ProgressCompletion),
  },
  { title: "Progress" },
);
