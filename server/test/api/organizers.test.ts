import { describe, expect, test } from "vitest";

import { createLaunchedHunt } from "../support/fixtures.js";
import {
  addCoOrganizer,
  fetchAsOwner,
  getLatestAuditEntry,
  inviteOrganizer,
} from "../support/roster.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { createUser, getOutcome, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

async function enterCode(code: string, user?: TestUser): Promise<string> {
  const sender = user ?? (await createUser(server));
  return getOutcome(await sender.sendRequest("POST", "/organizers", { code }));
}

describe("an invitation code", () => {
  test("makes its user a co-organizer, however it is typed", async () => {
    const game = await createLaunchedHunt(server);
    const { code } = await inviteOrganizer(game);
    await enterCode(` ${code.toLowerCase()}-`, await createUser(server, "Cora"));
    expect(await fetchAsOwner(game, "GET", "/organizers")).toMatchObject({
      items: [
        { displayName: "Olga", isOwner: true },
        { displayName: "Cora", isOwner: false },
      ],
    });
  });

  test("admits one of several concurrent users", async () => {
    const { code } = await inviteOrganizer(await createLaunchedHunt(server));
    const outcomes = await Promise.all([enterCode(code), enterCode(code), enterCode(code)]);
    expect(outcomes.sort()).toEqual([
      "200",
      "404 unknown_invitation_code",
      "404 unknown_invitation_code",
    ]);
  });

  test("is not used up by someone who already organizes the hunt", async () => {
    const game = await createLaunchedHunt(server);
    const { code } = await inviteOrganizer(game);
    await enterCode(code, game.organizer);
    expect(await enterCode(code)).toBe("200");
  });

  test("expires after seven days", async () => {
    const { code } = await inviteOrganizer(await createLaunchedHunt(server));
    server.clock.setTime("2030-06-08T10:00:00Z");
    expect(await enterCode(code)).toBe("404 unknown_invitation_code");
  });

  test("can be revoked", async () => {
    const game = await createLaunchedHunt(server);
    const { id, code } = await inviteOrganizer(game);
    await fetchAsOwner(game, "DELETE", `/organizer-invitations/${id}`);
    expect(await enterCode(code)).toBe("404 unknown_invitation_code");
  });

  test("cannot be guessed more than 20 times", async () => {
    const user = await createUser(server);
    for (let index = 0; index < 20; index++) await enterCode("WRONG", user);
    expect(await enterCode("WRONG", user)).toBe("429 rate_limited");
  });

  test("counts towards the limit of 20 organizers", async () => {
    const game = await createLaunchedHunt(server);
    for (let index = 0; index < 19; index++) await inviteOrganizer(game);
    await expect(inviteOrganizer(game)).rejects.toThrow("organizer_limit_reached");
  });
});

test("removing a co-organizer ends their live events", async () => {
  const game = await createLaunchedHunt(server);
  const cora = await addCoOrganizer(game);
  const socket = await subscribeToHunt(cora, game.hunt);
  await fetchAsOwner(game, "DELETE", `/organizers/${cora.id}`);
  expect(await socket.waitForMessage("unsubscribed")).toMatchObject({ huntId: game.hunt.id });
});

test("a co-organizer can leave", async () => {
  const game = await createLaunchedHunt(server);
  const cora = await addCoOrganizer(game);
  await cora.fetchJson("DELETE", `/hunts/${game.hunt.id}/organizers/${cora.id}`);
  expect(getOutcome(await cora.sendRequest("GET", `/hunts/${game.hunt.id}`))).toBe("404 not_found");
});

test("the owner cannot leave", async () => {
  const game = await createLaunchedHunt(server);
  await expect(fetchAsOwner(game, "DELETE", `/organizers/${game.organizer.id}`)).rejects.toThrow(
    "forbidden",
  );
});

describe("a transfer", () => {
  test("passes the right to delete the hunt", async () => {
    const game = await createLaunchedHunt(server);
    const cora = await addCoOrganizer(game);
    await fetchAsOwner(game, "POST", "/transfer", { ownerId: cora.id });
    const path = `/hunts/${game.hunt.id}`;
    expect(getOutcome(await game.organizer.sendRequest("DELETE", path))).toBe("403 forbidden");
    expect(getOutcome(await cora.sendRequest("DELETE", path))).toBe("204");
  });

  test("is refused for someone who is not a co-organizer", async () => {
    const game = await createLaunchedHunt(server);
    const { id: ownerId } = await createUser(server);
    await expect(fetchAsOwner(game, "POST", "/transfer", { ownerId })).rejects.toThrow("not_found");
  });

  test("is recorded with the new owner's name", async () => {
    const game = await createLaunchedHunt(server);
    await fetchAsOwner(game, "POST", "/transfer", { ownerId: (await addCoOrganizer(game)).id });
    expect(await getLatestAuditEntry(game)).toMatchObject({
      action: "ownership_transferred",
      actorName: "Olga",
      playerName: "Cora",
    });
  });
});
