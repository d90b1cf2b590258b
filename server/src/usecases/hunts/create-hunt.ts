import {
  copyTasks,
  getCopyTimeWindow,
  getCopyTitle,
  MAX_HUNT_TITLE_LENGTH,
} from "../../domain/drafts.js";
import type { HuntView } from "../../domain/hunts.js";
import type { RewardContent } from "../../domain/rewards.js";
import type { TaskContent } from "../../domain/tasks.js";
import type { Transaction } from "../../repositories/database.js";
import { insertHunt } from "../../repositories/hunts.js";
import { insertOrganizer } from "../../repositories/organizers.js";
import { insertRewards, listRewards } from "../../repositories/rewards.js";
import { listTasks } from "../../repositories/tasks.js";
import { lockOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { createOnce, type RepeatableRequest } from "../create-once.js";
import { assertAttachable } from "../media/attach-media.js";
import { appendTasks } from "../tasks/append-tasks.js";
import type { HuntContent } from "./edit-hunt.js";
import { getHunt } from "./read-hunts.js";

type HuntInput = Pick<HuntContent, "title" | "startsAt" | "endsAt"> & Partial<HuntContent>;

interface Draft {
  hunt: HuntInput;
  tasks: (TaskContent & { id?: string })[];
  rewards: RewardContent[];
}

const DEFAULT_CONTENT = {
  description: "",
  format: "hunt",
  teamMode: false,
  hasLeaderboard: true,
  hasPhotoStream: true,
  logoKey: null,
  backgroundKey: null,
} as const;

/** Stores the draft that `buildDraft` returns, with the actor as its owner and only member. */
export async function createDraft(
  context: Context,
  actor: Actor,
  { clientId }: RepeatableRequest,
  buildDraft: (transaction: Transaction) => Draft | Promise<Draft>,
): Promise<HuntView> {
  const now = context.clock.getTime();
  const { huntId } = await context.database.runTransaction(async (transaction) => {
    const { hunt, tasks, rewards } = await buildDraft(transaction);
    return createOnce(transaction, actor, clientId, async () => {
      const content = { ...DEFAULT_CONTENT, ...hunt, ownerId: actor.userId, createdAt: now };
      const { id } = await insertHunt(transaction, content);
      await insertOrganizer(transaction, { huntId: id, userId: actor.userId, joinedAt: now });
      await appendTasks(transaction, id, tasks);
      await insertRewards(transaction, { huntId: id, createdAt: now }, rewards);
      return { huntId: id, resourceIds: [id] };
    });
  });
  return getHunt(context, actor, huntId);
}

export function createHunt(
  context: Context,
  actor: Actor,
  { clientId, ...hunt }: HuntInput & RepeatableRequest,
): Promise<HuntView> {
  return createDraft(context, actor, { clientId }, async (transaction) => {
    await assertAttachable(transaction, actor, hunt.logoKey ?? null);
    await assertAttachable(transaction, actor, hunt.backgroundKey ?? null);
    return { hunt, tasks: [], rewards: [] };
  });
}

/** The copy shares the original's media keys, and a file is removed only with its last reference. */
export function duplicateHunt(
  context: Context,
  actor: Actor,
  huntId: string,
  request: RepeatableRequest,
): Promise<HuntView> {
  return createDraft(context, actor, request, async (transaction) => {
    const original = await lockOrganizedHunt(transaction, actor, huntId);
    return {
      hunt: {
        ...original,
        ...getCopyTimeWindow(original, context.clock.getTime()),
        title: getCopyTitle(original.title, MAX_HUNT_TITLE_LENGTH),
      },
      tasks: copyTasks(await listTasks(transaction, huntId), original),
      rewards: await listRewards(transaction, huntId),
    };
  });
}
