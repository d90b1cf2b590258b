import type { Files } from "@/shared/interfaces/files";

import { API_BASE_PATH, type ApiClientOptions } from "./client";
import type { Schemas } from "./types";

/** An export has no total time limit. It fails when nothing arrives for this long. */
const IDLE_TIMEOUT_MS = 60_000;

export type ExportKind = keyof Schemas["ExportSizes"];

interface ExportDownload {
  huntId: string;
  kind: ExportKind;
  fileName: string;
  signal: AbortSignal;
  onBytesReceived: (byteCount: number) => void;
}

export interface ExportClient {
  /** Resolves with the URI of the file in the cache directory. Rejects on any failure or abort. */
  downloadExport: (download: ExportDownload) => Promise<string>;
}

export function createExportClient(
  { apiUrl, token }: Required<ApiClientOptions>,
  files: Files,
): ExportClient {
  return {
    async downloadExport({ huntId, kind, fileName, signal, onBytesReceived }) {
      const controller = new AbortController();
      const abortDownload = (): void => controller.abort();
      let idleTimeout = setTimeout(abortDownload, IDLE_TIMEOUT_MS);
      signal.addEventListener("abort", abortDownload);
      try {
        return await files.downloadFile({
          url: `${apiUrl}${API_BASE_PATH}/hunts/${huntId}/exports/${kind}`,
          token,
          fileName,
          signal: controller.signal,
          onBytesReceived(byteCount) {
            clearTimeout(idleTimeout);
            idleTimeout = setTimeout(abortDownload, IDLE_TIMEOUT_MS);
            onBytesReceived(byteCount);
          },
        });
      } finally {
        clearTimeout(idleTimeout);
        signal.removeEventListener("abort", abortDownload);
      }
    },
  };
}
