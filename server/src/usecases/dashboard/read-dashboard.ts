import { type Dashboard, getActivityRange } from "../../domain/dashboard.js";
import { requireFound } from "../../domain/errors.js";
import { getDashboardCounts } from "../../repositories/dashboard.js";
import { findHunt } from "../../repositories/hunts.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";

export async function getDashboard(
  { clock, database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Dashboard> {
  await requireOrganizer(database, actor, huntId);
  const hunt = requireFound(await findHunt(database, huntId), "hunt");
  const range = getActivityRange(hunt, clock.getTime());
  const { bucketCounts, ...counts } = await getDashboardCounts(database, huntId, range);
  const { startsAt, bucketMs } = range;
  return { ...counts, activity: { startsAt, bucketMs, completionCounts: bucketCounts } };
}
