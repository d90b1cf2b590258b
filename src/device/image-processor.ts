import { File } from "expo-file-system";
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from "expo-image-manipulator";

import {
  LOGO_MAX_EDGE_PX,
  limitImageSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
} from "@/shared/domain/image-size";
import type { ImageProcessor, LocalImage } from "@/shared/interfaces/image-processor";

async function encodeImage(
  sourceUri: string,
  maxEdgePx: number,
  saveOptions: SaveOptions,
): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker can report a size of 0, so the size is read from the decoded image.
    original = await context.renderAsync();
    const size = limitImageSize(original, maxEdgePx);
    if (size.width < original.width || size.height < original.height) {
      const longestEdge =
        original.width >= original.height ? { width: size.width } : { height: size.height };
      resized = await context.resize(longestEdge).renderAsync();
    }
    const { uri, width, height } = await (resized ?? original).saveAsync(saveOptions);
    const mimeType = saveOptions.format === SaveFormat.PNG ? "image/png" : "image/jpeg";
    return { uri, width, height, mimeType, sizeBytes: new File(uri).size };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const imageProcessor: ImageProcessor = {
  preparePhoto: (uri) =>
    encodeImage(uri, PHOTO_MAX_EDGE_PX, { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
  prepareLogo: (uri) => encodeImage(uri, LOGO_MAX_EDGE_PX, { format: SaveFormat.PNG }),
};
