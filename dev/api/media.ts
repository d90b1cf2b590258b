import sharp from "sharp";

import { readData, type Schemas } from "./client";
import type { ApiUser } from "./users";

/** Creates a 1,200 x 900 JPEG of one CSS `color`. */
export function createImage(color = "#975DFF"): Promise<Buffer> {
  return sharp({ create: { width: 1200, height: 900, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Uploads a JPEG or PNG `image`, by default the result of `createImage`. */
export async function uploadImage(user: ApiUser, image?: Buffer): Promise<Schemas["Media"]> {
  const form = new FormData();
  form.append("file", new Blob([Uint8Array.from(image ?? (await createImage()))]), "image");
  // The generated types describe a binary part as a string, so the serializer supplies the form.
  return readData(user.client.POST("/media", { body: { file: "" }, bodySerializer: () => form }));
}
