export type ImageMimeType = "image/jpeg" | "image/png";

export interface ImageSize {
  width: number;
  height: number;
}

/** An image in the cache directory, which the system may evict. `Files.persistFile` keeps it. */
export interface LocalImage extends ImageSize {
  uri: string;
  mimeType: ImageMimeType;
  sizeBytes: number;
}

/** Re-encodes images without their EXIF data and never upscales. Rejects if `uri` is no image. */
export interface ImageProcessor {
  /** Longest edge at most 2,048 px, JPEG at 80% quality. */
  preparePhoto: (uri: string) => Promise<LocalImage>;
  /** Longest edge at most 512 px, PNG with its transparency. */
  prepareLogo: (uri: string) => Promise<LocalImage>;
}
