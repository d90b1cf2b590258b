import type { Context } from "../../../usecases/context.js";
import { createHuntFromTemplate, listTemplates } from "../../../usecases/templates/templates.js";
import { CopyRequest, createPage } from "../../schemas/common.js";
import { Hunt } from "../../schemas/hunts.js";
import { Template, TemplateParams } from "../../schemas/templates.js";
import type { Api } from "../api.js";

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
}
