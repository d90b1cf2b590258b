import { randomUUID } from "node:crypto";

import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  ListObjectsV2Command,
} from "@aws-sdk/client-s3";
import { afterAll, expect, test } from "vitest";

import { createS3Client, createS3Storage } from "../../src/storage/s3-storage.js";
import { uploadImage } from "../support/images.js";
import { testMediaStorageContract } from "../support/media-storage-contract.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser } from "../support/test-user.js";

const { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
const Bucket = `waypost-test-${randomUUID()}`;
const server = await setUpTestServer({
  S3_BUCKET: Bucket,
  S3_ENDPOINT,
  S3_REGION,
  S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY,
});
const { s3 } = server.config;
if (!s3?.endpoint) throw new Error("Set S3_ENDPOINT to the address of an S3 server for tests");
const client = createS3Client(s3);
await client.send(new CreateBucketCommand({ Bucket }));

async function listObjectKeys(Prefix = ""): Promise<(string | undefined)[]> {
  const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket, Prefix }));
  return Contents.map(({ Key }) => Key);
}

afterAll(async () => {
  for (const Key of await listObjectKeys())
    await client.send(new DeleteObjectCommand({ Bucket, Key }));
  await client.send(new DeleteBucketCommand({ Bucket }));
});

testMediaStorageContract(server.context.mediaStorage);

test("an upload is stored in the bucket in both sizes", async () => {
  const key = await uploadImage(await createUser(server));
  expect(await listObjectKeys(key)).toEqual([`${key}.full`, `${key}.thumbnail`]);
});

test("an upload is served from the bucket", async () => {
  const user = await createUser(server);
  const response = await user.sendRequest("GET", `/media/${await uploadImage(user)}`);
  expect(response.rawPayload.toString("hex", 0, 2)).toBe("ffd8");
});

test("a wrong secret is an error and not a missing file", async () => {
  const storage = createS3Storage({ ...s3, secretAccessKey: "wrong" });
  await expect(storage.read(randomUUID(), "full")).rejects.toMatchObject({
    name: "SignatureDoesNotMatch",
  });
});
