import type { Context } from "../../../usecases/context.js";
import { duplicateTask } from "../../../usecases/tasks/duplicate-task.js";
import { createTask, editTask, moveTask } from "../../../usecases/tasks/edit-tasks.js";
import { openHint } from "../../../usecases/tasks/open-hint.js";
import { previewPlay } from "../../../usecases/tasks/preview-play.js";
import { getTaskImpact, listHuntTasks } from "../../../usecases/tasks/read-tasks.js";
import { removeTask } from "../../../usecases/tasks/remove-task.js";
import { CopyRequest, createPage, HuntParams, NoContent } from "../../schemas/common.js";
import { PlayPreview, PreviewPlayRequest } from "../../schemas/preview.js";
import {
  CreateTaskRequest,
  MoveTaskRequest,
  Task,
  TaskImpact,
  TaskParams,
  UpdateTaskRequest,
} from "../../schemas/tasks.js";
import type { Api } from "../api.js";

export function addTaskRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/tasks",
    {
      schema: { operationId: "listTasks", params: HuntParams, response: { 200: createPage(Task) } },
    },
    ({ actor, params }) => listHuntTasks(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/tasks",
    {
      schema: {
        operationId: "createTask",
        params: HuntParams,
        body: CreateTaskRequest,
        response: { 201: Task },
      },
    },
    ({ actor, params, body }) => createTask(context, actor, params.huntId, body),
  );

  api.patch(
    "/tasks/:taskId",
    {
      schema: {
        operationId: "updateTask",
        params: TaskParams,
        body: UpdateTaskRequest,
        response: { 200: Task },
      },
    },
    ({ actor, params, body }) => editTask(context, actor, params.taskId, body),
  );

  api.delete(
    "/tasks/:taskId",
    { schema: { operationId: "deleteTask", params: TaskParams, response: { 204: NoContent } } },
    ({ actor, params }) => removeTask(context, actor, params.taskId),
  );

  api.put(
    "/tasks/:taskId/order",
    {
      schema: {
        operationId: "moveTask",
        params: TaskParams,
        body: MoveTaskRequest,
        response: { 200: createPage(Task) },
      },
    },
    ({ actor, params, body }) => moveTask(context, actor, params.taskId, body.order),
  );

  api.post(
    "/tasks/:taskId/open-hint",
    { schema: { operationId: "openHint", params: TaskParams, response: { 200: Task } } },
    ({ actor, params }) => openHint(context, actor, params.taskId),
  );

  api.post(
    "/hunts/:huntId/preview",
    {
      schema: {
        operationId: "previewPlay",
        params: HuntParams,
        body: PreviewPlayRequest,
        response: { 200: PlayPreview },
      },
    },
    ({ actor, params, body }) => previewPlay(context, actor, params.huntId, body.actions),
  );

  api.get(
    "/tasks/:taskId/impact",
    { schema: { operationId: "getTaskImpact", params: TaskParams, response: { 200: TaskImpact } } },
    ({ actor, params }) => getTaskImpact(context, actor, params.taskId),
  );

  api.post(
    "/tasks/:taskId/duplicate",
    {
      schema: {
        operationId: "duplicateTask",
        params: TaskParams,
        body: CopyRequest,
        response: { 201: Task },
      },
    },
    ({ actor, params, body }) => duplicateTask(context, actor, params.taskId, body),
  );
}
