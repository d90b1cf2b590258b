import type { Context } from "../../../usecases/context.js";
import { creditTask } from "../../../usecases/review/credit-tasks.js";
import { decideCompletion } from "../../../usecases/review/decide-completion.js";
import {
  listFrequentWrongAnswers,
  listHuntCompletions,
} from "../../../usecases/review/read-review.js";
import { createPage, HuntParams } from "../../schemas/common.js";
import {
  CompletionParams,
  CreditTaskRequest,
  DecideCompletionRequest,
  ReviewedCompletion,
  ReviewQuery,
  WrongAnswer,
  WrongAnswerQuery,
} from "../../schemas/review.js";
import { TaskParams } from "../../schemas/tasks.js";
import type { Api } from "../api.js";

export function addReviewRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/completions",
    {
      schema: {
        operationId: "listCompletions",
        params: HuntParams,
        querystring: ReviewQuery,
        response: { 200: createPage(ReviewedCompletion) },
      },
    },
    ({ actor, params, query }) => listHuntCompletions(context, actor, params.huntId, query),
  );

  api.patch(
    "/completions/:completionId",
    {
      schema: {
        operationId: "decideCompletion",
        params: CompletionParams,
        body: DecideCompletionRequest,
        response: { 200: ReviewedCompletion },
      },
    },
    ({ actor, params, body }) => decideCompletion(context, actor, params.completionId, body),
  );

  api.post(
    "/tasks/:taskId/credits",
    {
      schema: {
        operationId: "creditTask",
        params: TaskParams,
        body: CreditTaskRequest,
        response: { 201: ReviewedCompletion },
      },
    },
    ({ actor, params, body }) => creditTask(context, actor, params.taskId, body),
  );

  api.get(
    "/hunts/:huntId/wrong-answers",
    {
      schema: {
        operationId: "listWrongAnswers",
        params: HuntParams,
        querystring: WrongAnswerQuery,
        response: { 200: createPage(WrongAnswer) },
      },
    },
    ({ actor, params, query }) =>
      listFrequentWrongAnswers(context, actor, params.huntId, query.taskId),
  );
}
