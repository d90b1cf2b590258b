import { type Dashboard, getActivityRange } from "../../domain/dashboard.js";
import { getDashboardCounts } from "../../repositories/dashboard.js";
import { requireOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";

export async function getDashboard(
  { clock, database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Dashboard> {
  const hunt = await requireOrganizedHunt(database, actor, huntId);
  const range = getActivityRange(hunt, clock.getTime());
  const { bucketCounts, ...counts } = await getDashboardCounts(database, huntId, range);
  const { startsAt, bucketMs } = range;
  return { ...counts, activity: { startsAt, bucketMs, completionCounts: bucketCounts } };
}
