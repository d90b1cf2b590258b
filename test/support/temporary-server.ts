import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { loadServerEnvironment, SERVER_DIRECTORY } from "../../dev/scripts/environment";

export interface RunningServer {
  origin: string;
  stop: () => Promise<void>;
}

/** Starts the real API server on a free port, with a database and media directory of its own. */
export async function startTemporaryServer(): Promise<RunningServer> {
  loadServerEnvironment();
  const serverProcess = spawn(process.execPath, ["--import", "tsx", "scripts/serve-temporary.ts"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", CORS_ORIGINS: "*", LOG_LEVEL: "error" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(serverProcess, "exit");

  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on("line", (line) => {
      const announcedOrigin = /^listening on (\S+)/.exec(line)?.[1];
      if (announcedOrigin) resolve(announcedOrigin);
      else process.stderr.write(`${line}\n`);
    });
    exit.then(([exitCode]) => {
      reject(new Error(`The server exited with code ${String(exitCode)} before listening.`));
    }, reject);
  });

  return {
    origin,
    stop: async () => {
      serverProcess.kill("SIGTERM");
      await exit;
    },
  };
}
