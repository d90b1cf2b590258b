import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import type { FastifyRequest } from "fastify";
import pLimit from "p-limit";
import { Type } from "typebox";

import { DomainError } from "../../domain/errors.js";
import { BinaryContent } from "../schemas/media.js";

/** Documents a request whose only part is `file`. */
export const FileUpload = Type.Object({ file: BinaryContent });

/** Over all uploads, only this many chunks are read per turn of the event loop. */
const limitChunks = pLimit(4);

async function readFilePart(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const part = await request.file({
    limits: { fileSize: maxBytes, files: 1, fields: 0 },
    throwFileSizeLimit: false,
  });
  if (part?.fieldname !== "file") {
    throw new DomainError("invalid_request", "The multipart body has no part named file");
  }
  const chunks: Buffer[] = [];
  for await (const chunk of part.file) {
    chunks.push(chunk as Buffer);
    if (part.file.truncated) break;
    // Fast uploads would otherwise be parsed whole before any other request gets a turn.
    await limitChunks(() => yieldToEventLoop());
  }
  if (part.file.truncated)
    throw new DomainError("file_too_large", `file exceeds ${maxBytes} bytes`);
  return Buffer.concat(chunks);
}

/** Reads the multipart part `file`, and refuses it as soon as it exceeds `maxBytes`. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  try {
    return await readFilePart(request, maxBytes);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError(
      "invalid_request",
      "The body is not valid multipart/form-data with one file",
      {
        cause: error,
      },
    );
  }
}
