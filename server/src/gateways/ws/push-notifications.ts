import { listBatchNotifications } from "../../repositories/notifications.js";
import type { Context } from "../../usecases/context.js";
import type { Connection } from "./connection.js";
import type { ConnectionRegistry } from "./connection-registry.js";

export function sendInboxChanged(connections: Connection[]): void {
  for (const connection of connections) connection.send({ type: "inbox" });
}

/** Loads a batch with one query, and pushes each notification to its recipient's connections. */
export async function pushNotifications(
  { database, logger }: Context,
  connections: ConnectionRegistry,
  batchId: string,
): Promise<void> {
  try {
    for (const { userId, ...notification } of await listBatchNotifications(database, batchId)) {
      for (const connection of connections.listOfUser(userId)) {
        connection.send({ type: "notification", notification });
      }
    }
  } catch (error) {
    logger.error({ err: error, batchId }, "Pushing notifications failed");
    sendInboxChanged(connections.listAll());
  }
}
