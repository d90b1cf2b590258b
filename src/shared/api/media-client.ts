import { Image, type ImageSource } from "expo-image";

import type { LocalImage } from "@/shared/interfaces/image-processor";

import { API_BASE_PATH, type ApiClientOptions } from "./client";
import type { TransferClient } from "./transfer-client";
import type { Schemas } from "./types";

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

function getImagePath(mediaKey: string, size: MediaSize): string {
  return `/media/${encodeURIComponent(mediaKey)}?size=${size}`;
}

export function createMediaClient(
  { apiUrl, token }: Required<ApiClientOptions>,
  transfers: TransferClient,
): MediaClient {
  const headers = { Authorization: `Bearer ${token}` };

  function getImageUrl(mediaKey: string, size: MediaSize): string {
    return apiUrl + API_BASE_PATH + getImagePath(mediaKey, size);
  }

  return {
    getImageUrl,

    getImageSource(mediaKey, size, joinCode) {
      const joinCodeQuery = joinCode ? `&joinCode=${encodeURIComponent(joinCode)}` : "";
      return { uri: `${getImageUrl(mediaKey, size)}${joinCodeQuery}`, headers };
    },

    downloadImage: (mediaKey, fileName) =>
      transfers.downloadFile(getImagePath(mediaKey, "full"), fileName),

    async prefetchImages(mediaKeys, size) {
      if (mediaKeys.length === 0) return true;
      const urls = mediaKeys.map((mediaKey) => getImageUrl(mediaKey, size));
      return Image.prefetch(urls, { headers, cachePolicy: "disk" });
    },

    async uploadImage(image, onProgress) {
      const { key } = await transfers.uploadFile<Schemas["Media"]>("/media", image, onProgress);
      return key;
    },
  };
}
