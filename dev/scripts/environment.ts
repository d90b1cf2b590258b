import { existsSync } from "node:fs";
import path from "node:path";

import { config as loadDotenv } from "dotenv";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

/** Lets Expo run without internet access, a terminal or a desktop. */
export const UNATTENDED_EXPO_VARIABLES = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

/** Loads `.env` into `process.env`, and throws if a prerequisite of the server is missing. */
export function loadServerEnvironment(): void {
  loadDotenv({ path: path.join(ROOT_DIRECTORY, ".env"), quiet: true });

  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  if (!process.env.DATABASE_URL) {
    throw new Error(
      "DATABASE_URL is not set. Copy .env.example to .env and enter your PostgreSQL address.",
    );
  }
}
