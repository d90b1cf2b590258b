import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { Files } from "@/shared/interfaces/files";

const persistedDirectory = new Directory(Paths.document, "persisted");

export const files: Files = {
  async persistFile(sourceUri, fileName) {
    persistedDirectory.create({ idempotent: true });
    await new File(sourceUri).copy(new File(persistedDirectory, fileName), { overwrite: true });
  },

  getPersistedFileUri: (fileName) => new File(persistedDirectory, fileName).uri,

  async deletePersistedFile(fileName) {
    const file = new File(persistedDirectory, fileName);
    if (file.exists) file.delete();
  },

  listPersistedFileNames: async () =>
    persistedDirectory.exists ? persistedDirectory.list().map(({ name }) => name) : [],

  getFreeByteCount: () => Paths.availableDiskSpace,

  readBase64: async (uri) => new File(uri).base64(),

  async uploadFile({ url, token, uri, mimeType, signal, onProgress }) {
    const { status, body } = await new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      headers: { Authorization: `Bearer ${token}` },
      // An iOS background session waits for connectivity instead of failing.
      sessionType: "foreground",
      signal,
      onProgress({ bytesSent, totalBytes }) {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    });
    return { status, body };
  },

  async downloadFile({ url, token, fileName, signal, onBytesReceived }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onBytesReceived?.(bytesWritten),
    });
    return file.uri;
  },
};
