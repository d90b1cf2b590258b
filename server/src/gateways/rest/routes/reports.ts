import type { Context } from "../../../usecases/context.js";
import { reportContent } from "../../../usecases/reports/create-report.js";
import { dismissReport, listHuntReports } from "../../../usecases/reports/review-reports.js";
import { HuntParams, NoContent, PageQuery } from "../../schemas/common.js";
import { CreateReportRequest, ReportPage, ReportParams } from "../../schemas/moderation.js";
import { CommentParams, PhotoParams } from "../../schemas/photos.js";
import type { Api } from "../api.js";

export function addReportRoutes(api: Api, context: Context): void {
  api.post(
    "/photos/:photoId/reports",
    {
      schema: {
        operationId: "reportPhoto",
        params: PhotoParams,
        body: CreateReportRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => reportContent(context, actor, params, body.reason),
  );

  api.post(
    "/comments/:commentId/reports",
    {
      schema: {
        operationId: "reportComment",
        params: CommentParams,
        body: CreateReportRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => reportContent(context, actor, params, body.reason),
  );

  api.get(
    "/hunts/:huntId/reports",
    {
      schema: {
        operationId: "listReports",
        params: HuntParams,
        querystring: PageQuery,
        response: { 200: ReportPage },
      },
    },
    ({ actor, params, query }) => listHuntReports(context, actor, params.huntId, query),
  );

  api.post(
    "/reports/:reportId/dismiss",
    {
      schema: { operationId: "dismissReport", params: ReportParams, response: { 204: NoContent } },
    },
    ({ actor, params }) => dismissReport(context, actor, params.reportId),
  );
}
