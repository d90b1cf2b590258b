import { once } from "node:events";

import { onTestFinished } from "vitest";
import { WebSocket } from "ws";

import type { ServerMessage } from "../../src/gateways/schemas/events.js";
import type { TestServer } from "./test-server.js";
import type { Json, TestUser } from "./test-user.js";

type Message = Json<typeof ServerMessage>;
type MessageOfType<Type extends Message["type"]> = Extract<Message, { type: Type }>;

/** A real WebSocket client, closed when the test ends. */
export class TestSocket {
  /** Everything received so far. */
  readonly messages: Message[] = [];
  readonly closeCode: Promise<number>;
  private readonly consumedMessages = new Set<Message>();

  constructor(private readonly socket: WebSocket) {
    socket.on("message", (data: Buffer) =>
      this.messages.push(JSON.parse(data.toString()) as Message),
    );
    this.closeCode = new Promise((resolve) => socket.on("close", resolve));
    onTestFinished(() => socket.terminate());
  }

  send(message: object | string): void {
    this.socket.send(typeof message === "string" ? message : JSON.stringify(message));
  }

  /** Resolves with the first matching message that no earlier call has returned. */
  async waitForMessage<Type extends Message["type"]>(
    type: Type,
    isMatch: (message: MessageOfType<Type>) => boolean = () => true,
  ): Promise<MessageOfType<Type>> {
    for (;;) {
      const match = this.messages
        .filter((message): message is MessageOfType<Type> => message.type === type)
        .find((message) => !this.consumedMessages.has(message) && isMatch(message));
      if (match) {
        this.consumedMessages.add(match);
        return match;
      }
      await once(this.socket, "message");
    }
  }
}

export async function openSocket(server: TestServer): Promise<TestSocket> {
  const socket = new WebSocket(`${server.origin.replace("http", "ws")}/api/v1/events`);
  const testSocket = new TestSocket(socket);
  await once(socket, "open");
  return testSocket;
}

export async function connectUser(user: TestUser, server = user.server): Promise<TestSocket> {
  const socket = await openSocket(server);
  socket.send({ type: "authenticate", token: user.token });
  await socket.waitForMessage("authenticated");
  return socket;
}

/** Subscribes, and consumes the `subscribed` message and the leaderboard snapshot. */
export async function subscribeToHunt(
  user: TestUser,
  hunt: { id: string },
  server = user.server,
): Promise<TestSocket> {
  const socket = await connectUser(user, server);
  socket.send({ type: "subscribe", huntId: hunt.id });
  await socket.waitForMessage("subscribed");
  await socket.waitForMessage("leaderboard");
  return socket;
}
