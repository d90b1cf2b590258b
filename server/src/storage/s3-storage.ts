import type { Readable } from "node:stream";

import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";

import type { S3Config } from "../config.js";
import { MEDIA_SIZES, type MediaSize, type MediaStorage } from "./media-storage.js";

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

export function createS3Client(config: S3Config): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = config;
  return new S3Client({
    endpoint,
    // With these three set, the SDK never queries an instance metadata service.
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: "standard",
    // Self-hosted servers have no DNS name per bucket, and not all accept the optional checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3Storage(config: S3Config): MediaStorage {
  const client = createS3Client(config);

  function getLocation(key: string, size: MediaSize): { Bucket: string; Key: string } {
    return { Bucket: config.bucket, Key: `${key}.${size}` };
  }

  return {
    async write(key, size, content) {
      await client.send(new PutObjectCommand({ ...getLocation(key, size), Body: content }));
    },
    async read(key, size) {
      try {
        const { Body } = await client.send(new GetObjectCommand(getLocation(key, size)));
        return Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async remove(key) {
      await Promise.all(
        MEDIA_SIZES.map((size) => client.send(new DeleteObjectCommand(getLocation(key, size)))),
      );
    },
  };
}
