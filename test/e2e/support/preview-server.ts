import { execFile } from "node:child_process";
import { once } from "node:events";
import { createReadStream, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import {
  DEV_DIRECTORY,
  ROOT_DIRECTORY,
  UNATTENDED_EXPO_VARIABLES,
} from "../../../dev/scripts/environment";
import type { RunningServer } from "../../support/temporary-server";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "build/preview");

/** Chromium detects the types of images and fonts from their content. */
const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css; charset=utf-8",
};

export async function exportPreview(): Promise<void> {
  const expoCli = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli");
  // Nothing else runs during the export, and on two cores Metro would use only one.
  const workerOptions = ["--max-workers", String(availableParallelism())];
  await promisify(execFile)(
    process.execPath,
    [expoCli, "export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY, ...workerOptions],
    { cwd: DEV_DIRECTORY, env: { ...process.env, ...UNATTENDED_EXPO_VARIABLES } },
  );
}

/** Maps a request URL to a file of the export. Any other path is a route of the app. */
function resolveFilePath(requestUrl: string): string {
  const pathname = decodeURIComponent(new URL(requestUrl, "http://localhost").pathname);
  const filePath = path.join(OUTPUT_DIRECTORY, path.posix.normalize(pathname));
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(OUTPUT_DIRECTORY, "index.html");
}

/** Serves the output of `exportPreview` on a free loopback port. */
export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer((request, response) => {
    const filePath = resolveFilePath(request.url ?? "/");
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    createReadStream(filePath).pipe(response.setHeader("Content-Type", contentType));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.closeAllConnections();
      await once(server.close(), "close");
    },
  };
}
