import type { Connection } from "./connection.js";

/** This process's authenticated connections, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const { userId } = connection.actor;
    const connections = this.connectionsByUserId.get(userId) ?? new Set();
    this.connectionsByUserId.set(userId, connections.add(connection));
  }

  remove(connection: Connection): void {
    const { userId } = connection.actor;
    const connections = this.connectionsByUserId.get(userId);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByUserId.delete(userId);
  }

  listOfUser(userId: string): Connection[] {
    return [...(this.connectionsByUserId.get(userId) ?? [])];
  }

  listAll(): Connection[] {
    return [...this.connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }
}
