import { DomainError, requireFound } from "../../domain/errors.js";
import type { Hunt } from "../../domain/hunts.js";
import { LIMITS } from "../../domain/limits.js";
import { assertTeamMode, normalizeTeamName } from "../../domain/participants.js";
import type { RosterTeam } from "../../domain/roster.js";
import { deleteCompetitorIfEmpty, insertCompetitor } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { updateTeamName, updateTeamPrepared } from "../../repositories/roster-changes.js";
import { countPreparedTeams, findTeam, findTeamByName } from "../../repositories/teams.js";
import type { Actor, Context } from "../context.js";
import { changeRoster } from "./change-roster.js";

interface TeamKey {
  huntId: string;
  teamId: string;
}

export async function requireTeam(
  transaction: Transaction,
  hunt: Hunt,
  teamId: string,
): Promise<RosterTeam> {
  assertTeamMode(hunt);
  return requireFound(await findTeam(transaction, hunt.id, teamId), "team");
}

/** Returns the normalized `teamName`, or throws if a team other than `teamId` has it. */
async function requireUnusedName(
  transaction: Transaction,
  { huntId, teamId, teamName }: { huntId: string; teamId?: string; teamName: string },
): Promise<string> {
  const normalizedTeamName = normalizeTeamName(teamName);
  const team = await findTeamByName(transaction, huntId, normalizedTeamName);
  if (team && team.id !== teamId) {
    throw new DomainError("team_name_taken", "Another team of the hunt has this name");
  }
  return normalizedTeamName;
}

export function prepareTeam(
  context: Context,
  actor: Actor,
  huntId: string,
  teamName: string,
): Promise<void> {
  return changeRoster(context, actor, huntId, async (transaction, hunt, now) => {
    assertTeamMode(hunt);
    if ((await countPreparedTeams(transaction, huntId)) >= LIMITS.preparedTeamsPerHunt) {
      throw new DomainError(
        "team_limit_reached",
        `A hunt has at most ${LIMITS.preparedTeamsPerHunt} prepared teams`,
      );
    }
    const normalizedTeamName = await requireUnusedName(transaction, { huntId, teamName });
    const team = { huntId, teamName, normalizedTeamName, joinedAt: now };
    await updateTeamPrepared(transaction, await insertCompetitor(transaction, team), true);
    return { event: { action: "team_prepared", subject: teamName } };
  });
}

export function renameTeam(
  context: Context,
  actor: Actor,
  { huntId, teamId }: TeamKey,
  teamName: string,
): Promise<void> {
  return changeRoster(context, actor, huntId, async (transaction, hunt) => {
    const team = await requireTeam(transaction, hunt, teamId);
    if (team.name === teamName) return undefined;
    const normalizedTeamName = await requireUnusedName(transaction, { huntId, teamId, teamName });
    await updateTeamName(transaction, teamId, { teamName, normalizedTeamName });
    return {
      event: { action: "team_renamed", subject: team.name, detail: teamName },
      competitorIds: [teamId],
    };
  });
}

/** Deletes a team that has no participant of any status. */
export function deleteTeam(
  context: Context,
  actor: Actor,
  { huntId, teamId }: TeamKey,
): Promise<void> {
  return changeRoster(context, actor, huntId, async (transaction, hunt) => {
    const team = await requireTeam(transaction, hunt, teamId);
    await updateTeamPrepared(transaction, teamId, false);
    if (!(await deleteCompetitorIfEmpty(transaction, teamId))) {
      throw new DomainError("team_not_empty", "The team has present or former members");
    }
    return { event: { action: "team_deleted", subject: team.name } };
  });
}
