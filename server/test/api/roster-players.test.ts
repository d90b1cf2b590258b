import { describe, expect, test } from "vitest";

import { settleDueWinners } from "../../src/usecases/rewards/winners.js";
import {
  completeTask,
  createLaunchedHunt,
  createReward,
  getProgress,
  getRanking,
  joinHunt,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import {
  addPlayer,
  createTeamGame,
  fetchAsOwner,
  getLatestAuditEntry,
  type JoinedPlayer,
  listGrantedRewardNames,
  listTeamSizes,
} from "../support/roster.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

/** A solo hunt in which Ana has scored 100 and earned the Sticker. */
async function createSoloGame(): Promise<LaunchedHunt & { ana: JoinedPlayer }> {
  const game = await createLaunchedHunt(server);
  await createReward(game.organizer, game.hunt, { name: "Sticker", thresholdPoints: 100 });
  const ana = await addPlayer(game, "Ana");
  await completeTask(ana.user, game.task);
  return { ...game, ana };
}

function renamePlayer(
  game: LaunchedHunt,
  player: JoinedPlayer,
  displayName: string | null,
): Promise<void> {
  return fetchAsOwner(game, "PUT", `/participants/${player.participantId}/name`, { displayName });
}

function movePlayer(game: LaunchedHunt, player: JoinedPlayer, teamId: string): Promise<void> {
  return fetchAsOwner(game, "PUT", `/participants/${player.participantId}/team`, { teamId });
}

function setRemoved(game: LaunchedHunt, player: JoinedPlayer, isRemoved: boolean): Promise<void> {
  return fetchAsOwner(game, "PUT", `/participants/${player.participantId}/removal`, { isRemoved });
}

function setDisqualified(
  game: LaunchedHunt,
  { competitorId }: JoinedPlayer,
  isDisqualified: boolean,
): Promise<void> {
  const path = `/competitors/${competitorId}/disqualification`;
  return fetchAsOwner(game, "PUT", path, { isDisqualified, reason: "Took a taxi" });
}

function leaveHunt({ hunt }: LaunchedHunt, { user }: JoinedPlayer): Promise<void> {
  return user.fetchJson("POST", `/hunts/${hunt.id}/leave`);
}

describe("renaming a player", () => {
  test("changes the leaderboard, and not the account", async () => {
    const game = await createSoloGame();
    await renamePlayer(game, game.ana, "Ana B.");
    expect(await getRanking(game.organizer, game.hunt)).toEqual([["Ana B.", 100]]);
    expect(await game.ana.user.fetchJson("GET", "/me")).toMatchObject({ displayName: "Ana" });
  });

  test("is undone by a null name", async () => {
    const game = await createSoloGame();
    await renamePlayer(game, game.ana, "Ana B.");
    await renamePlayer(game, game.ana, null);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([["Ana", 100]]);
  });

  test("does not outlive the account", async () => {
    const game = await createSoloGame();
    await renamePlayer(game, game.ana, "Ana B.");
    await game.ana.user.fetchJson("DELETE", "/me");
    expect(await getRanking(game.organizer, game.hunt)).toEqual([["Deleted player", 100]]);
  });
});

describe("moving a player", () => {
  test("takes their points and rewards from the old team to the new one", async () => {
    const game = await createTeamGame(server);
    await createReward(game.organizer, game.hunt, { name: "Sticker", thresholdPoints: 100 });
    await completeTask(game.ana.user, game.task);
    await movePlayer(game, game.ana, game.cy.competitorId);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([["Owls", 100]]);
    expect(
      await Promise.all(
        [game.ana, game.ben, game.cy].map(({ user }) => listGrantedRewardNames(user, game.hunt)),
      ),
    ).toEqual([["Sticker"], [], ["Sticker"]]);
  });

  test("keeps the cost of a hint that their completion used", async () => {
    const game = await createTeamGame(server, { hint: "Look up", hintCost: 20 });
    await game.ben.user.fetchJson("POST", `/tasks/${game.task.id}/open-hint`);
    await completeTask(game.ana.user, game.task);
    await movePlayer(game, game.ana, game.cy.competitorId);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([["Owls", 80]]);
  });

  test("deletes the team that it empties", async () => {
    const game = await createTeamGame(server);
    await movePlayer(game, game.cy, game.ana.competitorId);
    expect(await listTeamSizes(game)).toEqual([["Foxes", 3]]);
  });

  test("is refused for a full team", async () => {
    const game = await createTeamGame(server);
    await fetchAsOwner(game, "PATCH", "/joining-rules", { maxTeamSize: 2 });
    await expect(movePlayer(game, game.cy, game.ana.competitorId)).rejects.toThrow("team_full");
  });

  test("is refused for a team of another hunt", async () => {
    const [game, otherGame] = [await createTeamGame(server), await createTeamGame(server)];
    await expect(movePlayer(game, game.cy, otherGame.ana.competitorId)).rejects.toThrow(
      "not_found",
    );
  });

  test("makes former teammates read the hunt again", async () => {
    const game = await createTeamGame(server);
    const socket = await subscribeToHunt(game.ben.user, game.hunt);
    await movePlayer(game, game.ana, game.cy.competitorId);
    expect(await socket.waitForMessage("subscribed")).toMatchObject({ huntId: game.hunt.id });
  });
});

describe("removing a player", () => {
  test("takes them off the leaderboard and out of the count", async () => {
    const game = await createSoloGame();
    await setRemoved(game, game.ana, true);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([]);
    expect(await fetchAsOwner(game, "GET", "")).toMatchObject({ participantCount: 0 });
  });

  test("leaves their points with their team", async () => {
    const game = await createTeamGame(server);
    await completeTask(game.ana.user, game.task);
    await setRemoved(game, game.ana, true);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([["Foxes", 100]]);
  });

  test("stops them from joining again", async () => {
    const game = await createSoloGame();
    await setRemoved(game, game.ana, true);
    await expect(joinHunt(game.ana.user, game.hunt)).rejects.toThrow("participant_removed");
  });

  test("ends their live events", async () => {
    const game = await createSoloGame();
    const socket = await subscribeToHunt(game.ana.user, game.hunt);
    await setRemoved(game, game.ana, true);
    expect(await socket.waitForMessage("unsubscribed")).toMatchObject({ huntId: game.hunt.id });
  });

  test("ends their access to the hunt's media", async () => {
    const game = await createSoloGame();
    const key = await uploadImage(game.organizer);
    await fetchAsOwner(game, "PATCH", "", { logoKey: key });
    expect(getOutcome(await game.ana.user.sendRequest("GET", `/media/${key}`))).toBe("200");
    await setRemoved(game, game.ana, true);
    expect(getOutcome(await game.ana.user.sendRequest("GET", `/media/${key}`))).toBe(
      "404 media_not_found",
    );
  });

  test("is undone with their score and rewards", async () => {
    const game = await createSoloGame();
    await setRemoved(game, game.ana, true);
    await setRemoved(game, game.ana, false);
    expect(await getRanking(game.ana.user, game.hunt)).toEqual([["Ana", 100]]);
    expect(await listGrantedRewardNames(game.ana.user, game.hunt)).toEqual(["Sticker"]);
  });
});

describe("disqualifying", () => {
  test("withdraws the rank and the rewards, and tells the player", async () => {
    const game = await createSoloGame();
    await setDisqualified(game, game.ana, true);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([]);
    expect(await listGrantedRewardNames(game.ana.user, game.hunt)).toEqual([]);
    expect(await getProgress(game.ana.user, game.hunt)).toMatchObject({ isDisqualified: true });
  });

  test("after the end passes the prize to the next team", async () => {
    const game = await createTeamGame(server);
    await createReward(game.organizer, game.hunt, { name: "Cup", topRank: 1 });
    await completeTask(game.ana.user, game.task);
    await completeTask(game.cy.user, game.task, { completedAt: "2030-06-01T10:00:00Z" });
    server.clock.setTime("2030-06-01T11:00:00Z");
    await settleDueWinners(server.context);
    await setDisqualified(game, game.ana, true);
    expect(await listGrantedRewardNames(game.cy.user, game.hunt)).toEqual(["Cup"]);
  });

  test("is recorded with its reason", async () => {
    const game = await createTeamGame(server);
    await setDisqualified(game, game.ana, true);
    expect(await getLatestAuditEntry(game)).toMatchObject({
      action: "competitor_disqualified",
      actorName: "Olga",
      subject: "Foxes",
      reason: "Took a taxi",
    });
  });
});

describe("leaving", () => {
  test("takes a solo player off the leaderboard", async () => {
    const game = await createSoloGame();
    await leaveHunt(game, game.ana);
    expect(await getRanking(game.organizer, game.hunt)).toEqual([]);
  });

  test("and joining again returns the same participant with their score", async () => {
    const game = await createSoloGame();
    await leaveHunt(game, game.ana);
    expect(await joinHunt(game.ana.user, game.hunt)).toMatchObject({ id: game.ana.participantId });
    expect(await getRanking(game.ana.user, game.hunt)).toEqual([["Ana", 100]]);
  });

  test("frees a seat, so that a team which filled up refuses the return", async () => {
    const game = await createTeamGame(server);
    await fetchAsOwner(game, "PATCH", "/joining-rules", { maxTeamSize: 2 });
    await leaveHunt(game, game.ana);
    await addPlayer(game, "Dee", "Foxes");
    await expect(joinHunt(game.ana.user, game.hunt)).rejects.toThrow("team_full");
  });

  test("and joining again earns a latecomer none of the team's rewards", async () => {
    const game = await createTeamGame(server);
    await createReward(game.organizer, game.hunt, { name: "Sticker", thresholdPoints: 100 });
    await completeTask(game.ana.user, game.task);
    const dee = await addPlayer(game, "Dee", "Foxes");
    await leaveHunt(game, dee);
    await joinHunt(dee.user, game.hunt);
    expect(await listGrantedRewardNames(dee.user, game.hunt)).toEqual([]);
  });

  test("keeps team mode locked", async () => {
    const game = await createSoloGame();
    await leaveHunt(game, game.ana);
    await expect(fetchAsOwner(game, "PATCH", "", { teamMode: true })).rejects.toThrow(
      "team_mode_locked",
    );
  });

  test("is refused after the end", async () => {
    const game = await createSoloGame();
    server.clock.setTime("2030-06-01T11:00:00Z");
    await expect(leaveHunt(game, game.ana)).rejects.toThrow("hunt_ended");
  });
});
