import { Type } from "typebox";

import { HUNT_OUTCOMES } from "../../domain/account-deletion.js";
import { createRequiredText, Id } from "../../domain/value-schemas.js";
import { createBody, createEnum, makeNullable, Time } from "./common.js";

export const User = Type.Object(
  {
    id: Id,
    displayName: Type.String(),
    avatarKey: makeNullable(Id),
    hasRecoveryCode: Type.Boolean(),
    createdAt: Time,
  },
  { title: "User" },
);

export const UpdateUserRequest = createBody("UpdateUserRequest", {
  displayName: Type.Optional(createRequiredText(40)),
  avatarKey: Type.Optional(makeNullable(Id)),
});

export const OwnedHunt = Type.Object(
  {
    id: Id,
    title: Type.String(),
    outcome: createEnum("HuntOutcome", HUNT_OUTCOMES),
    successorName: makeNullable(Type.String()),
  },
  { title: "OwnedHunt", description: "A hunt with what deleting its owner's account does to it" },
);

const DEVICE_IDENTITY = {
  deviceCredential: Type.String({ pattern: "^[0-9a-fA-F]{64}$" }),
  deviceName: Type.Optional(createRequiredText(80)),
};

export const CreateSessionRequest = createBody("CreateSessionRequest", {
  ...DEVICE_IDENTITY,
  expectedUserId: Type.Optional(Id),
});

export const RestoreAccountRequest = createBody("RestoreAccountRequest", {
  ...DEVICE_IDENTITY,
  recoveryCode: createRequiredText(100),
});

export const Session = Type.Object({ token: Type.String(), user: User }, { title: "Session" });

export const SignOutQuery = Type.Object({ removeDevice: Type.Optional(Type.Boolean()) });

export const RecoveryCode = Type.Object({ recoveryCode: Type.String() }, { title: "RecoveryCode" });

export const Device = Type.Object(
  {
    id: Id,
    name: makeNullable(Type.String()),
    isCurrent: Type.Boolean(),
    createdAt: Time,
    lastUsedAt: Time,
  },
  { title: "Device" },
);

export const DeviceParams = Type.Object({ deviceId: Id });
