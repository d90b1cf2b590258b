import type { Context } from "../../../usecases/context.js";
import { duplicateHunt } from "../../../usecases/hunts/create-hunt.js";
import { duplicateTask } from "../../../usecases/tasks/duplicate-task.js";
import { createHuntFromTemplate, listTemplates } from "../../../usecases/templates/templates.js";
import { CopyRequest, createPage, HuntParams } from "../../schemas/common.js";
import { Hunt } from "../../schemas/hunts.js";
import { Task, TaskParams } from "../../schemas/tasks.js";
import { Template, TemplateParams } from "../../schemas/templates.js";
import type { Api } from "../api.js";

/** Adds the routes that copy a template, a hunt or a task. */
export function addTemplateRoutes(api: Api, context: Context): void {
  api.get(
    "/templates",
    { schema: { operationId: "listTemplates", response: { 200: createPage(Template) } } },
    () => listTemplates(),
  );

  api.post(
    "/templates/:templateId/hunts",
    {
      schema: {
        operationId: "createHuntFromTemplate",
        params: TemplateParams,
        body: CopyRequest,
        response: { 201: Hunt },
      },
    },
    ({ actor, params, body }) => createHuntFromTemplate(context, actor, params.templateId, body),
  );

  api.post(
    "/hunts/:huntId/duplicate",
    {
      schema: {
        operationId: "duplicateHunt",
        params: HuntParams,
        body: CopyRequest,
        response: { 201: Hunt },
      },
    },
    ({ actor, params, body }) => duplicateHunt(context, actor, params.huntId, body),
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
