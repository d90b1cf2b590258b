interface PickedDocument {
  /** A copy in the cache directory. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves with null if the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
}
