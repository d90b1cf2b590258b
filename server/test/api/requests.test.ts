import { pino } from "pino";
import { describe, expect, onTestFinished, test } from "vitest";

import { buildApp } from "../../src/app.js";
import { buildHuntBody } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

describe("bad input", () => {
  test.each([
    ["a blank title", { title: " \u200b " }],
    ["a title of 81 characters", { title: "a".repeat(81) }],
    ["a NUL character", { title: "a\u0000b" }],
    ["a lone surrogate", { description: "\ud83e" }],
    ["a number as the title", { title: 5 }],
    ["null as the team mode", { teamMode: null }],
    ["a time without a zone", { startsAt: "2030-06-01T09:00:00" }],
    ["a leap second", { startsAt: "2030-06-30T23:59:60Z" }],
    ["30 February", { startsAt: "2030-02-30T09:00:00Z" }],
    ["an unknown field", { status: "launched" }],
  ])("%s is an invalid request", async (_name, fields) => {
    const user = await createUser(server);
    const response = await user.sendRequest("POST", "/hunts", { ...buildHuntBody(), ...fields });
    expect(getOutcome(response)).toBe("400 invalid_request");
  });

  test("the message names the field", async () => {
    const user = await createUser(server);
    const response = await user.sendRequest(
      "POST",
      "/hunts",
      buildHuntBody({ title: "a".repeat(81) }),
    );
    expect(response.json()).toEqual({
      code: "invalid_request",
      message: "body/title must not have more than 80 characters",
    });
  });

  test("an emoji counts as one character", async () => {
    const user = await createUser(server);
    const response = await user.sendRequest(
      "POST",
      "/hunts",
      buildHuntBody({ title: "🦆".repeat(80) }),
    );
    expect(getOutcome(response)).toBe("201");
  });

  test.each([
    ["/hunts/123", "400 invalid_request"],
    ["/hunts/%E0%A4%A", "400 invalid_request"],
    ["/hunts?role=playing&cursor=abc", "400 invalid_request"],
    ["/hunts?role=playing&limit=101", "400 invalid_request"],
    ["/unknown", "404 not_found"],
  ])("GET %s gives %s", async (path, expectedOutcome) => {
    const user = await createUser(server);
    expect(getOutcome(await user.sendRequest("GET", path))).toBe(expectedOutcome);
  });

  test.each([
    ["malformed JSON", "{", "400 invalid_request"],
    ["an oversized body", JSON.stringify("a".repeat(100_000)), "413 request_too_large"],
  ])("%s is refused", async (_name, payload, expectedOutcome) => {
    const headers = { "content-type": "application/json" };
    const response = await server.app.inject({
      method: "POST",
      url: "/api/v1/sessions",
      headers,
      payload,
    });
    expect(getOutcome(response)).toBe(expectedOutcome);
  });
});

test("a refusal carries the server's time", async () => {
  const response = await server.app.inject("/api/v1/me");
  expect(response.headers["x-server-time"]).toBe(String(Date.parse("2030-06-01T09:30:00Z")));
});

test("the request log names the route and holds neither the token nor the join code", async () => {
  const lines: string[] = [];
  const logger = pino({}, { write: (line: string) => lines.push(line) });
  const app = await buildApp(server.config, { ...server.context, logger });
  onTestFinished(() => app.close());
  const { token } = await createUser(server);

  await app.inject({
    url: "/api/v1/join-codes/K7M4QX",
    headers: { authorization: `Bearer ${token}` },
  });

  expect(lines).toEqual([expect.stringContaining('"route":"/api/v1/join-codes/:joinCode"')]);
  expect(lines.join()).not.toMatch(new RegExp(`${token}|K7M4QX`));
});
