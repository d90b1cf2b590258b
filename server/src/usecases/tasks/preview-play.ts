import { requireFound } from "../../domain/errors.js";
import { type Preview, type PreviewAction, replayActions } from "../../domain/preview.js";
import { findHunt } from "../../repositories/hunts.js";
import { listTasks } from "../../repositories/tasks.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";

/** Plays `actions` as a new player would, whatever the hunt's status and time. Writes nothing. */
export async function previewPlay(
  { database }: Context,
  actor: Actor,
  huntId: string,
  actions: PreviewAction[],
): Promise<Preview> {
  await requireOrganizer(database, actor, huntId);
  const { format } = requireFound(await findHunt(database, huntId), "hunt");
  return replayActions(await listTasks(database, huntId), format, actions);
}
