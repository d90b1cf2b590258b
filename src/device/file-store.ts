import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/shared/interfaces/file-store";

const storeDirectory = new Directory(Paths.document, "store");

function deleteFile(fileName: string): void {
  const file = new File(storeDirectory, fileName);
  if (file.exists) file.delete();
}

export const fileStore: FileStore = {
  async getItem(key) {
    const file = new File(storeDirectory, key);
    return file.exists ? file.text() : null;
  },

  // The calls are synchronous, so two writes cannot share the temporary file.
  async setItem(key, value) {
    const temporaryName = `${key}.tmp`;
    storeDirectory.create({ idempotent: true });
    try {
      const temporaryFile = new File(storeDirectory, temporaryName);
      temporaryFile.write(value);
      temporaryFile.moveSync(new File(storeDirectory, key), { overwrite: true });
    } finally {
      deleteFile(temporaryName);
    }
  },

  removeItem: async (key) => deleteFile(key),
};
