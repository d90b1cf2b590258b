import { type QueryClient, QueryObserver } from "@tanstack/react-query";

import { huntKeys } from "@/shared/api/hunts.queries";
import { progressKeys } from "@/shared/api/progress.queries";
import { createQueryClient } from "@/shared/api/query-client";
import { taskKeys } from "@/shared/api/tasks.queries";

import {
  createCompletion,
  createHunt,
  createPage,
  createProgress,
  createTask,
} from "../../../test/fixtures/entities";
import { FakeSocket } from "../../../test/support/fake-socket";

import { registerEventHandlers } from "./event-handlers";
import { RealtimeClient } from "./realtime-client";

const huntId = "hunt-1";
let queryClient: QueryClient;
let socket: FakeSocket;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  socket = new FakeSocket();
  const realtime = new RealtimeClient({
    token: "token-1",
    createSocket: () => socket,
    onInvalidSession: jest.fn(),
    onConnectFailure: jest.fn(),
  });
  registerEventHandlers(realtime, queryClient);
  realtime.start();
});

afterEach(() => jest.useRealTimers());

it("renames a hunt in My Hunts", () => {
  const queryKey = huntKeys.list("playing");
  queryClient.setQueryData(queryKey, { pages: [createPage([createHunt()])], pageParams: [] });
  socket.emitMessage({ type: "hunt", huntId, hunt: createHunt({ title: "Renamed" }) });

  expect(queryClient.getQueryData(queryKey)).toMatchObject({
    pages: [{ items: [{ title: "Renamed" }] }],
  });
});

it("adds, moves and removes tasks", () => {
  const tasks = [createTask({ id: "a", order: 0 }), createTask({ id: "b", order: 1 })];
  queryClient.setQueryData(taskKeys.list(huntId), tasks);
  const items = [createTask({ id: "a", order: 1 }), createTask({ id: "c", order: 0 })];
  socket.emitMessage({ type: "tasks", huntId, items, removedIds: ["b"] });

  expect(queryClient.getQueryData(taskKeys.list(huntId))).toMatchObject([{ id: "c" }, { id: "a" }]);
});

it("replaces a changed completion and the score", () => {
  const queryKey = progressKeys.detail(huntId);
  queryClient.setQueryData(
    queryKey,
    createProgress({ score: 50, completions: [createCompletion()] }),
  );
  const completions = [createCompletion({ pointsAwarded: 20 })];
  socket.emitMessage({ type: "progress", huntId, score: 20, team: null, completions, grants: [] });

  expect(queryClient.getQueryData(queryKey)).toMatchObject({
    score: 20,
    completions: [{ pointsAwarded: 20 }],
  });
});

it("drops the completions of a deleted task", () => {
  const queryKey = progressKeys.detail(huntId);
  queryClient.setQueryData(queryKey, createProgress({ completions: [createCompletion()] }));
  socket.emitMessage({ type: "tasks", huntId, items: [], removedIds: ["task-1"] });

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ completions: [] });
});

it("repeats a request that started before the subscription", async () => {
  const queryKey = taskKeys.list(huntId);
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValueOnce([createTask()]);
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
  socket.emitMessage({ type: "subscribed", huntId });
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(queryKey)).toMatchObject([{ id: "task-1" }]);
});
