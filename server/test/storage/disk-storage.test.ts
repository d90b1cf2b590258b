import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll } from "vitest";

import { createDiskStorage } from "../../src/storage/disk-storage.js";
import { testMediaStorageContract } from "../support/media-storage-contract.js";

const mediaDirectory = await mkdtemp(path.join(tmpdir(), "waypost-test-"));
afterAll(() => rm(mediaDirectory, { recursive: true }));

testMediaStorageContract(createDiskStorage(mediaDirectory));
