import type { RefObject } from "react";
import type { View } from "react-native";

import type { ImageMimeType } from "./image-processor";

export interface ViewCapture {
  /**
   * Draws a mounted view to a temporary image and resolves with its URI. The view needs an opaque
   * background and `collapsable={false}`, and its images must have loaded.
   */
  captureView: (viewRef: RefObject<View | null>, mimeType: ImageMimeType) => Promise<string>;
}
