import { Type } from "typebox";

import { REPORT_REASONS } from "../../domain/photos.js";
import { Id } from "../../domain/value-schemas.js";
import { createBody, createEnum, makeNullable, Time } from "./common.js";
import { Author } from "./photos.js";

export const ReportParams = Type.Object({ reportId: Id });

export const BlockParams = Type.Object({ userId: Id });

const ReportReason = createEnum("ReportReason", REPORT_REASONS);

export const CreateReportRequest = createBody("CreateReportRequest", { reason: ReportReason });

export const Report = Type.Object(
  {
    id: Id,
    photoId: Id,
    commentId: makeNullable(Id),
    author: Author,
    storageKey: Id,
    thumbhash: Type.String(),
    text: makeNullable(Type.String({ description: "The comment's body or the photo's caption." })),
    reasons: Type.Array(ReportReason),
    reportCount: Type.Integer(),
    createdAt: Time,
  },
  { title: "Report", description: "The open reports of one photo or comment." },
);

export const ReportPage = Type.Object(
  {
    items: Type.Array(Report),
    nextCursor: makeNullable(Type.String()),
    openCount: Type.Integer({ description: "The number of items on all pages." }),
  },
  { title: "ReportPage" },
);

export const BlockedUser = Type.Object(
  { id: Id, displayName: Type.String(), avatarKey: makeNullable(Id), blockedAt: Time },
  { title: "BlockedUser" },
);
