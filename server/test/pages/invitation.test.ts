import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";

import { buildApp } from "../../src/app.js";
import { createLaunchedHunt } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";

const server = await setUpTestServer({ APP_STORE_URL: "https://apps.example/waypost" });

async function readPage(joinCode: string): Promise<string> {
  return (await server.app.inject({ url: `/join/${joinCode}` })).body;
}

test("the page links to the app with the normalized code", async () => {
  expect(await readPage("kom-lqx")).toContain('href="waypost://join/K0M1QX"');
});

test("the page links only to the configured store", async () => {
  const page = await readPage("K7M4QX");
  expect(page).toContain('href="https://apps.example/waypost"');
  expect(page).not.toContain("Google Play");
});

test("the page of a hunt's code differs from that of an unused code only in the code", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const joinCode = String(hunt.joinCode);
  expect((await readPage(joinCode)).replaceAll(joinCode, "K7M4QX")).toBe(await readPage("K7M4QX"));
});

test.each(["K7M", "K7M4QX9", "%3CB%3EXYZ"])("the malformed code %s is not shown", async (code) => {
  const response = await server.app.inject({ url: `/join/${code}` });
  expect(response.statusCode).toBe(404);
  expect(response.body).toContain("This link is incomplete");
  expect(response.body).not.toMatch(/K7M|XYZ/);
});

test("the code is not logged", async () => {
  const lines: string[] = [];
  const logger = pino({}, { write: (line: string) => lines.push(line) });
  const app = await buildApp(server.config, { ...server.context, logger });
  onTestFinished(() => app.close());

  await app.inject({ url: "/join/K7M4QX" });

  expect(lines).toEqual([expect.stringContaining('"route":"/join/:joinCode"')]);
  expect(lines.join()).not.toContain("K7M4QX");
});

test("a store receives no referrer, which would hold the code", async () => {
  const response = await server.app.inject({ url: "/join/K7M4QX" });
  expect(response.headers["referrer-policy"]).toBe("no-referrer");
});
