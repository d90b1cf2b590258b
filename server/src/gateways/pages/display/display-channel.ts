import { setTimeout as sleep } from "node:timers/promises";

import type { WebSocket } from "@fastify/websocket";

import type { Context } from "../../../usecases/context.js";
import { findDisplayContent } from "../../../usecases/public-display/read-display.js";
import { CLOSE_CODES } from "../../ws/connection.js";
import { toDisplayState } from "./display-state.js";
import { type DisplayMessage, REVOKED_CLOSE_CODE } from "./protocol.js";

/** The shortest interval between two loads of one hunt. An idle hunt loads at once. */
const PUSH_INTERVAL_MS = 250;
/** A page that is this far behind is dropped, and reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Pushes one hunt's state to this process's open pages, with no query per page. */
export class DisplayChannel {
  /** The token with which each page connected. */
  readonly tokens = new Map<WebSocket, string>();
  private isChanged = false;
  private isRunning = false;

  constructor(
    private readonly context: Context,
    private readonly huntId: string,
  ) {}

  markChanged(): void {
    this.isChanged = true;
    if (!this.isRunning) void this.pushChanges();
  }

  private async pushChanges(): Promise<void> {
    this.isRunning = true;
    while (this.isChanged && this.tokens.size > 0) {
      this.isChanged = false;
      await this.pushState().catch((error: unknown) => {
        this.context.logger.error({ err: error, huntId: this.huntId }, "Pushing a display failed");
        for (const socket of this.tokens.keys()) socket.close(CLOSE_CODES.internalError);
      });
      await sleep(PUSH_INTERVAL_MS, undefined, { ref: false });
    }
    this.isRunning = false;
  }

  private async pushState(): Promise<void> {
    // A page that connects during the load may hold a newer token, and waits for the next load.
    const tokens = [...this.tokens];
    const content = await findDisplayContent(this.context, this.huntId);
    const now = this.context.clock.getTime();
    const message: DisplayMessage | undefined = content && {
      ...toDisplayState(content, now),
      serverTimeMs: now.getTime(),
    };
    const json = JSON.stringify(message);
    for (const [socket, token] of tokens) {
      if (token !== content?.token) socket.close(REVOKED_CLOSE_CODE);
      else if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(json);
    }
  }
}
