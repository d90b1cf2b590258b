import { type Creation, insertCreation, lockCreation } from "../repositories/creations.js";
import type { Transaction } from "../repositories/database.js";
import type { Actor } from "./context.js";

export interface RepeatableRequest {
  clientId?: string;
}

/** Runs `create`, unless the actor has already sent `clientId`: then returns that earlier result. */
export async function createOnce(
  transaction: Transaction,
  { userId }: Actor,
  clientId: string | undefined,
  create: () => Promise<Creation>,
): Promise<Creation> {
  if (clientId === undefined) return create();
  const earlierCreation = await lockCreation(transaction, { userId, clientId });
  if (earlierCreation) return earlierCreation;
  const creation = await create();
  await insertCreation(transaction, { userId, clientId, ...creation });
  return creation;
}
