import { requireFound } from "../../domain/errors.js";
import type { Report } from "../../domain/photos.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import {
  closeReports,
  countReportedContent,
  findReportedContent,
  listOpenReports,
} from "../../repositories/reports.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

export async function listHuntReports(
  { database }: Context,
  actor: Actor,
  huntId: string,
  pageRequest: PageRequest,
): Promise<Page<Report> & { openCount: number }> {
  await requireOrganizer(database, actor, huntId);
  const [page, openCount] = await Promise.all([
    readPage(pageRequest, {
      keySchema: TimeAndIdKey,
      listRows: (range) => listOpenReports(database, huntId, range),
      getKey: ({ createdAt, id }) => [createdAt, id],
    }),
    countReportedContent(database, huntId),
  ]);
  return { ...page, openCount };
}

/** Keeps the reported content, and closes all of its reports. */
export async function dismissReport(
  { clock, database, signals }: Context,
  actor: Actor,
  reportId: string,
): Promise<void> {
  const report = requireFound(await findReportedContent(database, reportId), "report");
  const { huntId, participantId } = report;
  await requireOrganizer(database, actor, huntId);
  await database.runTransaction(async (transaction) => {
    if ((await closeReports(transaction, report.contentId)) === 0) return;
    const action = report.isComment ? "comment_report_dismissed" : "photo_report_dismissed";
    await insertAuditEntry(
      transaction,
      actor.userId,
      { huntId, action, participantId },
      clock.getTime(),
    );
  });
  signals.publish({ topic: "reports", huntId });
}
