import { hashSecret } from "../../domain/codes.js";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../domain/durations.js";
import { DomainError } from "../../domain/errors.js";
import { updateDeviceLastUse } from "../../repositories/devices.js";
import { updateSessionExpiry } from "../../repositories/sessions.js";
import type { Actor, Context } from "../context.js";

const SESSION_LIFETIME_MS = 180 * DAY_MS;

export function getSessionExpiry(now: Date): Date {
  return addMilliseconds(now, SESSION_LIFETIME_MS);
}

/** Resolves a session token to its actor, and records its use at most once an hour. */
export async function authenticateToken(
  { database, clock, sessionCache }: Context,
  token: string,
  ipAddress: string,
): Promise<Actor> {
  const now = clock.getTime();
  const tokenHash = hashSecret(token);
  const session = await sessionCache.findSession(tokenHash);
  if (!session || session.expiresAt <= now) {
    throw new DomainError("unauthenticated", "The session token is unknown or expired");
  }
  const expiresAt = getSessionExpiry(now);
  if (addMilliseconds(session.expiresAt, HOUR_MS) < expiresAt) {
    await updateSessionExpiry(database, session.id, expiresAt);
    await updateDeviceLastUse(database, session.deviceId, now);
    sessionCache.deleteSession(tokenHash);
  }
  return { userId: session.userId, deviceId: session.deviceId, sessionId: session.id, ipAddress };
}
