import { StartupError } from "./config.js";

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Runs `connect`, and turns its failure into one line that holds no password. */
export async function explainDatabaseFailure<Result>(
  databaseUrl: string,
  connect: () => Promise<Result>,
): Promise<Result> {
  try {
    return await connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const host = URL.canParse(databaseUrl) ? new URL(databaseUrl).host : "an invalid address";
    throw new StartupError(
      `Cannot use PostgreSQL at ${host} (${message || String(code)}). Check that it is running and that DATABASE_URL is right.`,
    );
  }
}

/** Runs an entry point. A `StartupError` ends the process with its message alone. */
export async function runEntryPoint(entryPoint: () => Promise<void>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves on SIGINT or SIGTERM. The process ends if its shutdown then exceeds the timeout. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
