import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect, inject, onTestFinished, test } from "vitest";

import { createTemporaryDatabase } from "../../scripts/databases.js";
import { parseConfig } from "../../src/config.js";
import { startServer } from "../../src/server.js";

async function createDatabaseUrl({ isMigrated }: { isMigrated: boolean }): Promise<string> {
  const database = await createTemporaryDatabase(inject("templateDatabaseUrl"), {
    isCopy: isMigrated,
  });
  onTestFinished(() => database.drop());
  return database.url;
}

function startWithDatabase(databaseUrl: string): ReturnType<typeof startServer> {
  return startServer(parseConfig({ DATABASE_URL: databaseUrl, PORT: "0", LOG_LEVEL: "silent" }));
}

test("an unreachable database gives one line without the password", async () => {
  const refusingServer = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onTestFinished(() => void refusingServer.close());
  await once(refusingServer, "listening");
  const { port } = refusingServer.address() as AddressInfo;

  await expect(
    startWithDatabase(`postgres://user:secret@127.0.0.1:${port}/waypost`),
  ).rejects.toThrow(
    /^Cannot use PostgreSQL at 127\.0\.0\.1:\d+ \((?!.*secret).+\)\. Check that it is running and that DATABASE_URL is right\.$/,
  );
});

test("a database without the migrations says how to apply them", async () => {
  const databaseUrl = await createDatabaseUrl({ isMigrated: false });
  await expect(startWithDatabase(databaseUrl)).rejects.toThrow(/Run: npm run migrate$/);
});

test("a started server answers its health check", async () => {
  const server = await startWithDatabase(await createDatabaseUrl({ isMigrated: true }));
  const response = await fetch(`${server.origin}/api/v1/health`);
  const body: unknown = await response.json();
  await server.close();
  expect(body).toEqual({ status: "ok" });
});
