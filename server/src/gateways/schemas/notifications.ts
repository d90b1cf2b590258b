import { Type } from "typebox";

import { NOTIFICATION_KINDS } from "../../domain/notifications.js";
import { Id } from "../../domain/value-schemas.js";
import { createEnum, makeNullable, Time } from "./common.js";
import { HuntFormat } from "./hunts.js";

export const Notification = Type.Object(
  {
    id: Id,
    kind: createEnum("NotificationKind", NOTIFICATION_KINDS),
    huntId: Id,
    huntTitle: Type.String(),
    huntFormat: HuntFormat,
    huntStartsAt: Time,
    huntEndsAt: Time,
    photoId: makeNullable(Id),
    senderName: makeNullable(Type.String()),
    text: makeNullable(
      Type.String({ description: "The reward's name, or the comment or announcement." }),
    ),
    announcedTime: makeNullable(Time),
    createdAt: Time,
    isRead: Type.Boolean(),
  },
  { title: "Notification" },
);

export const Inbox = Type.Object(
  {
    items: Type.Array(Notification),
    nextCursor: makeNullable(Type.String()),
    unreadCount: Type.Integer(),
  },
  { title: "Inbox" },
);

export const NotificationParams = Type.Object({ notificationId: Id });
