import { expect, test } from "vitest";

import { parseConfig } from "../../src/config.js";

const DATABASE_URL = "postgres://database.invalid/waypost";

test("the defaults listen on loopback and allow no browser origin", () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    corsOrigins: [],
  });
});

test("a list is split at commas", () => {
  const { corsOrigins } = parseConfig({
    DATABASE_URL,
    CORS_ORIGINS: "https://a.test, https://b.test",
  });
  expect(corsOrigins).toEqual(["https://a.test", "https://b.test"]);
});

test.each([
  [{}, /^DATABASE_URL is not set/],
  [{ DATABASE_URL: "mysql://database.invalid" }, /^DATABASE_URL /],
  [{ DATABASE_URL, PORT: "eighty" }, /^PORT /],
  [{ DATABASE_URL, LOG_LEVEL: "loud" }, /^LOG_LEVEL /],
])("%j is refused with the variable's name", (variables, expectedMessage) => {
  expect(() => parseConfig(variables)).toThrow(expectedMessage);
});
