import { submitCompletion } from "../../../usecases/completions/submit-completion.js";
import type { Context } from "../../../usecases/context.js";
import { CompletionResult, CreateCompletionRequest } from "../../schemas/completions.js";
import { TaskParams } from "../../schemas/tasks.js";
import type { Api } from "../api.js";

export function addCompletionRoutes(api: Api, context: Context): void {
  api.post(
    "/tasks/:taskId/completions",
    {
      schema: {
        operationId: "createCompletion",
        params: TaskParams,
        body: CreateCompletionRequest,
        response: { 200: CompletionResult },
      },
    },
    ({ actor, params, body }) =>
      submitCompletion(context, actor, params.taskId, {
        ...body,
        completedAt: new Date(body.completedAt),
      }),
  );
}
