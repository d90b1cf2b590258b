import { DomainError } from "../../domain/errors.js";
import type { Hunt } from "../../domain/hunts.js";
import { assertTeamHasRoom, normalizeTeamName } from "../../domain/participants.js";
import { insertCompetitor, lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { findTeamByName } from "../../repositories/teams.js";

interface TeamChoice {
  hunt: Hunt;
  teamName: string | undefined;
  joinedAt: Date;
  /** The participant's present team, which admits them whatever the rules. */
  currentTeamId?: string;
}

/** Returns the id of the named team, which is created if it is new. The hunt must be locked. */
export async function enterTeam(
  transaction: Transaction,
  { hunt, teamName = "", joinedAt, currentTeamId }: TeamChoice,
): Promise<string> {
  const huntId = hunt.id;
  const normalizedTeamName = normalizeTeamName(teamName);
  const team = await findTeamByName(transaction, huntId, normalizedTeamName);
  if (team && team.id === currentTeamId) return team.id;
  if (hunt.requiresPreparedTeam && !team?.isPrepared) {
    throw new DomainError("prepared_team_required", "teamName must name a prepared team");
  }
  if (!team)
    return insertCompetitor(transaction, { huntId, teamName, normalizedTeamName, joinedAt });
  // A team whose members have all left has nobody to reopen it.
  if (team.isDisqualified || (team.isClosed && team.memberCount > 0)) {
    throw new DomainError("team_closed", "The team is closed to newcomers");
  }
  assertTeamHasRoom(hunt, team);
  await lockCompetitors(transaction, huntId, [team.id]);
  return team.id;
}
