import type { Files } from "@/shared/interfaces/files";

import type { DeviceStore } from "../../dev/fakes/device-store";

const CACHE_URI = "file:///cache/";
const DOCUMENT_URI = "file:///documents/";

/** A 1 x 1 PNG. It is the content of every file that a test has not written itself. */
const SAMPLE_IMAGE = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

export interface TestFiles extends Files {
  /** Returns the URI of a new file in the cache directory. */
  createTextFile: (fileName: string, text: string) => string;
}

/** In-memory files. Transfers use the global `fetch`, and fail while the device is offline. */
export function createTestFiles(store: DeviceStore): TestFiles {
  const contents = new Map<string, Buffer>();

  function readFile(uri: string): Buffer {
    const content = contents.get(uri);
    if (!content && uri.startsWith(DOCUMENT_URI)) throw new Error(`No file at ${uri}`);
    return content ?? SAMPLE_IMAGE;
  }

  function writeCacheFile(fileName: string, content: Buffer): string {
    contents.set(CACHE_URI + fileName, content);
    return CACHE_URI + fileName;
  }

  async function sendRequest(url: string, token: string, init: RequestInit): Promise<Response> {
    if (store.getState().isOffline) throw new TypeError("Network request failed");
    return fetch(url, { ...init, headers: { ...init.headers, Authorization: `Bearer ${token}` } });
  }

  return {
    async persistFile(sourceUri, fileName) {
      contents.set(DOCUMENT_URI + fileName, readFile(sourceUri));
    },
    getPersistedFileUri: (fileName) => DOCUMENT_URI + fileName,
    async deletePersistedFile(fileName) {
      contents.delete(DOCUMENT_URI + fileName);
    },
    listPersistedFileNames: async () =>
      [...contents.keys()]
        .filter((uri) => uri.startsWith(DOCUMENT_URI))
        .map((uri) => uri.slice(DOCUMENT_URI.length)),
    getFreeByteCount: () => Infinity,
    readBase64: async (uri) => readFile(uri).toString("base64"),
    createTextFile: (fileName, text) => writeCacheFile(fileName, Buffer.from(text)),

    async uploadFile({ url, token, uri, mimeType, signal, onProgress }) {
      // The body is encoded here because React Native's FormData replaces Node's in Jest.
      const boundary = "waypost-test-boundary";
      const partHeaders = `Content-Disposition: form-data; name="file"; filename="upload"\r\nContent-Type: ${mimeType}`;
      const response = await sendRequest(url, token, {
        method: "POST",
        headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
        body: Buffer.concat([
          Buffer.from(`--${boundary}\r\n${partHeaders}\r\n\r\n`),
          readFile(uri),
          Buffer.from(`\r\n--${boundary}--\r\n`),
        ]),
        signal,
      });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },

    async downloadFile({ url, token, fileName, signal, onBytesReceived }) {
      const response = await sendRequest(url, token, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const uri = writeCacheFile(fileName, Buffer.from(await response.arrayBuffer()));
      onBytesReceived?.(readFile(uri).length);
      return uri;
    },
  };
}
