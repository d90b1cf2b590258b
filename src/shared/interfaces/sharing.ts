import type { ImageMimeType } from "./image-processor";

interface SharedFile {
  /** A local file. */
  uri: string;
  mimeType: string;
  /** The title of Android's chooser. */
  title: string;
}

interface SharedImage {
  /** A local file. */
  uri: string;
  mimeType: ImageMimeType;
  caption: string;
}

/** The system share sheet. Each method also resolves if the user dismisses the sheet. */
export interface Sharing {
  /** False on Android, where `shareImage` drops the caption: draw it on the image beforehand. */
  canShareImageCaption: boolean;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareImage: (image: SharedImage) => Promise<void>;
}
