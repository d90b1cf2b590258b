import { expect, onTestFinished, test, vi } from "vitest";

import { createImage, listMediaFiles, sendUpload } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer({ LOG_LEVEL: "silent" });
const { mediaStorage } = server.context;
const jpeg = await createImage().jpeg().toBuffer();

/** Lets the next upload write its full-size file, and fails its thumbnail with `code`. */
function failNextThumbnail(code: string): void {
  const writeFile = mediaStorage.write.bind(mediaStorage);
  const spy = vi
    .spyOn(mediaStorage, "write")
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  onTestFinished(() => spy.mockRestore());
}

test.each(["ENOSPC", "EROFS"])("%s gives a retryable error and leaves no file", async (code) => {
  const filesBefore = await listMediaFiles(server);
  failNextThumbnail(code);
  const response = await sendUpload(await createUser(server), jpeg);
  expect([getOutcome(response), response.headers["retry-after"]]).toEqual([
    "503 service_unavailable",
    "5",
  ]);
  expect(await listMediaFiles(server)).toEqual(filesBefore);
});

test("a retry succeeds once the disk has space", async () => {
  const user = await createUser(server);
  failNextThumbnail("ENOSPC");
  await sendUpload(user, jpeg);
  expect(getOutcome(await sendUpload(user, jpeg))).toBe("201");
});
