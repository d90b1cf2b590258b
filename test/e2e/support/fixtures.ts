import {
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import type {} from "../../../dev/controls";
import { type ApiUser, createUser } from "../../../dev/api/users";
import { SECURE_STORE_PREFIX } from "../../../dev/fakes/browser/secure-store";

export { expect };

export interface PhoneOptions extends BrowserContextOptions {
  /** The user to sign in. Without one, the app opens on Sign-in. */
  user?: ApiUser;
  /** A deep link to open after signing in, such as `/join/ABC123`. */
  path?: string;
}

interface Fixtures {
  apiUrl: string;
  /** Creates an account on the test server. */
  createUser: (displayName?: string) => Promise<ApiUser>;
  /**
   * Opens the app in a browser context of its own. Drive its fake device with
   * `page.evaluate(() => window.waypostDev.setOffline(true))`.
   */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

const FAILING_LOG_TYPES = ["error", "warning"];

function readOrigin(variableName: "TEST_API_URL" | "PREVIEW_URL"): string {
  const origin = process.env[variableName] as string | undefined;
  if (!origin) throw new Error(`${variableName} was not set by global-setup.ts.`);
  return origin;
}

/** Chromium logs every refused or failed API request, and the app is expected to handle those. */
function isApiFailureLog(message: ConsoleMessage, apiUrl: string): boolean {
  // The app calls the API on the preview's host name, which may be localhost or 127.0.0.1.
  const apiPortSuffix = `:${new URL(apiUrl).port}/`;
  const text = message.text();
  if (text.startsWith("WebSocket connection to")) return text.includes(apiPortSuffix);
  return (
    text.startsWith("Failed to load resource") &&
    message.location().url.includes(apiPortSuffix) &&
    !text.includes("status of 500")
  );
}

function recordErrors(context: BrowserContext, apiUrl: string, errors: string[]): void {
  context.on("weberror", (webError) => errors.push(webError.error().stack ?? "Page error"));
  context.on("console", (message) => {
    if (FAILING_LOG_TYPES.includes(message.type()) && !isApiFailureLog(message, apiUrl)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

/** Returns the storage of a phone on which `user` has signed in, which saves one page load. */
function createSignedInState({
  deviceCredential,
  session,
}: ApiUser): BrowserContextOptions["storageState"] {
  const localStorage = [
    { name: `${SECURE_STORE_PREFIX}deviceCredential`, value: deviceCredential },
    { name: `${SECURE_STORE_PREFIX}session`, value: JSON.stringify(session) },
  ];
  return { cookies: [], origins: [{ origin: readOrigin("PREVIEW_URL"), localStorage }] };
}

async function loadApp(page: Page, path: string, apiUrl: string): Promise<void> {
  const url = new URL(path, readOrigin("PREVIEW_URL"));
  url.searchParams.set("apiPort", new URL(apiUrl).port);
  url.searchParams.set("panel", "0");
  await page.goto(url.href);
  await page.waitForFunction(() => "waypostDev" in window, undefined, { timeout: 0 });
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: async ({}, provide) => provide(readOrigin("TEST_API_URL")),

  createUser: async ({ apiUrl }, provide) =>
    provide((displayName) => createUser(apiUrl, { displayName })),

  openPhone: async ({ browser, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async ({ user, path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext({
        ...contextOptions,
        storageState: user && createSignedInState(user),
      });
      contexts.push(context);
      recordErrors(context, apiUrl, errors);

      const page = await context.newPage();
      await loadApp(page, path, apiUrl);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, "console errors, console warnings and page errors").toEqual([]);
  },
});
