import sql from "sql-template-tag";
import { expect, test } from "vitest";

import { createLaunchedHunt, createPlayer, type HuntJson, joinHunt } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

async function getJoinOutcome(user: TestUser, joinCode: string | null): Promise<string> {
  return getOutcome(await user.sendRequest("POST", "/participants", { joinCode }));
}

async function setParticipantCount(hunt: HuntJson, participantCount: number): Promise<void> {
  await server.context.database.execute(
    sql`UPDATE hunts SET participant_count = ${participantCount} WHERE id = ${hunt.id}`,
  );
}

test("a code typed in lower case with spaces and a hyphen joins", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const typedCode = ` ${hunt.joinCode?.toLowerCase().replace(/^.../, "$&-") ?? ""} `;
  expect(await getJoinOutcome(await createUser(server), typedCode)).toBe("200");
});

test("a hunt can be joined before its start", async () => {
  const { hunt } = await createLaunchedHunt(server, { hunt: { startsAt: "2030-06-01T10:00:00Z" } });
  expect(await getJoinOutcome(await createUser(server), hunt.joinCode)).toBe("200");
});

test("an unknown code is refused", async () => {
  expect(await getJoinOutcome(await createUser(server), "UUUUUU")).toBe("404 unknown_join_code");
});

test("a hunt that returned to draft is not launched", async () => {
  const { hunt, organizer } = await createLaunchedHunt(server);
  await organizer.fetchJson("POST", `/hunts/${hunt.id}/return-to-draft`);
  expect(await getJoinOutcome(await createUser(server), hunt.joinCode)).toBe(
    "409 hunt_not_launched",
  );
});

test("a hunt cannot be joined at its end", async () => {
  const { hunt } = await createLaunchedHunt(server);
  server.clock.setTime("2030-06-01T11:00:00Z");
  expect(await getJoinOutcome(await createUser(server), hunt.joinCode)).toBe("409 hunt_ended");
});

test("a player can enter the code of their hunt after its end", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const player = await createPlayer(server, hunt);
  server.clock.setTime("2030-06-01T11:00:00Z");
  expect(await getJoinOutcome(player, hunt.joinCode)).toBe("200");
});

test("only its members can preview an ended hunt", async () => {
  const { organizer, hunt } = await createLaunchedHunt(server);
  const users = [organizer, await createPlayer(server, hunt), await createUser(server)];
  server.clock.setTime("2030-06-01T11:00:00Z");
  const responses = await Promise.all(
    users.map((user) => user.sendRequest("GET", `/join-codes/${hunt.joinCode ?? ""}`)),
  );
  expect(responses.map(getOutcome)).toEqual(["200", "200", "409 hunt_ended"]);
});

test("concurrent joins of one user return one participant", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const user = await createUser(server);
  const participants = await Promise.all([
    joinHunt(user, hunt),
    joinHunt(user, hunt),
    joinHunt(user, hunt),
  ]);
  expect(new Set(participants.map(({ id }) => id)).size).toBe(1);
});

test("of 10 concurrent joins at 4,999 participants, one succeeds", async () => {
  const { hunt } = await createLaunchedHunt(server);
  await setParticipantCount(hunt, 4999);
  const users = await Promise.all(Array.from({ length: 10 }, () => createUser(server)));
  const outcomes = await Promise.all(users.map((user) => getJoinOutcome(user, hunt.joinCode)));
  expect(outcomes.toSorted()).toEqual([
    "200",
    ...Array<string>(9).fill("409 participant_limit_reached"),
  ]);
});

test("a participant of a full hunt can enter its code again", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const player = await createPlayer(server, hunt);
  await setParticipantCount(hunt, 5000);
  expect(await getJoinOutcome(player, hunt.joinCode)).toBe("200");
});

test("the preview describes the hunt without joining it", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const user = await createUser(server);
  expect(await user.fetchJson("GET", `/join-codes/${hunt.joinCode ?? ""}`)).toMatchObject({
    title: "Old Town Dash",
    taskCount: 1,
    participantCount: 0,
    hasJoined: false,
  });
});

test("an account is limited to 20 failed lookups, also when they are concurrent", async () => {
  const user = await createUser(server);
  const outcomes = await Promise.all(
    Array.from({ length: 25 }, () => getJoinOutcome(user, "UUUUUU")),
  );
  expect(outcomes.filter((outcome) => outcome === "429 rate_limited")).toHaveLength(5);
});

test("one account's failed lookups do not limit another at the same address", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const guesser = await createUser(server);
  await Promise.all(Array.from({ length: 25 }, () => getJoinOutcome(guesser, "UUUUUU")));
  expect(await getJoinOutcome(await createUser(server), hunt.joinCode)).toBe("200");
});

test("successful lookups do not count toward the limit", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const user = await createUser(server);
  for (let index = 0; index < 25; index++) await joinHunt(user, hunt);
  expect(await getJoinOutcome(user, hunt.joinCode)).toBe("200");
});
