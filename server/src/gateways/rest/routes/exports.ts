import type { Readable } from "node:stream";

import type { ExportKind } from "../../../domain/exports.js";
import type { Actor, Context } from "../../../usecases/context.js";
import {
  exportCompletions,
  exportPhotos,
  exportResults,
  getExportSizes,
} from "../../../usecases/exports/read-exports.js";
import { createCsvStream, getCompletionColumns, getResultColumns } from "../../exports/csv.js";
import { createZipStream } from "../../exports/zip.js";
import { HuntParams } from "../../schemas/common.js";
import { ExportSizes } from "../../schemas/exports.js";
import { BinaryContent } from "../../schemas/media.js";
import type { Api } from "../api.js";

const CONTENT_TYPES = { csv: "text/csv; charset=utf-8", zip: "application/zip" };

interface Download {
  operationId: string;
  kind: ExportKind;
  extension: keyof typeof CONTENT_TYPES;
  createStream: (actor: Actor, huntId: string) => Promise<Readable>;
}

function addDownloadRoute(
  api: Api,
  { operationId, kind, extension, createStream }: Download,
): void {
  api.get(
    `/hunts/:huntId/exports/${kind}`,
    {
      // Fastify would answer HEAD by generating and discarding the whole file.
      exposeHeadRoute: false,
      schema: {
        operationId,
        params: HuntParams,
        produces: [CONTENT_TYPES[extension]],
        response: { 200: BinaryContent },
      },
    },
    async ({ actor, params }, reply) => {
      const content = await createStream(actor, params.huntId);
      reply.type(CONTENT_TYPES[extension]).headers({
        "cache-control": "no-store",
        "content-disposition": `attachment; filename="${kind}.${extension}"`,
      });
      return content;
    },
  );
}

export function addExportRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/exports",
    {
      schema: { operationId: "getExportSizes", params: HuntParams, response: { 200: ExportSizes } },
    },
    ({ actor, params }) => getExportSizes(context, actor, params.huntId),
  );

  addDownloadRoute(api, {
    operationId: "exportResults",
    kind: "results",
    extension: "csv",
    createStream: async (actor, huntId) => {
      const { words, rows } = await exportResults(context, actor, huntId);
      return createCsvStream(getResultColumns(words), rows);
    },
  });

  addDownloadRoute(api, {
    operationId: "exportCompletions",
    kind: "completions",
    extension: "csv",
    createStream: async (actor, huntId) => {
      const { words, rows } = await exportCompletions(context, actor, huntId);
      return createCsvStream(getCompletionColumns(words), rows);
    },
  });

  addDownloadRoute(api, {
    operationId: "exportPhotos",
    kind: "photos",
    extension: "zip",
    createStream: async (actor, huntId) =>
      createZipStream(await exportPhotos(context, actor, huntId)),
  });
}
