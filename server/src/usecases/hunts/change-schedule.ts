import type { Announcement, ScheduleChangeKind } from "../../domain/announcements.js";
import { addMilliseconds, getLaterTime, MINUTE_MS } from "../../domain/durations.js";
import { DomainError } from "../../domain/errors.js";
import { assertLaunched, assertPlayable, type Hunt, type HuntView } from "../../domain/hunts.js";
import { findAnnouncementByClientId } from "../../repositories/announcements.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { publishAnnouncement, storeAnnouncement } from "../announcements/announcements.js";
import type { Actor, Context } from "../context.js";
import { changeHunt } from "./change-hunt.js";

interface ScheduleRequest {
  clientId: string;
  /** A note that the announcement of the change carries. */
  text?: string;
}

interface ScheduleChange extends ScheduleRequest {
  kind: ScheduleChangeKind;
  minutes?: number;
  buildHunt: (hunt: Hunt, now: Date) => Hunt;
}

/** Applies, announces and audits a change. Repeating its `clientId` changes nothing. */
async function changeSchedule(
  context: Context,
  actor: Actor,
  huntId: string,
  { clientId, text, kind, minutes, buildHunt }: ScheduleChange,
): Promise<HuntView> {
  let announcement: Announcement | undefined;
  const huntView = await changeHunt(context, actor, huntId, async (previousHunt, transaction) => {
    announcement = await findAnnouncementByClientId(transaction, huntId, clientId);
    if (announcement) return previousHunt;

    assertLaunched(previousHunt);
    const now = context.clock.getTime();
    const hunt = buildHunt(previousHunt, now);
    announcement = await storeAnnouncement(transaction, {
      huntId,
      clientId,
      kind,
      teamId: null,
      text: text ?? null,
      announcedTime: kind === "start_delayed" ? hunt.startsAt : hunt.endsAt,
      createdAt: now,
    });
    const event = { huntId, action: kind, detail: minutes?.toString(), reason: text };
    await insertAuditEntry(transaction, actor.userId, event, now);
    return hunt;
  });
  if (announcement) publishAnnouncement(context, announcement);
  return huntView;
}

export function delayStart(
  context: Context,
  actor: Actor,
  huntId: string,
  { keepsEnd = false, ...request }: ScheduleRequest & { minutes: number; keepsEnd?: boolean },
): Promise<HuntView> {
  const delayMs = request.minutes * MINUTE_MS;
  return changeSchedule(context, actor, huntId, {
    ...request,
    kind: "start_delayed",
    buildHunt(hunt, now) {
      if (now >= hunt.startsAt) {
        const message = `The hunt started at ${hunt.startsAt.toISOString()}`;
        throw new DomainError("hunt_already_started", message);
      }
      return {
        ...hunt,
        startsAt: addMilliseconds(hunt.startsAt, delayMs),
        endsAt: keepsEnd ? hunt.endsAt : addMilliseconds(hunt.endsAt, delayMs),
      };
    },
  });
}

/** Adds `minutes` to the end. A hunt that has ended reopens for `minutes` from now. */
export function extendHunt(
  context: Context,
  actor: Actor,
  huntId: string,
  request: ScheduleRequest & { minutes: number },
): Promise<HuntView> {
  return changeSchedule(context, actor, huntId, {
    ...request,
    kind: "hunt_extended",
    buildHunt: (hunt, now) => ({
      ...hunt,
      endsAt: addMilliseconds(getLaterTime(hunt.endsAt, now), request.minutes * MINUTE_MS),
    }),
  });
}

export function endHunt(
  context: Context,
  actor: Actor,
  huntId: string,
  request: ScheduleRequest,
): Promise<HuntView> {
  return changeSchedule(context, actor, huntId, {
    ...request,
    kind: "hunt_ended_early",
    buildHunt(hunt, now) {
      assertPlayable(hunt, now);
      return { ...hunt, endsAt: now };
    },
  });
}
