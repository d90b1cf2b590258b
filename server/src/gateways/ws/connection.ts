import type { WebSocket } from "@fastify/websocket";

import type { Actor } from "../../usecases/context.js";
import type { ServerMessage } from "../schemas/events.js";

/** A client that is this far behind is dropped. It refetches when it reconnects. */
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

export const CLOSE_CODES = {
  policyViolation: 1008,
  internalError: 1011,
  unauthenticated: 4401,
} as const;

/** The photos that a client has on screen. Only those are pushed to it in full. */
export interface PhotoWatch {
  isStreamOpen: boolean;
  photoId: string | null;
}

/** An authenticated socket. */
export class Connection {
  readonly huntIds = new Set<string>();
  isLeaderboardOpen = true;
  photoWatch: PhotoWatch = { isStreamOpen: true, photoId: null };

  constructor(
    readonly socket: WebSocket,
    readonly actor: Actor,
  ) {}

  send(message: ServerMessage): void {
    this.sendSerialized(JSON.stringify(message));
  }

  /** Sends a message that was serialized once for many connections. */
  sendSerialized(json: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(json);
  }
}
