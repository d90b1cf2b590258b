import fc from "fast-check";
import type { LightMyRequestResponse } from "fastify";
import { Errors } from "typebox/value";
import { expect, test } from "vitest";

import { setUpTestServer } from "../support/test-server.js";
import { connectUser } from "../support/test-socket.js";
import { createUser } from "../support/test-user.js";
import { ALLOWED_ROLES } from "./access-table.js";
import { createRequestArbitrary } from "./generated-input.js";
import { type Operation, OPERATIONS } from "./operations.js";
import { createWorld, sendOperation } from "./world.js";

const SEED = 8;

const server = await setUpTestServer();
const readOnlyWorld = await createWorld(server);

function assertMatchesSchema({ responses }: Operation, response: LightMyRequestResponse): void {
  expect(response.statusCode, response.body).toBeLessThan(500);
  const declared = responses[response.statusCode < 400 ? response.statusCode : "default"];
  expect(declared, `Status ${response.statusCode} is not declared`).toBeDefined();
  const schema = declared?.content?.["application/json"]?.schema;
  if (schema) expect(Errors(schema, response.json())).toEqual([]);
}

test.for(OPERATIONS)("$id answers generated input within its schema", async (operation) => {
  const world = operation.method === "GET" ? readOnlyWorld : await createWorld(server);
  const user = world.users[ALLOWED_ROLES.get(operation.id)?.at(-1) ?? "owner"];
  const fieldCount = [operation.pathSchema, operation.querySchema, operation.bodySchema].flatMap(
    (schema) => Object.keys(schema?.properties ?? {}),
  ).length;
  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(world, operation), async (request) => {
      assertMatchesSchema(operation, await sendOperation(user, operation, request));
    }),
    { seed: SEED, numRuns: 5 + 10 * fieldCount, endOnFailure: true },
  );
});

test("a socket answers a ping after any generated message, or closes as a protocol violation", async () => {
  const user = await createUser(server);
  const messageArbitrary = fc.oneof(
    fc.json(),
    fc.string({ unit: "binary", maxLength: 2000, size: "max" }),
    fc.record(
      {
        type: fc.constantFrom(
          "authenticate",
          "subscribe",
          "unsubscribe",
          "watchPhotos",
          "watchLeaderboard",
        ),
        huntId: fc.oneof(fc.uuid(), fc.jsonValue()),
        photoId: fc.oneof(fc.uuid(), fc.jsonValue()),
        isOpen: fc.jsonValue(),
        isStreamOpen: fc.boolean(),
        token: fc.string({ unit: "binary" }),
      },
      { requiredKeys: ["type"] },
    ),
  );
  await fc.assert(
    fc.asyncProperty(messageArbitrary, async (message) => {
      const socket = await connectUser(user);
      socket.send(message);
      socket.send({ type: "ping" });
      const outcome = await Promise.race([
        socket.closeCode,
        socket.waitForMessage("pong").then(({ type }) => type),
      ]);
      expect(["pong", 1008, 1009]).toContain(outcome);
    }),
    { seed: SEED, numRuns: 100 },
  );
});
