import type { WebSocket } from "@fastify/websocket";

import type { SignalTopic } from "../../../domain/signals.js";
import type { Context } from "../../../usecases/context.js";
import { findDisplayGrant } from "../../../usecases/public-display/read-display.js";
import { CLOSE_CODES } from "../../ws/connection.js";
import { AUTHENTICATION_TIMEOUT_MS, watchLiveness } from "../../ws/socket-session.js";
import { DisplayChannel } from "./display-channel.js";
import { HEARTBEAT_INTERVAL_MS, REVOKED_CLOSE_CODE } from "./protocol.js";

const DISPLAYED_TOPICS = new Set<SignalTopic>([
  "access",
  "display",
  "hunt",
  "participants",
  "photo",
  "scores",
]);

/** Routes signals to the channels of the hunts that have a page open on this process. */
export class DisplayHub {
  private readonly channels = new Map<string, DisplayChannel>();
  /** The heartbeat reloads the state, which also covers a lost signal. */
  private readonly heartbeatTimer = setInterval(
    () => this.markAllChanged(),
    HEARTBEAT_INTERVAL_MS,
  ).unref();

  constructor(private readonly context: Context) {
    context.signals.on("signal", (signal) => {
      if ("huntId" in signal && DISPLAYED_TOPICS.has(signal.topic)) {
        this.channels.get(signal.huntId)?.markChanged();
      }
    });
    context.signals.on("reconnect", () => this.markAllChanged());
  }

  serveSocket(socket: WebSocket): void {
    const authenticationTimer = setTimeout(() => {
      socket.close(CLOSE_CODES.policyViolation, "No token message");
    }, AUTHENTICATION_TIMEOUT_MS);
    watchLiveness(socket);
    socket.on("close", () => clearTimeout(authenticationTimer));
    socket.once("message", (data: Buffer) => {
      clearTimeout(authenticationTimer);
      this.subscribe(socket, data.toString()).catch((error: unknown) => {
        this.context.logger.error({ err: error }, "Opening a display failed");
        socket.close(CLOSE_CODES.internalError);
      });
    });
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    this.channels.clear();
  }

  private async subscribe(socket: WebSocket, typedToken: string): Promise<void> {
    const grant = await findDisplayGrant(this.context, typedToken);
    if (socket.readyState !== socket.OPEN) return;
    if (!grant) {
      socket.close(REVOKED_CLOSE_CODE);
      return;
    }
    const { huntId, token } = grant;
    const channel = this.channels.get(huntId) ?? new DisplayChannel(this.context, huntId);
    this.channels.set(huntId, channel);
    channel.tokens.set(socket, token);
    channel.markChanged();
    socket.on("close", () => {
      channel.tokens.delete(socket);
      if (channel.tokens.size === 0) this.channels.delete(huntId);
    });
  }

  private markAllChanged(): void {
    for (const channel of this.channels.values()) channel.markChanged();
  }
}
