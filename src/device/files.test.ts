import { File, Paths, type UploadOptions } from "expo-file-system";

import { files } from "./files";

const transfer = { url: "https://waypost.example/api/v1/media", token: "secret" };
const upload = { ...transfer, uri: "file:///cache/photo.jpg", mimeType: "image/jpeg" };

function createCacheFile(text: string): string {
  const file = new File(Paths.cache, "source.txt");
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

describe("persisted files", () => {
  it("keeps a file after its source is evicted", async () => {
    const sourceUri = createCacheFile("content");
    await files.persistFile(sourceUri, "kept.txt");
    new File(sourceUri).delete();
    expect(await new File(files.getPersistedFileUri("kept.txt")).text()).toBe("content");
  });

  it("lists a file until it is deleted", async () => {
    await files.persistFile(createCacheFile("content"), "listed.txt");
    expect(await files.listPersistedFileNames()).toContain("listed.txt");
    await files.deletePersistedFile("listed.txt");
    expect(await files.listPersistedFileNames()).not.toContain("listed.txt");
  });

  it("ignores the deletion of a missing file", async () => {
    await expect(files.deletePersistedFile("missing.txt")).resolves.toBeUndefined();
  });
});

describe("uploadFile", () => {
  function mockUpload(): jest.SpyInstance<unknown, [string, UploadOptions?]> {
    return jest
      .spyOn(File.prototype, "upload")
      .mockResolvedValue({ status: 413, body: "{}", headers: {} });
  }

  it("sends the multipart part `file` with the bearer token", async () => {
    const nativeUpload = mockUpload();
    await files.uploadFile(upload);
    expect(nativeUpload.mock.lastCall?.[1]).toMatchObject({
      uploadType: 1,
      fieldName: "file",
      mimeType: "image/jpeg",
      headers: { Authorization: "Bearer secret" },
      sessionType: "foreground",
    });
  });

  it("resolves with an error status", async () => {
    mockUpload();
    expect(await files.uploadFile(upload)).toEqual({ status: 413, body: "{}" });
  });

  it("reports progress as a fraction once the total is known", async () => {
    const nativeUpload = mockUpload();
    const onProgress = jest.fn();
    await files.uploadFile({ ...upload, onProgress });
    nativeUpload.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 10, totalBytes: -1 });
    nativeUpload.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});

it("downloads over an existing file with the bearer token", async () => {
  const download = jest
    .spyOn(File, "downloadFileAsync")
    .mockResolvedValue(new File("file:///cache/results.csv"));
  await files.downloadFile({ ...transfer, fileName: "results.csv" });
  expect(download.mock.lastCall?.[2]).toMatchObject({
    idempotent: true,
    headers: { Authorization: "Bearer secret" },
  });
});
