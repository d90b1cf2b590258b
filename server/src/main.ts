import { loadConfig } from "./config.js";
import { startServer } from "./server.js";
import { runEntryPoint, waitForShutdownSignal } from "./startup.js";

await runEntryPoint(async () => {
  const server = await startServer(loadConfig());
  await waitForShutdownSignal();
  await server.close();
});
