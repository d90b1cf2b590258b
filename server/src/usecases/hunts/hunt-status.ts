import { generateCode, JOIN_CODE_LENGTH } from "../../domain/codes.js";
import { DomainError } from "../../domain/errors.js";
import {
  assertEnded,
  assertNotEnded,
  assertTimeWindow,
  type HuntView,
} from "../../domain/hunts.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import {
  findHuntByJoinCode,
  findHuntSummary,
  lockJoinCode,
  updateHunt,
} from "../../repositories/hunts.js";
import { countTasks } from "../../repositories/tasks.js";
import { lockOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { changeHunt } from "./change-hunt.js";
import { getHunt } from "./read-hunts.js";

/** Returns an unused join code, which stays reserved until `transaction` ends. */
export async function reserveJoinCode(transaction: Transaction): Promise<string> {
  const joinCode = generateCode(JOIN_CODE_LENGTH);
  await lockJoinCode(transaction, joinCode);
  const isTaken = (await findHuntByJoinCode(transaction, joinCode)) !== undefined;
  return isTaken ? reserveJoinCode(transaction) : joinCode;
}

export function launchHunt(context: Context, actor: Actor, huntId: string): Promise<HuntView> {
  return changeHunt(context, actor, huntId, async (hunt, transaction) => {
    if (hunt.status === "launched") return hunt;
    if ((await countTasks(transaction, huntId)) === 0) {
      throw new DomainError("no_tasks", "A hunt needs at least one task to launch");
    }
    assertTimeWindow(hunt);
    assertNotEnded(hunt, context.clock.getTime());
    const joinCode = hunt.joinCode ?? (await reserveJoinCode(transaction));
    return { ...hunt, status: "launched", joinCode };
  });
}

export function returnHuntToDraft(
  context: Context,
  actor: Actor,
  huntId: string,
): Promise<HuntView> {
  return changeHunt(context, actor, huntId, async (hunt, transaction) => {
    await lockCompetitors(transaction, huntId);
    if ((await findHuntSummary(transaction, huntId))?.hasCompletions) {
      throw new DomainError("hunt_has_completions", "A task has already been completed");
    }
    return { ...hunt, status: "draft" };
  });
}

export function archiveHunt(context: Context, actor: Actor, huntId: string): Promise<HuntView> {
  return changeHunt(context, actor, huntId, (hunt) => {
    assertEnded(hunt, context.clock.getTime());
    return { ...hunt, status: "archived" };
  });
}

/** Makes an archived hunt editable again. It stays ended. Any other hunt is returned unchanged. */
export async function unarchiveHunt(
  context: Context,
  actor: Actor,
  huntId: string,
): Promise<HuntView> {
  await context.database.runTransaction(async (transaction) => {
    const hunt = await lockOrganizedHunt(transaction, actor, huntId);
    if (hunt.status === "archived") await updateHunt(transaction, { ...hunt, status: "launched" });
  });
  context.signals.publish({ topic: "hunt", huntId });
  return getHunt(context, actor, huntId);
}
