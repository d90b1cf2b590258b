import { requireFound } from "../../domain/errors.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import { type Device, listActiveDevices, markDeviceRevoked } from "../../repositories/devices.js";
import { deleteSessionsOfDevice } from "../../repositories/sessions.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

export async function listDevices(
  { database }: Context,
  actor: Actor,
  pageRequest: PageRequest,
): Promise<Page<Device & { isCurrent: boolean }>> {
  const { items, nextCursor } = await readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listActiveDevices(database, { userId: actor.userId, ...range }),
    getKey: ({ createdAt, id }) => [createdAt, id],
  });
  return {
    items: items.map((device) => ({ ...device, isCurrent: device.id === actor.deviceId })),
    nextCursor,
  };
}

/** Ends the sessions of one of the actor's devices and disables its credential. */
export async function revokeDevice(
  { database, clock, signals }: Context,
  { userId }: Actor,
  deviceId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const revocation = { id: deviceId, userId, revokedAt: clock.getTime() };
    requireFound(await markDeviceRevoked(transaction, revocation), "device");
    await deleteSessionsOfDevice(transaction, deviceId);
  });
  signals.publish({ topic: "sessions", userId });
}
