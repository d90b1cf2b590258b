import { requireFound } from "../../domain/errors.js";
import type { User } from "../../domain/users.js";
import { listPlayedHuntIds } from "../../repositories/participants.js";
import { findUser, updateUser } from "../../repositories/users.js";
import type { Actor, Context } from "../context.js";
import { assertAttachable } from "../media/attach-media.js";
import { removeUnusedMedia } from "../media/remove-media.js";

export async function getProfile({ database }: Context, actor: Actor): Promise<User> {
  return requireFound(await findUser(database, actor.userId), "user");
}

export async function editProfile(
  context: Context,
  actor: Actor,
  changes: Partial<Pick<User, "displayName" | "avatarKey">>,
): Promise<User> {
  const { database, signals } = context;
  const previousUser = await getProfile(context, actor);
  const user = { ...previousUser, ...changes };
  await assertAttachable(database, actor, user.avatarKey, previousUser.avatarKey);
  await updateUser(database, user);

  await removeUnusedMedia(context, [previousUser.avatarKey]);
  for (const huntId of await listPlayedHuntIds(database, actor.userId)) {
    signals.publish({ topic: "scores", huntId });
  }
  return user;
}
