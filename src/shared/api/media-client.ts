import { Image, type ImageSource } from "expo-image";

import type { Files } from "@/shared/interfaces/files";
import type { LocalImage } from "@/shared/interfaces/image-processor";

import { NetworkError, parseApiError } from "./api-error";
import { API_BASE_PATH, type ApiClientOptions } from "./client";
import type { Schemas } from "./types";

/** An upload has no total time limit. It fails when it makes no progress for this long. */
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

export type MediaSize = Schemas["MediaSize"];

export interface MediaClient {
  /** Resolves with the media key. Rejects with an `ApiError` or a `NetworkError`. */
  uploadImage: (
    image: Pick<LocalImage, "uri" | "mimeType">,
    onProgress?: (fraction: number) => void,
  ) => Promise<string>;
  getImageUrl: (mediaKey: string, size: MediaSize) => string;
  /** `joinCode` authorizes a hunt's branding for someone who is not yet a member. */
  getImageSource: (mediaKey: string, size: MediaSize, joinCode?: string) => ImageSource;
  /** Resolves with the URI of a full-size copy in the cache directory, for sharing. */
  downloadImage: (mediaKey: string, fileName: string) => Promise<string>;
  /** Downloads images to the disk cache for offline use. Resolves with false if any fails. */
  prefetchImages: (mediaKeys: string[], size: MediaSize) => Promise<boolean>;
}

export function createMediaClient(options: Required<ApiClientOptions>, files: Files): MediaClient {
  const url = `${options.apiUrl}${API_BASE_PATH}/media`;
  const { token } = options;
  const headers = { Authorization: `Bearer ${token}` };

  function getImageUrl(mediaKey: string, size: MediaSize): string {
    return `${url}/${encodeURIComponent(mediaKey)}?size=${size}`;
  }

  return {
    getImageUrl,

    getImageSource(mediaKey, size, joinCode) {
      const joinCodeQuery = joinCode ? `&joinCode=${encodeURIComponent(joinCode)}` : "";
      return { uri: `${getImageUrl(mediaKey, size)}${joinCodeQuery}`, headers };
    },

    async downloadImage(mediaKey, fileName) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
      const { signal } = controller;
      return files
        .downloadFile({ url: getImageUrl(mediaKey, "full"), token, fileName, signal })
        .catch((cause: unknown) => {
          throw new NetworkError(signal.aborted ? "timeout" : "unreachable", cause);
        })
        .finally(() => clearTimeout(timeout));
    },

    async prefetchImages(mediaKeys, size) {
      if (mediaKeys.length === 0) return true;
      const urls = mediaKeys.map((mediaKey) => getImageUrl(mediaKey, size));
      return Image.prefetch(urls, { headers, cachePolicy: "disk" });
    },

    async uploadImage({ uri, mimeType }, onProgress) {
      const controller = new AbortController();
      const { signal } = controller;
      let idleTimeout: ReturnType<typeof setTimeout> | undefined;
      const handleProgress = (fraction: number): void => {
        clearTimeout(idleTimeout);
        idleTimeout = setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
        onProgress?.(fraction);
      };

      handleProgress(0);
      const { status, body } = await files
        .uploadFile({ url, token, uri, mimeType, signal, onProgress: handleProgress })
        .catch((cause: unknown) => {
          options.onNetworkError();
          throw new NetworkError(signal.aborted ? "timeout" : "unreachable", cause);
        })
        .finally(() => clearTimeout(idleTimeout));

      options.onResponse(status, null);
      if (status >= 300) throw parseApiError(status, body);
      return (JSON.parse(body) as Schemas["Media"]).key;
    },
  };
}
