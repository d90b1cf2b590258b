import type { Readable } from "node:stream";

import { Type } from "typebox";

import { Id } from "../../domain/value-schemas.js";
import { MEDIA_SIZES } from "../../storage/media-storage.js";
import { createEnum } from "./common.js";
import { TypedCode } from "./participants.js";

export const Media = Type.Object(
  { key: Id, width: Type.Integer(), height: Type.Integer(), thumbhash: Type.String() },
  { title: "Media" },
);

export const MediaParams = Type.Object({ key: Id });

export const MediaQuery = Type.Object({
  size: Type.Optional(createEnum("MediaSize", MEDIA_SIZES)),
  joinCode: Type.Optional(TypedCode),
});

export const BinaryContent = Type.Unsafe<Readable>({ type: "string", format: "binary" });
