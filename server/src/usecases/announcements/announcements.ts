import type { Announcement, NewAnnouncement } from "../../domain/announcements.js";
import { MINUTE_MS } from "../../domain/durations.js";
import { DomainError, RateLimitError } from "../../domain/errors.js";
import { assertLaunched } from "../../domain/hunts.js";
import { LIMITS } from "../../domain/limits.js";
import { SequenceKey } from "../../domain/value-schemas.js";
import {
  findAnnouncementByClientId,
  findAnnouncementTime,
  insertAnnouncement,
  listAnnouncements,
  lockAnnouncedTeam,
} from "../../repositories/announcements.js";
import type { Transaction } from "../../repositories/database.js";
import { notifyAudience } from "../../repositories/notifications.js";
import { lockEditableHunt, requireMember } from "../access.js";
import type { Actor, Context } from "../context.js";
import { publishNotifications } from "../notifications/publish-notifications.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

/** Counts the stored announcements, so the limit holds across processes. */
async function assertWithinRateLimit(
  transaction: Transaction,
  { huntId, createdAt }: NewAnnouncement,
): Promise<void> {
  const oldestIndex = LIMITS.announcementsPerWindow - 1;
  const oldestTime = await findAnnouncementTime(transaction, huntId, oldestIndex);
  if (oldestTime === undefined) return;
  const windowEndMs = oldestTime.getTime() + LIMITS.announcementWindowMinutes * MINUTE_MS;
  const retryAfterMs = windowEndMs - createdAt.getTime();
  if (retryAfterMs > 0) throw new RateLimitError("announcement_rate_limited", retryAfterMs);
}

/** Stores an announcement of a locked hunt, with a notification for each player that it addresses. */
export async function storeAnnouncement(
  transaction: Transaction,
  newAnnouncement: NewAnnouncement,
): Promise<Announcement> {
  // An organizer must always be able to end a hunt.
  if (newAnnouncement.kind !== "hunt_ended_early") {
    await assertWithinRateLimit(transaction, newAnnouncement);
  }
  const announcement = await insertAnnouncement(transaction, newAnnouncement);
  const { id, huntId, kind, teamId, createdAt } = announcement;
  await notifyAudience(
    transaction,
    teamId === null ? { type: "players" } : { type: "competitor", competitorId: teamId },
    { kind, huntId, createdAt, announcementId: id },
  );
  return announcement;
}

export function publishAnnouncement(context: Context, { id, huntId }: Announcement): void {
  context.signals.publish({ topic: "announcement", huntId, subjectId: id });
  void publishNotifications(context);
}

/** Sends an announcement. Repeating a `clientId` returns the first one. */
export async function createAnnouncement(
  context: Context,
  actor: Actor,
  huntId: string,
  { clientId, text, teamId }: { clientId: string; text: string; teamId?: string },
): Promise<Announcement> {
  const announcement = await context.database.runTransaction(async (transaction) => {
    const hunt = await lockEditableHunt(transaction, actor, huntId);
    const existingAnnouncement = await findAnnouncementByClientId(transaction, huntId, clientId);
    if (existingAnnouncement) return existingAnnouncement;

    assertLaunched(hunt);
    if (teamId !== undefined && !(await lockAnnouncedTeam(transaction, huntId, teamId))) {
      throw new DomainError("not_found", `teamId ${teamId} is not a team of the hunt`);
    }
    return storeAnnouncement(transaction, {
      huntId,
      clientId,
      kind: "announcement",
      teamId: teamId ?? null,
      text,
      announcedTime: null,
      createdAt: context.clock.getTime(),
    });
  });
  publishAnnouncement(context, announcement);
  return announcement;
}

export async function listHuntAnnouncements(
  { database }: Context,
  actor: Actor,
  huntId: string,
  request: PageRequest,
): Promise<Page<Announcement>> {
  const reader = await requireMember(database, actor, huntId);
  return readPage(request, {
    keySchema: SequenceKey,
    listRows: (range) => listAnnouncements(database, { huntId, reader, ...range }),
    getKey: ({ sequenceNumber }) => [sequenceNumber],
  });
}
