import { normalizeAnswer } from "../../domain/answers.js";
import { DomainError } from "../../domain/errors.js";
import { insertCompetitor, lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { findTeamByName } from "../../repositories/teams.js";

interface TeamChoice {
  huntId: string;
  teamName: string | undefined;
  joinedAt: Date;
  /** The participant's present team, which admits them even when it is closed. */
  currentTeamId?: string;
}

/** Returns the id of the named team, which is created if it is new. The hunt must be locked. */
export async function enterTeam(
  transaction: Transaction,
  { huntId, teamName = "", joinedAt, currentTeamId }: TeamChoice,
): Promise<string> {
  const normalizedTeamName = normalizeAnswer(teamName);
  if (normalizedTeamName === "") {
    throw new DomainError("team_name_required", "teamName is required in team mode");
  }
  const team = await findTeamByName(transaction, huntId, normalizedTeamName);
  if (!team)
    return insertCompetitor(transaction, { huntId, teamName, normalizedTeamName, joinedAt });
  // A team whose members have all left has nobody to reopen it.
  if (team.isClosed && team.memberCount > 0 && team.id !== currentTeamId) {
    throw new DomainError("team_closed", "The team is closed to newcomers");
  }
  await lockCompetitors(transaction, huntId, [team.id]);
  return team.id;
}
