import { expect, onTestFinished, test } from "vitest";

import { startWorkers } from "../../src/gateways/jobs/start-workers.js";
import { createLaunchedHunt, type HuntJson } from "../support/fixtures.js";
import { setUpTestServer, startTestServer } from "../support/test-server.js";

const server = await setUpTestServer();

test("a process that starts after a hunt's end runs the job that another one enqueued", async () => {
  // The job queue compares start times with the database's clock, so the hunt lies in the past.
  server.clock.setTime("2020-01-01T09:30:00Z");
  const { hunt, organizer } = await createLaunchedHunt(server, {
    hunt: { startsAt: "2020-01-01T09:00:00Z", endsAt: "2020-01-01T11:00:00Z" },
  });
  server.clock.setTime("2020-01-01T11:05:00Z");

  const restartedServer = await startTestServer(server.config, server.clock);
  onTestFinished(() => restartedServer.close());
  await startWorkers(restartedServer.context);

  await expect
    .poll(() => organizer.fetchJson<HuntJson>("GET", `/hunts/${hunt.id}`), { timeout: 30_000 })
    .toMatchObject({ winnersStatus: "provisional" });
});
