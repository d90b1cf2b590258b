import { Type } from "typebox";

import { ANNOUNCEMENT_KINDS } from "../../domain/announcements.js";
import { createRequiredText, Id } from "../../domain/value-schemas.js";
import { ClientId, createBody, createEnum, makeNullable, Time } from "./common.js";

export const Announcement = Type.Object(
  {
    id: Id,
    huntId: Id,
    kind: createEnum("AnnouncementKind", ANNOUNCEMENT_KINDS),
    teamId: makeNullable(Id),
    teamName: makeNullable(Type.String()),
    text: makeNullable(Type.String()),
    announcedTime: makeNullable(Time),
    createdAt: Time,
  },
  { title: "Announcement" },
);

export const CreateAnnouncementRequest = createBody("CreateAnnouncementRequest", {
  clientId: ClientId,
  text: createRequiredText(500),
  teamId: Type.Optional(Id),
});

const SCHEDULE_FIELDS = { clientId: ClientId, text: Type.Optional(createRequiredText(200)) };
const Minutes = Type.Integer({ minimum: 1, maximum: 24 * 60 });

export const DelayStartRequest = createBody("DelayStartRequest", {
  ...SCHEDULE_FIELDS,
  minutes: Minutes,
  keepsEnd: Type.Optional(Type.Boolean({ description: "By default, the end is delayed too." })),
});

export const ExtendHuntRequest = createBody("ExtendHuntRequest", {
  ...SCHEDULE_FIELDS,
  minutes: Minutes,
});

export const EndHuntRequest = createBody("EndHuntRequest", SCHEDULE_FIELDS);
