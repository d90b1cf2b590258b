import { expect, test } from "vitest";

import { setUpTestServer } from "../support/test-server.js";
import { ALLOWED_ROLES, CALLER_SCOPED_OPERATION_IDS, JOIN_OPERATION_IDS } from "./access-table.js";
import { OPERATIONS } from "./operations.js";
import { buildValidRequest, createWorld, type Role, ROLES, sendOperation } from "./world.js";

const server = await setUpTestServer();
const readOnlyWorld = await createWorld(server);

/** A refusal by a rule of the game, such as 409, shows that the caller has passed the access check. */
function describeAccess(status: number): string {
  if (status === 401) return "unauthenticated";
  if (status === 403) return "forbidden";
  if (status === 404) return "not found";
  return status < 500 ? "allowed" : `failed with ${status}`;
}

/** A caller outside the hunt must not learn that its resources exist. */
function getExpectedAccess(operationId: string, role: Role): string {
  if (ALLOWED_ROLES.get(operationId)?.includes(role)) return "allowed";
  if (role === "anonymous") return "unauthenticated";
  if (role !== "nonMember" && role !== "removed") {
    return CALLER_SCOPED_OPERATION_IDS.includes(operationId) ? "not found" : "forbidden";
  }
  return JOIN_OPERATION_IDS.includes(operationId) ? "forbidden" : "not found";
}

test("the access table lists exactly the operations of the OpenAPI file", () => {
  expect([...ALLOWED_ROLES.keys()].sort()).toEqual(OPERATIONS.map(({ id }) => id).sort());
});

test.for(OPERATIONS)("$id admits only its roles", async (operation) => {
  const allowedRoles = ALLOWED_ROLES.get(operation.id) ?? [];
  const world = operation.method === "GET" ? readOnlyWorld : await createWorld(server);
  const request = buildValidRequest(world, operation);
  const deniedRoles = ROLES.filter((role) => !allowedRoles.includes(role));
  // A write can remove what the next caller needs, so only the least privileged allowed role tries.
  const triedRoles = [
    ...deniedRoles,
    ...(operation.method === "GET" ? allowedRoles : allowedRoles.slice(0, 1)),
  ];

  const results = [];
  for (const role of triedRoles) {
    const { statusCode } = await sendOperation(world.users[role], operation, request);
    results.push([role, describeAccess(statusCode)]);
  }
  expect(results).toEqual(triedRoles.map((role) => [role, getExpectedAccess(operation.id, role)]));
});
