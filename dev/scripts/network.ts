import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;

/** Reads a port from the environment variable `variableName`, and throws unless it is free. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535.`);
  }

  const server = createServer().listen(port);
  try {
    await once(server, "listening");
  } catch {
    throw new Error(`Port ${port} is not available. Set ${variableName} to a free port.`);
  }
  await once(server.close(), "close");
  return port;
}

/** Polls `url` until it answers with a 2xx status. Rejects when `signal` aborts. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Returns this computer's IPv4 address on the local network, or the loopback address. */
export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return lanInterface?.address ?? "127.0.0.1";
}
