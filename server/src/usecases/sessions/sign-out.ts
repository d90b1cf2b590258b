import { deleteDevice } from "../../repositories/devices.js";
import { deleteSessionsExpiredAt, deleteSessionsOfDevice } from "../../repositories/sessions.js";
import type { Actor, Context } from "../context.js";

/** Ends the sessions of the actor's device. With `removeDevice`, its credential is deleted too. */
export async function signOut(
  { database, signals }: Context,
  actor: Actor,
  { removeDevice = false }: { removeDevice?: boolean },
): Promise<void> {
  if (removeDevice) await deleteDevice(database, actor.deviceId);
  else await deleteSessionsOfDevice(database, actor.deviceId);
  signals.publish({ topic: "sessions", userId: actor.userId });
}

export function removeExpiredSessions({ database, clock }: Context): Promise<void> {
  return deleteSessionsExpiredAt(database, clock.getTime());
}
