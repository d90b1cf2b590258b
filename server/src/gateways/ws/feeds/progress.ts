import { groupBy } from "../../../domain/collections.js";
import type { CompetitorVersion } from "../../../repositories/competitor-versions.js";
import { listProgressCompletions } from "../../../repositories/completions.js";
import type { Queryable } from "../../../repositories/database.js";
import { listGrants } from "../../../repositories/grants.js";
import { listPlayedTasks } from "../../../repositories/tasks.js";
import { listTeamsById } from "../../../repositories/teams.js";
import type { Subscriber } from "../subscribers.js";
import { pushPlayedTasks } from "./task-feed.js";

/** `afterVersion` is the version that the competitor's subscribers have already received. */
export interface CompetitorChange extends CompetitorVersion {
  isTeam: boolean;
  score: number;
}

/** Sends the members of each changed competitor its score, team, newer completions and grants. */
export async function pushProgress(
  database: Queryable,
  huntId: string,
  subscribers: Subscriber[],
  allChanges: CompetitorChange[],
): Promise<void> {
  const changedIds = new Set<string | null>(allChanges.map(({ id }) => id));
  const members = groupBy(
    subscribers.filter(({ membership }) => changedIds.has(membership.competitorId)),
    ({ membership }) => membership.competitorId,
  );
  const changes = allChanges.filter(({ id }) => members.has(id));
  if (changes.length === 0) return;

  const participantIds = changes
    .flatMap(({ id }) => members.get(id) ?? [])
    .flatMap(({ membership }) => membership.participantId ?? []);
  const teamIds = changes.filter(({ isTeam }) => isTeam).map(({ id }) => id);
  const [completionRows, teamRows, grantRows, playedTasks] = await Promise.all([
    listProgressCompletions(database, changes),
    teamIds.length > 0 ? listTeamsById(database, teamIds) : [],
    listGrants(database, participantIds),
    listPlayedTasks(database, huntId, changes),
  ]);
  const completions = groupBy(completionRows, ({ competitorId }) => competitorId);
  const teams = new Map(teamRows.map((team) => [team.id, team]));
  const grants = groupBy(grantRows, ({ participantId }) => participantId);

  for (const { id, score } of changes) {
    for (const { connection, membership } of members.get(id) ?? []) {
      const participantId = membership.participantId ?? "";
      connection.send({
        type: "progress",
        huntId,
        score,
        team: teams.get(id) ?? null,
        completions: (completions.get(id) ?? []).map(
          ({ competitorId, ...completion }) => completion,
        ),
        grants: grants.get(participantId) ?? [],
      });
    }
  }
  await pushPlayedTasks(database, huntId, members, playedTasks);
}
