import sql from "sql-template-tag";
import { expect, onTestFinished, test } from "vitest";

import { setUpTestServer, startTestServer } from "../support/test-server.js";
import { connectUser } from "../support/test-socket.js";
import { createUser, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

async function revokeSessions(user: TestUser): Promise<void> {
  await server.context.database.execute(sql`DELETE FROM devices WHERE user_id = ${user.id}`);
  server.context.signals.publish({ topic: "sessions", userId: user.id });
}

test("a connection closes with 4401 when its session is revoked", async () => {
  const ana = await createUser(server);
  const socket = await connectUser(ana);
  await revokeSessions(ana);
  expect(await socket.closeCode).toBe(4401);
});

test("a revocation closes a connection to another process", async () => {
  const otherServer = await startTestServer(server.config, server.clock);
  onTestFinished(() => otherServer.close());
  const ana = await createUser(server);
  const socket = await connectUser(ana, otherServer);
  await revokeSessions(ana);
  expect(await socket.closeCode).toBe(4401);
});
