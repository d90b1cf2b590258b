import { API_LIMITS } from "@/shared/api/limits.generated";
import type { ImageSize } from "@/shared/interfaces/image-processor";

export const PHOTO_MAX_EDGE_PX = API_LIMITS.imageEdgePixels;
export const PHOTO_JPEG_QUALITY = 0.8;
export const LOGO_MAX_EDGE_PX = 512;

/** Scales `size` down until its longest edge is `maxEdgePx`. A smaller size is unchanged. */
export function limitImageSize({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
