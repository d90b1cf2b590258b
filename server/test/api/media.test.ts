import sharp, { type Metadata } from "sharp";
import { describe, expect, test } from "vitest";

import { removeExpiredUploads } from "../../src/usecases/media/remove-media.js";
import { completeTask, createLaunchedHunt, createPlayer } from "../support/fixtures.js";
import { createImage, listMediaFiles, sendUpload, uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

async function uploadAndInspect(content: Buffer, query = ""): Promise<Metadata> {
  const user = await createUser(server);
  const response = await user.sendRequest(
    "GET",
    `/media/${await uploadImage(user, content)}${query}`,
  );
  return sharp(response.rawPayload).metadata();
}

async function getReadOutcome(user: TestUser, key: string, query = ""): Promise<string> {
  return getOutcome(await user.sendRequest("GET", `/media/${key}${query}`));
}

describe("processing", () => {
  test("a rotated 4000 x 3000 JPEG with GPS tags becomes upright, smaller and bare", async () => {
    const content = await createImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 42/1 28/1" } })
      .jpeg()
      .toBuffer();
    const { format, width, height, exif, orientation } = await uploadAndInspect(content);
    expect([format, width, height, exif, orientation]).toEqual([
      "jpeg",
      1536,
      2048,
      undefined,
      undefined,
    ]);
  });

  test("a small image is not upscaled", async () => {
    expect(await uploadAndInspect(await createImage(64, 48).jpeg().toBuffer())).toMatchObject({
      width: 64,
      height: 48,
    });
  });

  test("a PNG keeps its transparency", async () => {
    const content = await createImage().ensureAlpha(0.5).png().toBuffer();
    expect(await uploadAndInspect(content)).toMatchObject({ format: "png", hasAlpha: true });
  });

  test("a thumbnail fits 480 pixels", async () => {
    const content = await createImage(2000, 1500).jpeg().toBuffer();
    expect(await uploadAndInspect(content, "?size=thumbnail")).toMatchObject({
      width: 480,
      height: 360,
    });
  });
});

describe("refusals leave no file", () => {
  async function createTruncatedJpeg(): Promise<Buffer> {
    const content = await createImage(1000, 1000).jpeg().toBuffer();
    return content.subarray(0, content.length / 2);
  }

  test.each([
    [
      "a file of 10 MB and one byte",
      () => Buffer.alloc(10 * 1024 * 1024 + 1),
      "413 file_too_large",
    ],
    ["an empty file", () => Buffer.alloc(0), "422 invalid_image"],
    ["a text file", () => Buffer.from("Not an image"), "422 invalid_image"],
    [
      "an SVG file",
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      "422 invalid_image",
    ],
    ["a truncated JPEG", createTruncatedJpeg, "422 invalid_image"],
    [
      "an image of 56 megapixels",
      () => createImage(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer(),
      "422 image_too_many_pixels",
    ],
  ])("%s", async (_name, createContent, expectedOutcome) => {
    const filesBefore = await listMediaFiles(server);
    const response = await sendUpload(await createUser(server), await createContent());
    expect(getOutcome(response)).toBe(expectedOutcome);
    expect(await listMediaFiles(server)).toEqual(filesBefore);
  });
});

test("a JSON body is an invalid upload", async () => {
  const user = await createUser(server);
  expect(getOutcome(await user.sendRequest("POST", "/media", { file: "x" }))).toBe(
    "400 invalid_request",
  );
});

describe("access", () => {
  test("an unattached upload is hidden from other users", async () => {
    const key = await uploadImage(await createUser(server));
    expect(await getReadOutcome(await createUser(server), key)).toBe("404 media_not_found");
  });

  test("a photo is visible to members only", async () => {
    const { hunt, task } = await createLaunchedHunt(server, { task: { type: "photo" } });
    const author = await createPlayer(server, hunt);
    const mediaKey = await uploadImage(author);
    await completeTask(author, task, { mediaKey });
    expect(await getReadOutcome(await createPlayer(server, hunt), mediaKey)).toBe("200");
    expect(
      await getReadOutcome(await createUser(server), mediaKey, `?joinCode=${hunt.joinCode ?? ""}`),
    ).toBe("404 media_not_found");
  });

  test("a non-member sees the branding with the join code only", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const logoKey = await uploadImage(organizer);
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { logoKey });
    const user = await createUser(server);
    expect(await getReadOutcome(user, logoKey)).toBe("404 media_not_found");
    expect(await getReadOutcome(user, logoKey, `?joinCode=${hunt.joinCode ?? ""}`)).toBe("200");
  });

  test("an avatar is visible only to users who share a hunt", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt);
    const avatarKey = await uploadImage(player);
    await player.fetchJson("PATCH", "/me", { avatarKey });
    expect(await getReadOutcome(organizer, avatarKey)).toBe("200");
    expect(await getReadOutcome(await createUser(server), avatarKey)).toBe("404 media_not_found");
  });

  test("another user's upload cannot become a logo", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const logoKey = await uploadImage(await createUser(server));
    expect(getOutcome(await organizer.sendRequest("PATCH", `/hunts/${hunt.id}`, { logoKey }))).toBe(
      "404 media_not_found",
    );
  });
});

describe("cleanup", () => {
  test("replacing a logo removes the former one's files", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const logoKey = await uploadImage(organizer);
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { logoKey });
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { logoKey: null });
    expect(await listMediaFiles(server, logoKey)).toEqual([]);
  });

  test("the job removes only unattached uploads that are older than a day", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const logoKey = await uploadImage(organizer);
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { logoKey });
    const oldKey = await uploadImage(organizer);
    server.clock.setTime("2030-06-02T09:31:00Z");
    const newKey = await uploadImage(organizer);

    await removeExpiredUploads(server.context);

    const files = await Promise.all(
      [logoKey, oldKey, newKey].map((key) => listMediaFiles(server, key)),
    );
    expect(files.map(({ length }) => length)).toEqual([2, 0, 2]);
  });
});
