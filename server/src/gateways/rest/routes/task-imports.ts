import { Readable } from "node:stream";

import { LIMITS } from "../../../domain/limits.js";
import type { Context } from "../../../usecases/context.js";
import { getImportTarget, importTasks } from "../../../usecases/tasks/import-tasks.js";
import { createPage, HuntParams } from "../../schemas/common.js";
import { BinaryContent } from "../../schemas/media.js";
import { ImportPreview, ImportTasksRequest, SampleQuery } from "../../schemas/task-imports.js";
import { Task } from "../../schemas/tasks.js";
import { createSampleFile } from "../../spreadsheets/sample-file.js";
import { readTaskFile } from "../../spreadsheets/task-file.js";
import type { Api } from "../api.js";
import { FileUpload, readUploadedFile } from "../uploaded-file.js";

/** A preview's tasks are larger as JSON than in a compressed workbook. */
const IMPORT_BODY_BYTES = 8 * LIMITS.importBytes;

export function addTaskImportRoutes(api: Api, context: Context): void {
  api.get(
    "/task-import-sample",
    {
      schema: {
        operationId: "getImportSample",
        querystring: SampleQuery,
        produces: ["text/csv"],
        response: { 200: BinaryContent },
      },
    },
    ({ query }, reply) => {
      reply.type("text/csv; charset=utf-8");
      return Readable.from(createSampleFile(query.format ?? "hunt"));
    },
  );

  api.post(
    "/hunts/:huntId/task-imports/preview",
    {
      config: { multipartBody: FileUpload },
      schema: {
        operationId: "previewImport",
        params: HuntParams,
        consumes: ["multipart/form-data"],
        response: { 200: ImportPreview },
      },
    },
    async (request) => {
      const target = await getImportTarget(context, request.actor, request.params.huntId);
      return readTaskFile(await readUploadedFile(request, LIMITS.importBytes), target);
    },
  );

  api.post(
    "/hunts/:huntId/task-imports",
    {
      bodyLimit: IMPORT_BODY_BYTES,
      schema: {
        operationId: "importTasks",
        params: HuntParams,
        body: ImportTasksRequest,
        response: { 201: createPage(Task) },
      },
    },
    ({ actor, params, body }) => importTasks(context, actor, params.huntId, body),
  );
}
