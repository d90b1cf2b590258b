import { describe, expect, test } from "vitest";

import { settleDueWinners } from "../../src/usecases/rewards/winners.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { getInbox, listNotificationKinds } from "../support/notifications.js";
import { setUpTestServer } from "../support/test-server.js";
import { getOutcome, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

/** Ana earns each named reward, a minute after the previous one. */
async function earnRewards(...names: string[]): Promise<LaunchedHunt & { ana: TestUser }> {
  const launchedHunt = await createLaunchedHunt(server);
  const { organizer, hunt, task } = launchedHunt;
  const ana = await createPlayer(server, hunt);
  await completeTask(ana, task);
  for (const [index, name] of names.entries()) {
    server.clock.setTime(`2030-06-01T09:4${index}:00Z`);
    await createReward(organizer, hunt, { name, thresholdPoints: 100 });
  }
  return { ...launchedHunt, ana };
}

describe("the inbox", () => {
  test("pages from newest to oldest", async () => {
    const { ana } = await earnRewards("Pin", "Mug", "Cap");
    const firstPage = await getInbox(ana, "?limit=2");
    const secondPage = await getInbox(ana, `?limit=2&cursor=${firstPage.nextCursor}`);
    expect(firstPage).toMatchObject({ items: [{ text: "Cap" }, { text: "Mug" }], unreadCount: 3 });
    expect(secondPage).toMatchObject({ items: [{ text: "Pin" }], nextCursor: null });
  });

  test("refuses a malformed cursor", async () => {
    const { ana } = await earnRewards();
    const response = await ana.sendRequest("GET", "/notifications?cursor=nonsense");
    expect(getOutcome(response)).toBe("400 invalid_request");
  });

  test("marks one notification read", async () => {
    const { ana } = await earnRewards("Pin", "Mug");
    const { items } = await getInbox(ana);
    await ana.fetchJson("POST", `/notifications/${items[0]?.id}/read`);
    expect(await getInbox(ana)).toMatchObject({
      items: [{ isRead: true }, { isRead: false }],
      unreadCount: 1,
    });
  });

  test("marks all notifications read", async () => {
    const { ana } = await earnRewards("Pin", "Mug");
    await ana.fetchJson("POST", "/notifications/read");
    expect((await getInbox(ana)).unreadCount).toBe(0);
  });

  test("cannot be marked read by another user", async () => {
    const { ana, organizer } = await earnRewards("Pin");
    const { items } = await getInbox(ana);
    await organizer.fetchJson("POST", `/notifications/${items[0]?.id}/read`);
    await organizer.fetchJson("POST", "/notifications/read");
    expect((await getInbox(ana)).unreadCount).toBe(1);
  });

  test("loses the notifications of a deleted hunt", async () => {
    const { ana, organizer, hunt } = await earnRewards("Pin");
    await organizer.fetchJson("DELETE", `/hunts/${hunt.id}`);
    expect(await getInbox(ana)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });
});

describe("a reward", () => {
  test("notifies every member of the team that earns it", async () => {
    const { organizer, hunt, task } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    await createReward(organizer, hunt, { name: "Mug", thresholdPoints: 100 });
    const ana = await createPlayer(server, hunt, { teamName: "Owls" });
    const ben = await createPlayer(server, hunt, { teamName: "Owls" });
    const cleo = await createPlayer(server, hunt, { teamName: "Foxes" });
    await completeTask(ana, task);
    expect((await getInbox(ben)).items).toMatchObject([
      { kind: "reward_earned", text: "Mug", huntId: hunt.id, huntTitle: "Old Town Dash" },
    ]);
    expect(await listNotificationKinds(cleo)).toEqual([]);
  });

  test("does not notify again when its grant stays", async () => {
    const { organizer, hunt, ana } = await earnRewards();
    const reward = await createReward(organizer, hunt, { thresholdPoints: 100 });
    await organizer.fetchJson("PATCH", `/rewards/${reward.id}`, { thresholdPoints: 50 });
    expect(await listNotificationKinds(ana)).toEqual(["reward_earned"]);
  });

  test("loses its notification when the grant is withdrawn", async () => {
    const { organizer, task, ana } = await earnRewards("Pin");
    await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { points: 10 });
    expect(await listNotificationKinds(ana)).toEqual([]);
  });

  test("for a rank notifies the winner at the end", async () => {
    const { organizer, hunt, ana } = await earnRewards();
    await createReward(organizer, hunt, { topRank: 1 });
    server.clock.setTime("2030-06-01T11:00:00Z");
    await settleDueWinners(server.context);
    expect(await listNotificationKinds(ana)).toEqual(["reward_earned"]);
  });
});

test("late completions tell the organizer once that the winners are outdated", async () => {
  const { organizer, hunt, task } = await createLaunchedHunt(server);
  await createReward(organizer, hunt, { topRank: 1 });
  const players = [await createPlayer(server, hunt), await createPlayer(server, hunt)];
  server.clock.setTime("2030-06-01T11:05:00Z");
  for (const player of players) {
    await completeTask(player, task, { completedAt: "2030-06-01T10:50:00Z" });
  }
  expect(await listNotificationKinds(organizer)).toEqual(["winners_outdated"]);
});
