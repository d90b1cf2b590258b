import { execSync } from "node:child_process";

import { SERVER_DIRECTORY } from "../../../dev/scripts/environment";
import { type RunningServer, startTemporaryServer } from "../../support/temporary-server";
import { exportPreview, startPreviewServer } from "./preview-server";

/**
 * Starts the API server and, unless `PREVIEW_URL` names a running Metro, a static preview. Workers
 * inherit both origins through the environment. Playwright calls the result as the teardown.
 */
export default async function startServers(): Promise<() => Promise<void>> {
  const servers: RunningServer[] = [];
  const stopServers = async (): Promise<void> => {
    await Promise.all(servers.map((server) => server.stop()));
  };

  try {
    execSync("npm run build:pages", { cwd: SERVER_DIRECTORY });
    const apiServer = await startTemporaryServer();
    servers.push(apiServer);
    process.env.TEST_API_URL = apiServer.origin;

    if (!process.env.PREVIEW_URL) {
      await exportPreview();
      const previewServer = await startPreviewServer();
      servers.push(previewServer);
      process.env.PREVIEW_URL = previewServer.origin;
    }
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
