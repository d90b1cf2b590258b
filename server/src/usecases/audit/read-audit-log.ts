import type { AuditEntry } from "../../domain/audit.js";
import { SequenceKey } from "../../domain/value-schemas.js";
import { listAuditEntries } from "../../repositories/audit.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

export async function listAuditLog(
  { database }: Context,
  actor: Actor,
  huntId: string,
  pageRequest: PageRequest,
): Promise<Page<AuditEntry>> {
  await requireOrganizer(database, actor, huntId);
  return readPage(pageRequest, {
    keySchema: SequenceKey,
    listRows: (range) => listAuditEntries(database, { huntId, ...range }),
    getKey: ({ sequenceNumber }) => [sequenceNumber],
  });
}
