import { expect, test } from "vitest";

import { parseConfig } from "../../src/config.js";
import { setUpTestServer } from "../support/test-server.js";

const server = await setUpTestServer({
  TERMS_URL: "https://waypost.example/terms",
  CONTACT_URL: "mailto:help@waypost.example",
});

test("the configured links are public, and the others are null", async () => {
  const response = await server.app.inject({ url: "/api/v1/operator-links" });
  expect(response.json()).toEqual({
    termsUrl: "https://waypost.example/terms",
    privacyUrl: null,
    contactUrl: "mailto:help@waypost.example",
  });
});

test("a link that is not an HTTPS address is refused at start-up", () => {
  const variables = { DATABASE_URL: server.config.databaseUrl, PRIVACY_URL: "waypost.example" };
  expect(() => parseConfig(variables)).toThrow(/^PRIVACY_URL must/);
});
