import type { Files } from "@/shared/interfaces/files";

import { readBase64, readBlob } from "./blobs";
import { openFileDatabase } from "./file-database";

const MISSING_FILE_URI = "blob:missing";

/** Files are blob URLs. Transfers are real, and report progress only when they finish. */
export async function createFakeFiles(): Promise<Files> {
  const database = await openFileDatabase();
  const storedFiles = await database.listFiles();
  const persistedUris = new Map(storedFiles.map((file) => [file.name, URL.createObjectURL(file)]));

  return {
    async persistFile(sourceUri, fileName) {
      const blob = await readBlob(sourceUri);
      const file = new File([blob], fileName, { type: blob.type });
      await database.saveFile(file);
      persistedUris.set(fileName, URL.createObjectURL(file));
    },
    getPersistedFileUri: (fileName) => persistedUris.get(fileName) ?? MISSING_FILE_URI,
    async deletePersistedFile(fileName) {
      await database.deleteFile(fileName);
      persistedUris.delete(fileName);
    },
    listPersistedFileNames: async () => [...persistedUris.keys()],
    getFreeByteCount: () => Infinity,
    readBase64,

    async uploadFile({ url, token, uri, mimeType, signal, onProgress }) {
      const body = new FormData();
      body.append("file", new File([await readBlob(uri)], "upload", { type: mimeType }));
      const headers = { Authorization: `Bearer ${token}` };
      const response = await fetch(url, { method: "POST", headers, body, signal });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },

    async downloadFile({ url, token, signal, onBytesReceived }) {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      onBytesReceived?.(blob.size);
      return URL.createObjectURL(blob);
    },
  };
}
