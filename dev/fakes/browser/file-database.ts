const DATABASE_NAME = "waypost-files";
const STORE_NAME = "files";

interface FileDatabase {
  listFiles: () => Promise<File[]>;
  saveFile: (file: File) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}

/** Opens the IndexedDB database that keeps persisted files across page reloads. */
export async function openFileDatabase(): Promise<FileDatabase> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () =>
      reject(new Error(`Opening ${DATABASE_NAME} failed`, { cause: request.error }));
  });

  function runTransaction<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, "readwrite");
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(new Error("The file transaction was aborted", { cause: transaction.error }));
    });
  }

  return {
    listFiles: () => runTransaction((store) => store.getAll() as IDBRequest<File[]>),
    async saveFile(file) {
      await runTransaction((store) => store.put(file, file.name));
    },
    deleteFile: (fileName) => runTransaction((store) => store.delete(fileName)),
  };
}
