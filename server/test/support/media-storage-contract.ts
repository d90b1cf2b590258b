import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";

import { expect, test } from "vitest";

import type { MediaSize, MediaStorage } from "../../src/storage/media-storage.js";

/** Declares the tests that every `MediaStorage` must pass. */
export function testMediaStorageContract(storage: MediaStorage): void {
  async function readHex(key: string, size: MediaSize): Promise<string | undefined> {
    const content = await storage.read(key, size);
    return content && (await buffer(content)).toString("hex");
  }

  async function writeBothSizes(): Promise<string> {
    const key = randomUUID();
    await storage.write(key, "full", Buffer.from("ffd800", "hex"));
    await storage.write(key, "thumbnail", Buffer.from("524946", "hex"));
    return key;
  }

  test("each size of a key reads back as written", async () => {
    const key = await writeBothSizes();
    expect([await readHex(key, "full"), await readHex(key, "thumbnail")]).toEqual([
      "ffd800",
      "524946",
    ]);
  });

  test("a file of 10 MB reads back whole", async () => {
    const key = randomUUID();
    await storage.write(key, "full", Buffer.alloc(10_000_000, 7));
    expect((await readHex(key, "full"))?.length).toBe(20_000_000);
  });

  test("a missing file reads as undefined", async () => {
    expect(await storage.read(randomUUID(), "full")).toBeUndefined();
  });

  test("removing a key removes both sizes", async () => {
    const key = await writeBothSizes();
    await storage.remove(key);
    expect([await readHex(key, "full"), await readHex(key, "thumbnail")]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test("removing a key leaves other keys", async () => {
    const keptKey = await writeBothSizes();
    await storage.remove(await writeBothSizes());
    expect(await readHex(keptKey, "full")).toBe("ffd800");
  });

  test("removing a missing key is no error", async () => {
    await expect(storage.remove(randomUUID())).resolves.toBeUndefined();
  });
}
