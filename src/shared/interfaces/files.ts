interface TransferOptions {
  url: string;
  /** Sent as a bearer token. */
  token: string;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  uri: string;
  mimeType: string;
  /** Receives a fraction from 0 to 1. Not called while the total size is unknown. */
  onProgress?: (fraction: number) => void;
}

interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadOptions extends TransferOptions {
  /** The name in the cache directory, which the share sheet shows. An existing file is replaced. */
  fileName: string;
  /** Receives the running total, also while the total size is unknown. */
  onBytesReceived?: (byteCount: number) => void;
}

export interface Files {
  /** Copies `sourceUri` to permanent storage. Store `fileName`: URIs change when the app updates. */
  persistFile: (sourceUri: string, fileName: string) => Promise<void>;
  getPersistedFileUri: (fileName: string) => string;
  /** Does nothing if the file is missing. */
  deletePersistedFile: (fileName: string) => Promise<void>;
  listPersistedFileNames: () => Promise<string[]>;
  getFreeByteCount: () => number;
  readBase64: (uri: string) => Promise<string>;
  /**
   * POSTs the file as the multipart part `file`. Resolves for every HTTP status, and rejects on a
   * network failure or an abort.
   */
  uploadFile: (options: UploadOptions) => Promise<UploadResponse>;
  /** Resolves with the file's URI. Rejects on a network failure, an abort or a non-2xx status. */
  downloadFile: (options: DownloadOptions) => Promise<string>;
}
