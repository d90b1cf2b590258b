import { availableParallelism } from "node:os";

import pLimit from "p-limit";
import sharp, { type ResizeOptions } from "sharp";
import { rgbaToThumbHash } from "thumbhash";

import { DomainError } from "../domain/errors.js";
import { LIMITS } from "../domain/limits.js";

const THUMBNAIL_EDGE_PIXELS = 480;
const THUMBHASH_EDGE_PIXELS = 32;

// Uploads are untrusted, so only the decoders of the accepted formats may run.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpeg", "VipsForeignLoadPng", "VipsForeignLoadWebp"],
});
// No upload is decoded twice, so the operation cache only holds memory.
sharp.cache(false);
sharp.concurrency(1);

/** Leaves half of the cores, and half of libuv's four threads, to other requests. */
const limitEncoding = pLimit(availableParallelism() >= 4 ? 2 : 1);

export interface ProcessedImage {
  format: "jpeg" | "png";
  width: number;
  height: number;
  full: Buffer;
  /** WebP, which keeps a logo's transparency. */
  thumbnail: Buffer;
  thumbhash: string;
}

function fitInside(edgePixels: number): ResizeOptions {
  return { width: edgePixels, height: edgePixels, fit: "inside", withoutEnlargement: true };
}

async function encodeImage(upload: Buffer): Promise<ProcessedImage> {
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata();
  if (metadata.width * metadata.height > LIMITS.uploadPixels) {
    throw new DomainError(
      "image_too_many_pixels",
      `${metadata.width} x ${metadata.height} exceeds ${LIMITS.uploadPixels} pixels`,
    );
  }
  const format = metadata.format === "png" || metadata.hasAlpha ? "png" : "jpeg";
  const options = { autoOrient: true, failOn: "error" } as const;
  const full = await sharp(upload, options)
    .resize(fitInside(LIMITS.imageEdgePixels))
    .toFormat(format, format === "jpeg" ? { quality: 80 } : {})
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(full.data)
    .resize(fitInside(THUMBNAIL_EDGE_PIXELS))
    .webp({ quality: 70, effort: 2 })
    .toBuffer();
  const pixels = await sharp(thumbnail)
    .resize(fitInside(THUMBHASH_EDGE_PIXELS))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = rgbaToThumbHash(pixels.info.width, pixels.info.height, pixels.data);
  return {
    format,
    width: full.info.width,
    height: full.info.height,
    full: full.data,
    thumbnail,
    thumbhash: Buffer.from(thumbhash).toString("base64"),
  };
}

/** Re-encodes an upload upright, within the size limit and without metadata. */
export async function processImage(upload: Buffer): Promise<ProcessedImage> {
  try {
    return await limitEncoding(encodeImage, upload);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError("invalid_image", "file is not a complete JPEG, PNG or WebP image", {
      cause: error,
    });
  }
}
