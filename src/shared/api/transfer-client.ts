import type { Files } from "@/shared/interfaces/files";

import { NetworkError, parseApiError } from "./api-error";
import { API_BASE_PATH, type ApiClientOptions } from "./client";

/** An upload has no total time limit. It fails when it makes no progress for this long. */
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Moves files between the phone and the API. Each `path` is relative to the API's base path. */
export interface TransferClient {
  /** Resolves with the response's body. Rejects with an `ApiError` or a `NetworkError`. */
  uploadFile: <Body>(
    path: string,
    file: { uri: string; mimeType: string },
    onProgress?: (fraction: number) => void,
  ) => Promise<Body>;
  /** Resolves with the URI of the file in the cache directory. Rejects with a `NetworkError`. */
  downloadFile: (path: string, fileName: string) => Promise<string>;
}

export function createTransferClient(
  options: Required<ApiClientOptions>,
  files: Files,
): TransferClient {
  const baseUrl = options.apiUrl + API_BASE_PATH;
  const { token } = options;

  return {
    async uploadFile<Body>(
      path: string,
      { uri, mimeType }: { uri: string; mimeType: string },
      onProgress?: (fraction: number) => void,
    ) {
      const controller = new AbortController();
      const { signal } = controller;
      let idleTimeout: ReturnType<typeof setTimeout> | undefined;
      const handleProgress = (fraction: number): void => {
        clearTimeout(idleTimeout);
        idleTimeout = setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
        onProgress?.(fraction);
      };

      handleProgress(0);
      const url = baseUrl + path;
      const { status, body } = await files
        .uploadFile({ url, token, uri, mimeType, signal, onProgress: handleProgress })
        .catch((cause: unknown) => {
          options.onNetworkError();
          throw new NetworkError(signal.aborted ? "timeout" : "unreachable", cause);
        })
        .finally(() => clearTimeout(idleTimeout));

      options.onResponse(status, null);
      if (status >= 300) throw parseApiError(status, body);
      return JSON.parse(body) as Body;
    },

    async downloadFile(path, fileName) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
      const { signal } = controller;
      return files
        .downloadFile({ url: baseUrl + path, token, fileName, signal })
        .catch((cause: unknown) => {
          throw new NetworkError(signal.aborted ? "timeout" : "unreachable", cause);
        })
        .finally(() => clearTimeout(timeout));
    },
  };
}
