import { readdir } from "node:fs/promises";

import type { LightMyRequestResponse } from "fastify";
import sharp, { type Sharp } from "sharp";

import type { TestServer } from "./test-server.js";
import type { TestUser } from "./test-user.js";

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "#975DFF" } });
}

export function sendUpload(
  user: TestUser,
  content: Buffer,
  path = "/media",
): Promise<LightMyRequestResponse> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(content)]), "upload");
  return user.sendRequest("POST", path, form);
}

/** Uploads `content`, or a small JPEG, and returns its media key. */
export async function uploadImage(user: TestUser, content?: Buffer): Promise<string> {
  const response = await sendUpload(user, content ?? (await createImage().jpeg().toBuffer()));
  if (response.statusCode !== 201) throw new Error(`The upload failed: ${response.body}`);
  return response.json<{ key: string }>().key;
}

/** Returns the names of the stored files, of one media key or of all. */
export async function listMediaFiles({ config }: TestServer, key = ""): Promise<string[]> {
  const entries = await readdir(config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.name.startsWith(key))
    .map(({ name }) => name);
}
