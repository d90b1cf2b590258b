import { afterAll, expect, inject, test } from "vitest";

import { createTemporaryDatabase } from "../../scripts/databases.js";
import { parseConfig } from "../../src/config.js";
import { startServer } from "../../src/server.js";

const database = await createTemporaryDatabase(inject("templateDatabaseUrl"), { isCopy: true });
const server = await startServer(
  parseConfig({
    DATABASE_URL: database.url,
    PORT: "0",
    METRICS_PORT: "0",
    MAX_EVENT_LOOP_DELAY_MS: "0",
    LOG_LEVEL: "silent",
  }),
);
afterAll(async () => {
  await server.close();
  await database.drop();
});

test("a request is counted under its route, which holds no join code", async () => {
  await fetch(`${server.origin}/api/v1/join-codes/ABC123`);
  const response = await fetch(`${String(server.metricsOrigin)}/metrics`);
  expect(await response.text()).toContain(
    'waypost_http_request_duration_seconds_count{method="GET",route="/api/v1/join-codes/:joinCode",status="401"} 1',
  );
});

test("the public port serves no metrics", async () => {
  expect((await fetch(`${server.origin}/metrics`)).status).toBe(404);
});
