import type { Context } from "../../../usecases/context.js";
import { removePhoto, setPhotoHidden } from "../../../usecases/photos/edit-photos.js";
import { setPhotoLiked } from "../../../usecases/photos/like-photo.js";
import { getPhoto, listHuntPhotos } from "../../../usecases/photos/read-photos.js";
import { createPage, HuntParams, NoContent } from "../../schemas/common.js";
import {
  LikeState,
  Photo,
  PhotoParams,
  PhotoQuery,
  UpdateVisibilityRequest,
} from "../../schemas/photos.js";
import type { Api } from "../api.js";

export function addPhotoRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/photos",
    {
      schema: {
        operationId: "listPhotos",
        params: HuntParams,
        querystring: PhotoQuery,
        response: { 200: createPage(Photo) },
      },
    },
    ({ actor, params, query }) => listHuntPhotos(context, actor, params.huntId, query),
  );

  api.get(
    "/photos/:photoId",
    { schema: { operationId: "getPhoto", params: PhotoParams, response: { 200: Photo } } },
    ({ actor, params }) => getPhoto(context, actor, params.photoId),
  );

  api.patch(
    "/photos/:photoId",
    {
      schema: {
        operationId: "updatePhoto",
        params: PhotoParams,
        body: UpdateVisibilityRequest,
        response: { 200: Photo },
      },
    },
    ({ actor, params, body }) => setPhotoHidden(context, actor, params.photoId, body.hidden),
  );

  api.delete(
    "/photos/:photoId",
    { schema: { operationId: "deletePhoto", params: PhotoParams, response: { 204: NoContent } } },
    ({ actor, params }) => removePhoto(context, actor, params.photoId),
  );

  api.put(
    "/photos/:photoId/like",
    { schema: { operationId: "likePhoto", params: PhotoParams, response: { 200: LikeState } } },
    ({ actor, params }) => setPhotoLiked(context, actor, params.photoId, true),
  );

  api.delete(
    "/photos/:photoId/like",
    { schema: { operationId: "unlikePhoto", params: PhotoParams, response: { 200: LikeState } } },
    ({ actor, params }) => setPhotoLiked(context, actor, params.photoId, false),
  );
}
