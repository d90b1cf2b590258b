import type { Files } from "@/shared/interfaces/files";

import { NetworkError, parseApiError } from "./api-error";
import { API_BASE_PATH, type ApiClientOptions } from "./client";

const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

export interface DownloadControls {
  signal?: AbortSignal;
  onBytesReceived?: (byteCount: number) => void;
}

/** Moves files between the phone and the API. Each `path` is relative to the API's base path. */
export interface TransferClient {
  /** Resolves with the response's body. Rejects with an `ApiError` or a `NetworkError`. */
  uploadFile: <Body>(
    path: string,
    file: { uri: string; mimeType: string },
    onProgress?: (fraction: number) => void,
  ) => Promise<Body>;
  /** Resolves with the URI of the file in the cache directory. Rejects with a `NetworkError`. */
  downloadFile: (path: string, fileName: string, controls?: DownloadControls) => Promise<string>;
}

/**
 * A transfer has no total time limit. It is aborted when `callerSignal` is, or when
 * `idleTimeoutMs` pass without a call of `resetTimeout`. Any failure becomes a `NetworkError`.
 */
async function runTransfer<Result>(
  idleTimeoutMs: number,
  startTransfer: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let idleTimeout = setTimeout(abortTransfer, idleTimeoutMs);

  function resetTimeout(): void {
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(abortTransfer, idleTimeoutMs);
  }

  callerSignal?.addEventListener("abort", abortTransfer);
  try {
    return await startTransfer(controller.signal, resetTimeout);
  } catch (cause) {
    throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable", cause);
  } finally {
    clearTimeout(idleTimeout);
    callerSignal?.removeEventListener("abort", abortTransfer);
  }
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
      onProgress?.(0);
      const { status, body } = await runTransfer(UPLOAD_IDLE_TIMEOUT_MS, (signal, resetTimeout) =>
        files.uploadFile({
          url: baseUrl + path,
          token,
          uri,
          mimeType,
          signal,
          onProgress(fraction) {
            resetTimeout();
            onProgress?.(fraction);
          },
        }),
      ).catch((error: unknown) => {
        options.onNetworkError();
        throw error;
      });

      options.onResponse(status, null);
      if (status >= 300) throw parseApiError(status, body);
      return JSON.parse(body) as Body;
    },

    downloadFile: (path, fileName, controls) =>
      runTransfer(
        DOWNLOAD_IDLE_TIMEOUT_MS,
        (signal, resetTimeout) =>
          files.downloadFile({
            url: baseUrl + path,
            token,
            fileName,
            signal,
            onBytesReceived(byteCount) {
              resetTimeout();
              controls?.onBytesReceived?.(byteCount);
            },
          }),
        controls?.signal,
      ),
  };
}
