import type { WebSocket } from "@fastify/websocket";
import { Compile } from "typebox/compile";

import { DomainError } from "../../domain/errors.js";
import type { Context } from "../../usecases/context.js";
import { authenticateToken } from "../../usecases/sessions/authenticate.js";
import { ClientMessage } from "../schemas/events.js";
import { CLOSE_CODES, Connection } from "./connection.js";
import type { EventHub } from "./event-hub.js";

export const AUTHENTICATION_TIMEOUT_MS = 20_000;
const PING_INTERVAL_MS = 30_000;
const MAX_QUEUED_MESSAGES = 100;

const clientMessageValidator = Compile(ClientMessage);

function parseMessage(data: Buffer): ClientMessage | undefined {
  try {
    const message: unknown = JSON.parse(data.toString());
    return clientMessageValidator.Check(message) ? message : undefined;
  } catch {
    return undefined;
  }
}

function isOpen(socket: WebSocket): boolean {
  return socket.readyState === socket.OPEN;
}

/** Terminates `socket` when it leaves a protocol-level ping unanswered. */
export function watchLiveness(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  }, PING_INTERVAL_MS);
  socket.on("pong", () => (isPongPending = false));
  socket.on("close", () => clearInterval(timer));
}

/** Runs the event protocol on a new socket. */
export function serveSocket(
  context: Context,
  hub: EventHub,
  socket: WebSocket,
  ipAddress: string,
): void {
  let connection: Connection | undefined;
  // Messages are handled in order, so a client may subscribe without awaiting `authenticated`.
  let queue = Promise.resolve();
  let queuedCount = 0;
  const authenticationTimer = setTimeout(() => {
    socket.close(CLOSE_CODES.policyViolation, "No authenticate message");
  }, AUTHENTICATION_TIMEOUT_MS);

  async function handleMessage(message: ClientMessage | undefined): Promise<void> {
    if (!isOpen(socket)) return;
    if (message?.type === "authenticate" && !connection) {
      connection = new Connection(
        socket,
        await authenticateToken(context, message.token, ipAddress),
      );
      clearTimeout(authenticationTimer);
      // A socket that closed meanwhile emits no further `close`, and would stay registered.
      if (!isOpen(socket)) return;
      hub.connect(connection);
      connection.send({ type: "authenticated" });
    } else if (!message || !connection || message.type === "authenticate") {
      socket.close(CLOSE_CODES.policyViolation, "Invalid or unexpected message");
    } else if (message.type === "ping") {
      connection.send({ type: "pong", serverTime: context.clock.getTime().getTime() });
    } else if (message.type === "watchPhotos") {
      connection.photoWatch = { isStreamOpen: message.isStreamOpen, photoId: message.photoId };
      connection.send({ type: "watchingPhotos", ...connection.photoWatch });
    } else if (message.type === "watchLeaderboard") {
      hub.watchLeaderboard(connection, message.isOpen);
    } else if (message.type === "subscribe") {
      hub.subscribe(connection, message.huntId);
    } else {
      hub.unsubscribe(connection, message.huntId);
    }
  }

  function handleFailure(error: unknown): void {
    if (error instanceof DomainError && error.code === "unauthenticated") {
      socket.close(CLOSE_CODES.unauthenticated, error.message);
    } else {
      context.logger.error({ err: error }, "Handling a WebSocket message failed");
      socket.close(CLOSE_CODES.internalError);
    }
  }

  watchLiveness(socket);
  socket.on("message", (data: Buffer) => {
    if (queuedCount >= MAX_QUEUED_MESSAGES) {
      socket.close(CLOSE_CODES.policyViolation, "Too many messages");
      return;
    }
    queuedCount++;
    queue = queue
      .then(() => handleMessage(parseMessage(data)))
      .catch(handleFailure)
      .finally(() => queuedCount--);
  });
  socket.on("close", () => {
    clearTimeout(authenticationTimer);
    if (connection) hub.disconnect(connection);
  });
}
