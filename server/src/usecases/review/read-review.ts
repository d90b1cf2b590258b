import type { ReviewedCompletion, WrongAnswer } from "../../domain/review.js";
import { SequenceKey } from "../../domain/value-schemas.js";
import { listWrongAnswers } from "../../repositories/answer-attempts.js";
import { listReviewedCompletions, type ReviewQuery } from "../../repositories/review.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage, toSinglePage } from "../pagination.js";

const WRONG_ANSWER_COUNT = 10;

export async function listHuntCompletions(
  { database }: Context,
  actor: Actor,
  huntId: string,
  request: PageRequest & ReviewQuery,
): Promise<Page<ReviewedCompletion>> {
  await requireOrganizer(database, actor, huntId);
  return readPage(request, {
    keySchema: SequenceKey,
    listRows: (range) => listReviewedCompletions(database, huntId, { ...request, ...range }),
    getKey: ({ sequenceNumber }) => [sequenceNumber],
  });
}

export async function listFrequentWrongAnswers(
  { database }: Context,
  actor: Actor,
  huntId: string,
  taskId: string | undefined,
): Promise<Page<WrongAnswer>> {
  await requireOrganizer(database, actor, huntId);
  return toSinglePage(
    await listWrongAnswers(database, { huntId, taskId, limit: WRONG_ANSWER_COUNT }),
  );
}
