import {
  LOGO_MAX_EDGE_PX,
  limitImageSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
} from "@/shared/domain/image-size";
import type {
  ImageMimeType,
  ImageProcessor,
  LocalImage,
} from "@/shared/interfaces/image-processor";

import { createCanvasContext, encodeCanvas, loadImage } from "./blobs";

async function encodeImage(
  uri: string,
  maxEdgePx: number,
  mimeType: ImageMimeType,
): Promise<LocalImage> {
  const image = await loadImage(uri);
  const { width, height } = limitImageSize(image, maxEdgePx);
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0, width, height);
  const blob = await encodeCanvas(context.canvas, mimeType, PHOTO_JPEG_QUALITY);
  return { uri: URL.createObjectURL(blob), width, height, mimeType, sizeBytes: blob.size };
}

export const fakeImageProcessor: ImageProcessor = {
  preparePhoto: (uri) => encodeImage(uri, PHOTO_MAX_EDGE_PX, "image/jpeg"),
  prepareLogo: (uri) => encodeImage(uri, LOGO_MAX_EDGE_PX, "image/png"),
};
