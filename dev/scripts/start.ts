/** `npm run dev`: prepares the database, starts the server and Metro, and adds the demo data. */
import { spawnSync } from "node:child_process";

import { concurrently } from "concurrently";

import { seedDemoData } from "../demo/seed";
import { formatBanner } from "./banner";
import {
  DEV_DIRECTORY,
  loadServerEnvironment,
  SERVER_DIRECTORY,
  UNATTENDED_EXPO_VARIABLES,
} from "./environment";
import { readFreePort, waitForUrl } from "./network";

function prepareDatabase(): void {
  const { status } = spawnSync("npm run --silent prepare:database", {
    cwd: SERVER_DIRECTORY,
    shell: true,
    stdio: "inherit",
  });
  // The script has already printed the reason.
  if (status !== 0) process.exit(1);
}

/** Resolves when both processes have exited. When one exits, the other is stopped. */
async function runProcesses(apiPort: number, metroPort: number): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: "server",
        command: "npm run --silent dev",
        cwd: SERVER_DIRECTORY,
        // A phone reaches the server over the local network, and the preview has another origin.
        env: {
          HOST: process.env.HOST ?? "0.0.0.0",
          PORT: apiPort,
          CORS_ORIGINS: process.env.CORS_ORIGINS ?? "*",
          LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
        },
      },
      {
        name: "app",
        command: `expo start --go --port ${metroPort}`,
        cwd: DEV_DIRECTORY,
        env: { ...UNATTENDED_EXPO_VARIABLES, EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    { killOthersOn: ["failure", "success"], prefixColors: "auto" },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

async function finishStartup(
  apiPort: number,
  metroPort: number,
  signal: AbortSignal,
): Promise<void> {
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  await waitForUrl(`${apiUrl}/api/v1/health`, signal);
  await seedDemoData(apiUrl).catch((error: unknown) => {
    console.error("Seeding the demo data failed:", error);
  });
  await waitForUrl(`http://localhost:${metroPort}/status`, signal);
  console.log(await formatBanner(apiPort, metroPort));
}

async function startDevelopment(): Promise<void> {
  loadServerEnvironment();
  const apiPort = await readFreePort("PORT", 3000);
  const metroPort = await readFreePort("METRO_PORT", 8081);
  prepareDatabase();

  const startup = new AbortController();
  const exit = runProcesses(apiPort, metroPort).finally(() => startup.abort());
  await Promise.race([exit, finishStartup(apiPort, metroPort, startup.signal)]);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
