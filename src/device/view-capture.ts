import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/shared/interfaces/view-capture";

const JPEG_QUALITY = 0.9;

export const viewCapture: ViewCapture = {
  async captureView(viewRef, mimeType) {
    const format = mimeType === "image/png" ? "png" : "jpg";
    const path = await captureRef(viewRef, { format, quality: JPEG_QUALITY, result: "tmpfile" });
    // iOS returns a bare path, and Android a file URI.
    return path.startsWith("file://") ? path : `file://${path}`;
  },
};
