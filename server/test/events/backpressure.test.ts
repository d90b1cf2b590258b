import { once } from "node:events";

import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";

import { Connection } from "../../src/gateways/ws/connection.js";
import { setUpTestServer } from "../support/test-server.js";
import { openSocket } from "../support/test-socket.js";
import { createUser } from "../support/test-user.js";

const server = await setUpTestServer();

const ACTOR = { userId: "user", deviceId: "device", sessionId: "session", ipAddress: "127.0.0.1" };
const MEGABYTE_MESSAGE = JSON.stringify("x".repeat(1_000_000));

async function openSocketPair(): Promise<{ client: WebSocket; connection: Connection }> {
  const accepted = new Promise<Connection>((resolve) => {
    server.app.websocketServer.once("connection", (socket) =>
      resolve(new Connection(socket, ACTOR)),
    );
  });
  const client = new WebSocket(`${server.origin.replace("http", "ws")}/api/v1/events`);
  onTestFinished(() => client.terminate());
  await once(client, "open");
  return { client, connection: await accepted };
}

test("a client that stops reading is dropped", async () => {
  const { client, connection } = await openSocketPair();
  client.pause();
  for (let index = 0; index < 50; index++) connection.sendSerialized(MEGABYTE_MESSAGE);
  expect(connection.socket.readyState).toBe(WebSocket.CLOSING);
});

test("a client that keeps reading stays connected", async () => {
  const { client, connection } = await openSocketPair();
  for (let index = 0; index < 50; index++) {
    connection.sendSerialized(MEGABYTE_MESSAGE);
    await once(client, "message");
  }
  expect(connection.socket.readyState).toBe(WebSocket.OPEN);
});

test("a client with too many unhandled messages is closed", async () => {
  const { token } = await createUser(server);
  const socket = await openSocket(server);
  socket.send({ type: "authenticate", token });
  for (let index = 0; index < 500; index++) socket.send({ type: "ping" });
  expect(await socket.closeCode).toBe(1008);
});
