import { Type } from "typebox";

import { createRequiredText, Id } from "../../domain/value-schemas.js";
import { createBody, makeNullable, Time } from "./common.js";

export const User = Type.Object(
  { id: Id, displayName: Type.String(), avatarKey: makeNullable(Id), createdAt: Time },
  { title: "User" },
);

export const UpdateUserRequest = createBody("UpdateUserRequest", {
  displayName: Type.Optional(createRequiredText(40)),
  avatarKey: Type.Optional(makeNullable(Id)),
});

export const CreateSessionRequest = createBody("CreateSessionRequest", {
  deviceCredential: Type.String({ pattern: "^[0-9a-fA-F]{64}$" }),
});

export const Session = Type.Object({ token: Type.String(), user: User }, { title: "Session" });
