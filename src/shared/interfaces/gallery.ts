/** The system photo picker. It needs no permission. Pass its result through `ImageProcessor`. */
export interface Gallery {
  /** Resolves with the image's URI, or with null if the user cancels. */
  pickImage: () => Promise<string | null>;
  /** Returns, once, the URI of an image that was picked while Android had destroyed the app. */
  takePendingImage: () => Promise<string | null>;
}
