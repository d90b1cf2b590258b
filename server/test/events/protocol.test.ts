import { describe, expect, test } from "vitest";

import { createLaunchedHunt, createPlayer, createReward, createTask } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { connectUser, openSocket, subscribeToHunt } from "../support/test-socket.js";
import { createUser } from "../support/test-user.js";

const server = await setUpTestServer();

describe("connection", () => {
  test("an unknown token closes with 4401", async () => {
    const socket = await openSocket(server);
    socket.send({ type: "authenticate", token: "unknown" });
    expect(await socket.closeCode).toBe(4401);
  });

  test.each([
    ["a message before authentication", { type: "ping" }, 1008],
    ["malformed JSON", "{", 1008],
    ["an unknown type", { type: "launch" }, 1008],
    ["an oversized frame", "a".repeat(2000), 1009],
  ])("%s closes the socket", async (_name, message, expectedCode) => {
    const socket = await openSocket(server);
    socket.send(message);
    expect(await socket.closeCode).toBe(expectedCode);
  });

  test("a ping is answered with the server's time", async () => {
    const socket = await connectUser(await createUser(server));
    socket.send({ type: "ping" });
    expect((await socket.waitForMessage("pong")).serverTime).toBe(
      Date.parse("2030-06-01T09:30:00Z"),
    );
  });
});

describe("access", () => {
  test("a non-member is unsubscribed without any event", async () => {
    const { hunt } = await createLaunchedHunt(server);
    const socket = await connectUser(await createUser(server));
    socket.send({ type: "subscribe", huntId: hunt.id });
    await socket.waitForMessage("unsubscribed");
    expect(socket.messages.map(({ type }) => type)).toEqual(["authenticated", "unsubscribed"]);
  });

  test("deleting the hunt unsubscribes its players", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const socket = await subscribeToHunt(await createPlayer(server, hunt), hunt);
    await organizer.fetchJson("DELETE", `/hunts/${hunt.id}`);
    expect(await socket.waitForMessage("unsubscribed")).toEqual({
      type: "unsubscribed",
      huntId: hunt.id,
    });
  });

  test("switching teams makes the client refetch", async () => {
    const { hunt } = await createLaunchedHunt(server, { hunt: { teamMode: true } });
    const player = await createPlayer(server, hunt, { teamName: "Owls" });
    const socket = await subscribeToHunt(player, hunt);
    await player.fetchJson("PUT", `/hunts/${hunt.id}/team`, { teamName: "Foxes" });
    expect(await socket.waitForMessage("subscribed")).toEqual({
      type: "subscribed",
      huntId: hunt.id,
    });
  });
});

describe("content", () => {
  test("a schedule edit reaches a player, without the join code", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const socket = await subscribeToHunt(await createPlayer(server, hunt), hunt);
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { endsAt: "2030-06-01T12:00:00Z" });
    expect((await socket.waitForMessage("hunt")).hunt).toMatchObject({
      endsAt: "2030-06-01T12:00:00.000Z",
      joinCode: null,
    });
  });

  test("a new task reaches a player without its answers", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const socket = await subscribeToHunt(await createPlayer(server, hunt), hunt);
    await createTask(organizer, hunt, { title: "Bridge", answers: ["Rialto"] });
    expect((await socket.waitForMessage("tasks")).items).toMatchObject([{ title: "Bridge" }]);
    expect(JSON.stringify(socket.messages)).not.toMatch(/rialto/i);
  });

  test("a new reward reaches a player", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const socket = await subscribeToHunt(await createPlayer(server, hunt), hunt);
    await createReward(organizer, hunt, { name: "Mug", topRank: 1 });
    expect((await socket.waitForMessage("rewards")).items).toMatchObject([{ name: "Mug" }]);
  });

  test("a join reaches the organizer as the participant count", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const socket = await subscribeToHunt(organizer, hunt);
    await createPlayer(server, hunt);
    expect((await socket.waitForMessage("hunt")).hunt.participantCount).toBe(1);
  });
});

test("a hunt event holds the same fields as the hunt's response", async () => {
  const { hunt, organizer } = await createLaunchedHunt(server);
  const socket = await subscribeToHunt(organizer, hunt);
  const editedHunt = await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { title: "Renamed" });
  const message = await socket.waitForMessage("hunt", (event) => event.hunt.title === "Renamed");
  expect(message.hunt).toEqual(editedHunt);
});
