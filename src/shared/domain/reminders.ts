import { API_LIMITS } from "@/shared/api/limits.generated";
import type { Hunt, Notification } from "@/shared/api/types";

import { MINUTE_MS } from "./duration";

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

const END_LEAD_MS = API_LIMITS.endReminderMinutes * MINUTE_MS;

type ReminderValues = Pick<
  Notification,
  "kind" | "huntId" | "huntTitle" | "huntFormat" | "huntStartsAt" | "huntEndsAt"
>;

/** The phone's copy of a `hunt_started` or `hunt_ending` notification. */
export interface Reminder extends ReminderValues {
  /** The same for the phone's and the server's copy, and different after a schedule edit. */
  id: string;
  dueAt: number;
}

/** Returns undefined for the kinds that are not reminders. */
export function toReminder(values: ReminderValues): Reminder | undefined {
  const { kind, huntId, huntTitle, huntFormat, huntStartsAt, huntEndsAt } = values;
  if (kind !== "hunt_started" && kind !== "hunt_ending") return undefined;
  const dueAt =
    kind === "hunt_started" ? Date.parse(huntStartsAt) : Date.parse(huntEndsAt) - END_LEAD_MS;
  const id = `${kind}:${huntId}:${dueAt}`;
  return { id, dueAt, kind, huntId, huntTitle, huntFormat, huntStartsAt, huntEndsAt };
}

function listHuntReminders({ id, title, format, startsAt, endsAt }: Hunt): Reminder[] {
  const values = {
    huntId: id,
    huntTitle: title,
    huntFormat: format,
    huntStartsAt: startsAt,
    huntEndsAt: endsAt,
  };
  const hasEndReminder =
    format === "hunt" && Date.parse(endsAt) - Date.parse(startsAt) > END_LEAD_MS;
  return [
    toReminder({ ...values, kind: "hunt_started" }),
    hasEndReminder ? toReminder({ ...values, kind: "hunt_ending" }) : undefined,
  ].filter((reminder) => reminder !== undefined);
}

/** Lists the soonest reminders of the hunts that have not ended, including those already due. */
export function listReminders(hunts: Hunt[], now: number): Reminder[] {
  return hunts
    .filter(({ status, endsAt }) => status === "launched" && Date.parse(endsAt) > now)
    .flatMap(listHuntReminders)
    .sort((first, second) => first.dueAt - second.dueAt)
    .slice(0, MAX_REMINDER_COUNT);
}
