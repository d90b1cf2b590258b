import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "./duration";
import { formatCount } from "./format-number";

/** An ISO 8601 string or epoch milliseconds. A `timeZone` parameter defaults to the phone's. */
type Timestamp = string | number;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Hermes builds each formatter in platform code, which is too slow to repeat for every list row. */
function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A formatter keeps the zone that the phone had at its creation, so the offset is in the key.
  const key = JSON.stringify([locale, options, new Date().getTimezoneOffset()]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter;
}

function formatFields(
  time: Timestamp,
  fields: Intl.DateTimeFormatOptions,
  timeZone?: string,
): string {
  return getFormatter("en-US", { ...fields, timeZone }).format(new Date(time));
}

export function isSameDay(first: Timestamp, second: Timestamp, timeZone?: string): boolean {
  return formatFields(first, {}, timeZone) === formatFields(second, {}, timeZone);
}

/** `14:05` */
export function formatTime(time: Timestamp, timeZone?: string): string {
  const options = { hour: "2-digit", minute: "2-digit", timeZone } as const;
  return getFormatter("en-GB", options).format(new Date(time));
}

/** `5 Feb` */
export function formatDate(time: Timestamp, timeZone?: string): string {
  const day = formatFields(time, { day: "numeric" }, timeZone);
  return `${day} ${formatFields(time, { month: "short" }, timeZone)}`;
}

/** `5 Feb, 10:00` */
export function formatDateTime(time: Timestamp, timeZone?: string): string {
  return `${formatDate(time, timeZone)}, ${formatTime(time, timeZone)}`;
}

function formatYear(time: Timestamp, timeZone?: string): string {
  return formatFields(time, { year: "numeric" }, timeZone);
}

/** `5 Feb, 10:00`, or `5 Feb 2028, 10:00` in another year. */
export function formatScheduleTime(time: Timestamp, now: number): string {
  if (formatYear(time) === formatYear(now)) return formatDateTime(time);
  return `${formatDay(time, now)}, ${formatTime(time)}`;
}

/** `Today`, `Fri 5 Feb`, or `5 Feb 2028` in another year. */
export function formatDay(time: Timestamp, now: number, timeZone?: string): string {
  if (isSameDay(time, now, timeZone)) return "Today";
  const date = formatDate(time, timeZone);
  const year = formatYear(time, timeZone);
  if (year !== formatYear(now, timeZone)) return `${date} ${year}`;
  return `${formatFields(time, { weekday: "short" }, timeZone)} ${date}`;
}

/** `Today, 14:00 – 17:00`, or `Sat 13 Mar, 18:00 – Sun 14 Mar, 18:00` across days. */
export function formatTimeWindow(
  { startsAt, endsAt }: { startsAt: Timestamp; endsAt: Timestamp },
  now: number,
  timeZone?: string,
): string {
  const start = `${formatDay(startsAt, now, timeZone)}, ${formatTime(startsAt, timeZone)}`;
  const endTime = formatTime(endsAt, timeZone);
  if (isSameDay(startsAt, endsAt, timeZone)) return `${start} – ${endTime}`;
  return `${start} – ${formatDay(endsAt, now, timeZone)}, ${endTime}`;
}

/** `6 days`, `1 h 12 min`, `5 min`. Minutes round up, so a positive duration is never `0 min`. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), "day");
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** `1:12:08`, `5:00`, or `6 days` from two days up. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= 2 * DAY_MS) return formatDuration(remainingMs);
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `Just now`, `5 min ago`, `3 h ago`, `2 days ago`, then `5 Feb`. */
export function formatRelativeTime(time: Timestamp, now: number, timeZone?: string): string {
  const elapsedMs = now - new Date(time).getTime();
  if (elapsedMs < MINUTE_MS) return "Just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  if (elapsedMs < 7 * DAY_MS) return `${formatCount(Math.floor(elapsedMs / DAY_MS), "day")} ago`;
  return formatDate(time, timeZone);
}
