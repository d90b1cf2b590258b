import { Type } from "typebox";

import { PHOTO_SCOPES } from "../../domain/photos.js";
import { createRequiredText, Id } from "../../domain/value-schemas.js";
import { ClientId, createBody, createEnum, makeNullable, PAGE_PARAMETERS, Time } from "./common.js";

export const PhotoParams = Type.Object({ photoId: Id });

export const CommentParams = Type.Object({ commentId: Id });

export const PhotoQuery = Type.Object({
  ...PAGE_PARAMETERS,
  scope: Type.Optional(createEnum("PhotoScope", PHOTO_SCOPES)),
});

export const Author = Type.Object(
  { id: makeNullable(Id), displayName: Type.String(), avatarKey: makeNullable(Id) },
  { title: "Author" },
);

export const Photo = Type.Object(
  {
    id: Id,
    huntId: Id,
    participantId: Id,
    author: Author,
    teamName: makeNullable(Type.String()),
    taskId: makeNullable(Id),
    taskTitle: makeNullable(Type.String()),
    storageKey: Id,
    width: Type.Integer(),
    height: Type.Integer(),
    thumbhash: Type.String(),
    caption: makeNullable(Type.String()),
    likeCount: Type.Integer(),
    isLiked: Type.Boolean({ description: "Whether the caller likes it." }),
    commentCount: Type.Integer({ description: "The comments that the caller can list." }),
    hidden: Type.Boolean(),
    createdAt: Time,
  },
  { title: "Photo" },
);

export const LikeState = Type.Object(
  { isLiked: Type.Boolean(), likeCount: Type.Integer() },
  { title: "LikeState" },
);

export const Comment = Type.Object(
  {
    id: Id,
    photoId: Id,
    clientId: ClientId,
    userId: Id,
    author: Author,
    body: Type.String(),
    hidden: Type.Boolean(),
    createdAt: Time,
  },
  { title: "Comment" },
);

export const CreateCommentRequest = createBody("CreateCommentRequest", {
  clientId: ClientId,
  body: createRequiredText(500),
});

export const UpdateVisibilityRequest = createBody("UpdateVisibilityRequest", {
  hidden: Type.Boolean(),
});
