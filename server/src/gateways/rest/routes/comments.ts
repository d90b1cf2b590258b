import {
  createComment,
  removeComment,
  setCommentHidden,
} from "../../../usecases/comments/edit-comments.js";
import { listPhotoComments } from "../../../usecases/comments/read-comments.js";
import type { Context } from "../../../usecases/context.js";
import { createPage, NoContent, PageQuery } from "../../schemas/common.js";
import {
  Comment,
  CommentParams,
  CreateCommentRequest,
  PhotoParams,
  UpdateVisibilityRequest,
} from "../../schemas/photos.js";
import type { Api } from "../api.js";

export function addCommentRoutes(api: Api, context: Context): void {
  api.get(
    "/photos/:photoId/comments",
    {
      schema: {
        operationId: "listComments",
        params: PhotoParams,
        querystring: PageQuery,
        response: { 200: createPage(Comment) },
      },
    },
    ({ actor, params, query }) => listPhotoComments(context, actor, params.photoId, query),
  );

  api.post(
    "/photos/:photoId/comments",
    {
      schema: {
        operationId: "createComment",
        params: PhotoParams,
        body: CreateCommentRequest,
        response: { 201: Comment },
      },
    },
    ({ actor, params, body }) => createComment(context, actor, params.photoId, body),
  );

  api.patch(
    "/comments/:commentId",
    {
      schema: {
        operationId: "updateComment",
        params: CommentParams,
        body: UpdateVisibilityRequest,
        response: { 200: Comment },
      },
    },
    ({ actor, params, body }) => setCommentHidden(context, actor, params.commentId, body.hidden),
  );

  api.delete(
    "/comments/:commentId",
    {
      schema: { operationId: "deleteComment", params: CommentParams, response: { 204: NoContent } },
    },
    ({ actor, params }) => removeComment(context, actor, params.commentId),
  );
}
