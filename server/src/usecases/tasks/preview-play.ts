import { type Preview, type PreviewAction, replayActions } from "../../domain/preview.js";
import { listTasks } from "../../repositories/tasks.js";
import { requireOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";

/** Plays `actions` as a new player would, whatever the hunt's status and time. Writes nothing. */
export async function previewPlay(
  { database }: Context,
  actor: Actor,
  huntId: string,
  actions: PreviewAction[],
): Promise<Preview> {
  const { format } = await requireOrganizedHunt(database, actor, huntId);
  return replayActions(await listTasks(database, huntId), format, actions);
}
