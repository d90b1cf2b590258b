import { LIMITS } from "../../../domain/limits.js";
import type { Context } from "../../../usecases/context.js";
import { readMedia } from "../../../usecases/media/read-media.js";
import { uploadMedia } from "../../../usecases/media/upload-media.js";
import { BinaryContent, Media, MediaParams, MediaQuery } from "../../schemas/media.js";
import type { Api } from "../api.js";
import { FileUpload, readUploadedFile } from "../uploaded-file.js";

export function addMediaRoutes(api: Api, context: Context): void {
  api.post(
    "/media",
    {
      config: { multipartBody: FileUpload },
      schema: {
        operationId: "uploadMedia",
        consumes: ["multipart/form-data"],
        response: { 201: Media },
      },
    },
    async (request) =>
      uploadMedia(context, request.actor, await readUploadedFile(request, LIMITS.uploadBytes)),
  );

  api.get(
    "/media/:key",
    {
      schema: {
        operationId: "getMedia",
        params: MediaParams,
        querystring: MediaQuery,
        produces: ["image/*"],
        response: { 200: BinaryContent },
      },
    },
    async ({ actor, params, query }, reply) => {
      const { content, contentType } = await readMedia(context, actor, {
        ...query,
        key: params.key,
      });
      // A key's content never changes, but who may read it does.
      reply.type(contentType).header("cache-control", "private, max-age=3600");
      reply.header("vary", "Origin, Authorization");
      return content;
    },
  );
}
