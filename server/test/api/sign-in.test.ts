import { randomBytes } from "node:crypto";

import { expect, test } from "vitest";

import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

async function signIn(deviceCredential: string): Promise<string> {
  const payload = { deviceCredential };
  const response = await server.app.inject({ method: "POST", url: "/api/v1/sessions", payload });
  return response.json<{ user: { id: string } }>().user.id;
}

test("a new user gets a generated display name", async () => {
  const user = await createUser(server);
  const { displayName } = await user.fetchJson<{ displayName: string }>("GET", "/me");
  expect(displayName).toMatch(/^\w+ \w+ \d\d$/);
});

test("concurrent first sign-ins with one credential reach one account", async () => {
  const deviceCredential = randomBytes(32).toString("hex");
  const userIds = await Promise.all(Array.from({ length: 5 }, () => signIn(deviceCredential)));
  expect(new Set(userIds).size).toBe(1);
});

test.each([{}, { authorization: "Bearer unknown" }])(
  "the headers %j are unauthenticated",
  async (headers) => {
    expect(getOutcome(await server.app.inject({ url: "/api/v1/me", headers }))).toBe(
      "401 unauthenticated",
    );
  },
);

test("a session expires after 180 days without use", async () => {
  const user = await createUser(server);
  server.clock.setTime("2030-11-29T00:00:00Z");
  expect(getOutcome(await user.sendRequest("GET", "/me"))).toBe("401 unauthenticated");
});

test("using a session extends it", async () => {
  const user = await createUser(server);
  server.clock.setTime("2030-10-01T00:00:00Z");
  await user.fetchJson("GET", "/me");
  server.clock.setTime("2031-02-01T00:00:00Z");
  expect(getOutcome(await user.sendRequest("GET", "/me"))).toBe("200");
});

test("a display name is stored without surrounding whitespace", async () => {
  const user = await createUser(server, "  Ana ");
  expect(await user.fetchJson("GET", "/me")).toMatchObject({ displayName: "Ana" });
});
