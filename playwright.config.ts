import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";
import which from "which";

import { loadServerEnvironment } from "./dev/scripts/environment";

/** The headless shell opens no browser window for a context, which makes each test faster. */
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function findChromium(): string {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

loadServerEnvironment();

export default defineConfig({
  globalSetup: "./test/e2e/support/global-setup.ts",
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Europe/Lisbon",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      testMatch: "*.screenshots.ts",
      use: {
        viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
        deviceScaleFactor: 2,
      },
    },
  ],
});
