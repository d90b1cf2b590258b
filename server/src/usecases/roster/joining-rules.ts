import type { AuditEvent } from "../../domain/audit.js";
import { assertLaunched, type HuntView, type JoiningRules } from "../../domain/hunts.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import type { Actor, Context } from "../context.js";
import { changeHunt } from "../hunts/change-hunt.js";
import { reserveJoinCode } from "../hunts/hunt-status.js";

function listRuleEvents(
  previous: JoiningRules,
  rules: JoiningRules,
): Pick<AuditEvent, "action" | "detail">[] {
  const events: Pick<AuditEvent, "action" | "detail">[] = [];
  if (rules.isJoiningClosed !== previous.isJoiningClosed) {
    events.push({ action: rules.isJoiningClosed ? "joining_closed" : "joining_opened" });
  }
  if (rules.maxTeamSize !== previous.maxTeamSize) {
    events.push({ action: "team_size_changed", detail: rules.maxTeamSize?.toString() });
  }
  if (rules.requiresPreparedTeam !== previous.requiresPreparedTeam) {
    events.push({
      action: rules.requiresPreparedTeam ? "prepared_teams_required" : "new_teams_allowed",
    });
  }
  return events;
}

/** A team that is already larger than a new `maxTeamSize` keeps its members. */
export function editJoiningRules(
  context: Context,
  actor: Actor,
  huntId: string,
  changes: Partial<JoiningRules>,
): Promise<HuntView> {
  return changeHunt(context, actor, huntId, async (previousHunt, transaction) => {
    const hunt = { ...previousHunt, ...changes };
    const now = context.clock.getTime();
    for (const event of listRuleEvents(previousHunt, hunt)) {
      await insertAuditEntry(transaction, actor.userId, { ...event, huntId }, now);
    }
    return hunt;
  });
}

export function replaceJoinCode(context: Context, actor: Actor, huntId: string): Promise<HuntView> {
  return changeHunt(context, actor, huntId, async (hunt, transaction) => {
    assertLaunched(hunt);
    const event = { huntId, action: "join_code_replaced" } as const;
    await insertAuditEntry(transaction, actor.userId, event, context.clock.getTime());
    return { ...hunt, joinCode: await reserveJoinCode(transaction) };
  });
}
