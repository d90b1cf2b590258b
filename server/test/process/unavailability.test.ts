import type { LightMyRequestResponse } from "fastify";
import sql from "sql-template-tag";
import { expect, onTestFinished, test } from "vitest";

import { setUpTestServer, startTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer({ DATABASE_POOL_SIZE: "3" });
const { database } = server.context;

const REFUSAL = { outcome: "503 service_unavailable", retryAfter: "5" };

function describeResponse(response: LightMyRequestResponse): object {
  return { outcome: getOutcome(response), retryAfter: response.headers["retry-after"] };
}

test("a request that loses its database connection is told to retry", async () => {
  const user = await createUser(server);
  const response = await database.runTransaction(async (transaction) => {
    await transaction.execute(sql`LOCK TABLE users`);
    const blockedRequest = user.sendRequest("GET", "/me");
    const terminateBlockedQueries = (): Promise<number> =>
      database.execute(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    await expect.poll(terminateBlockedQueries, { timeout: 30_000 }).toBe(1);
    return blockedRequest;
  });
  expect(describeResponse(response)).toEqual(REFUSAL);
});

test("a request that gets no pool connection in time is told to retry", async () => {
  const user = await createUser(server);
  const clients = await Promise.all([1, 2, 3].map(() => database.pool.connect()));
  const { options } = database.pool;
  const { connectionTimeoutMillis } = options;
  options.connectionTimeoutMillis = 1;
  onTestFinished(() => {
    options.connectionTimeoutMillis = connectionTimeoutMillis;
    for (const client of clients) client.release();
  });
  expect(describeResponse(await user.sendRequest("GET", "/me"))).toEqual(REFUSAL);
});

test("a server whose event loop lags tells requests to retry", async () => {
  const laggingServer = await startTestServer(
    { ...server.config, maxEventLoopDelayMs: 1 },
    server.clock,
  );
  onTestFinished(() => laggingServer.close());
  async function blockLoopAndRequest(): Promise<object> {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 100);
    return describeResponse(await laggingServer.app.inject("/api/v1/health"));
  }
  await expect.poll(blockLoopAndRequest, { timeout: 30_000 }).toEqual(REFUSAL);
});
