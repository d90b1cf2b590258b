import { expect, test } from "vitest";

import { parseConfig } from "../../src/config.js";
import { html } from "../../src/gateways/pages/html.js";
import { setUpTestServer } from "../support/test-server.js";

const server = await setUpTestServer();

test("html escapes text and attribute values", () => {
  const { markup } = html`<p title="${`"'`}">${"<b>x</b>&"}</p>`;

  expect(markup).toBe(`<p title="&#34;&#39;">&#60;b&#62;x&#60;/b&#62;&#38;</p>`);
});

test("html keeps nested markup and omits absent values", () => {
  const { markup } = html`<p>${[html`<b>${0}</b>`, null, false, undefined]}</p>`;

  expect(markup).toBe("<p><b>0</b></p>");
});

test.each([
  ["/assets/styles/base.css", 200],
  ["/assets/fonts/onest/index.css", 200],
  ["/assets/fonts/unbounded/files/unbounded-latin-wght-normal.woff2", 200],
  ["/assets/missing.css", 404],
])("GET %s answers %i without a token", async (url, expectedStatus) => {
  expect((await server.app.inject({ url })).statusCode).toBe(expectedStatus);
});

test("PUBLIC_URL is reduced to its origin", () => {
  const variables = { DATABASE_URL: "postgres://", PUBLIC_URL: "https://waypost.example/" };

  expect(parseConfig(variables).publicOrigin).toBe("https://waypost.example");
});

test.each(["waypost.example", "https://waypost.example/path", "https://user@waypost.example"])(
  "PUBLIC_URL %s is refused",
  (url) => {
    expect(() => parseConfig({ DATABASE_URL: "postgres://", PUBLIC_URL: url })).toThrow(
      "PUBLIC_URL",
    );
  },
);
