import { Type } from "typebox";

import { PREVIEW_ACTION_TYPES } from "../../domain/preview.js";
import { Id } from "../../domain/value-schemas.js";
import { createBody, createEnum, ErrorResponse, makeNullable } from "./common.js";
import { CreateCompletionRequest } from "./completions.js";
import { Task } from "./tasks.js";

const MAX_ACTION_COUNT = 2000;

const { answer, qrPayload, qrSecret, lat, lng, accuracyM } = CreateCompletionRequest.properties;

const PreviewAction = createBody("PreviewAction", {
  type: createEnum("PreviewActionType", PREVIEW_ACTION_TYPES),
  taskId: Id,
  evidence: Type.Optional(
    Type.Object(
      { answer, qrPayload, qrSecret, lat, lng, accuracyM },
      { additionalProperties: false, description: "Without it, a completion passes unchecked." },
    ),
  ),
});

export const PreviewPlayRequest = createBody("PreviewPlayRequest", {
  actions: Type.Array(PreviewAction, { maxItems: MAX_ACTION_COUNT }),
});

export const PlayPreview = Type.Object(
  {
    tasks: Type.Array(Task, { description: "As a player sees them after the actions." }),
    completedTaskIds: Type.Array(Id),
    errorCode: makeNullable(ErrorResponse.properties.code),
  },
  { title: "PlayPreview" },
);
