import type { QueryClient } from "@tanstack/react-query";

import { createApiClient } from "@/shared/api/client";
import { progressKeys } from "@/shared/api/progress.queries";
import { createQueryClient } from "@/shared/api/query-client";
import { rewardKeys } from "@/shared/api/rewards.queries";
import type { CompletionResult } from "@/shared/api/types";

import {
  createCompletionResult,
  createProgress,
  createSession,
} from "../../../test/fixtures/entities";
import { FAKE_API_URL, FakeServer } from "../../../test/support/fake-server";

import { createCompletionSender } from "./completion.sender";

/** Resolves with the cache after the server has answered a completion with `result`. */
async function sendCompletion(result: CompletionResult): Promise<QueryClient> {
  new FakeServer().on("POST /tasks/task-1/completions", () => result);
  const api = createApiClient({
    apiUrl: FAKE_API_URL,
    onResponse: jest.fn(),
    onNetworkError: jest.fn(),
  });
  const queryClient = createQueryClient();
  queryClient.setQueryData(progressKeys.detail("hunt-1"), createProgress());
  queryClient.setQueryData(rewardKeys.list("hunt-1"), []);

  await createCompletionSender({ api, queryClient, user: createSession().user }).send({
    clientId: "client-1",
    kind: "completion",
    huntId: "hunt-1",
    subjectId: "task-1",
    payload: { answer: "Eiffel Tower" },
    photo: null,
    createdAt: "2027-01-01T09:00:00.000Z",
    status: "pending",
    attempts: 1,
    lastError: null,
  });
  return queryClient;
}

it("does not score a retried completion that an organizer has rejected meanwhile", async () => {
  const result = createCompletionResult();
  const completion = { ...result.completion, status: "rejected" as const, pointsAwarded: 0 };

  const queryClient = await sendCompletion({ ...result, completion });

  expect(queryClient.getQueryData(progressKeys.detail("hunt-1"))).toMatchObject({
    completions: [{ status: "rejected", isScoring: false }],
  });
});

it("invalidates the rewards when a completion earns one", async () => {
  const result = { ...createCompletionResult(), earnedRewardIds: ["reward-1"] };

  const queryClient = await sendCompletion(result);

  expect(queryClient.getQueryState(rewardKeys.list("hunt-1"))?.isInvalidated).toBe(true);
});
