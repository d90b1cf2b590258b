import { requireFound } from "../../domain/errors.js";
import type { User } from "../../domain/users.js";
import { listPlayedHuntIds } from "../../repositories/participants.js";
import { findUser, lockUser, updateUser } from "../../repositories/users.js";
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
  const [previousUser, user] = await database.runTransaction(async (transaction) => {
    await lockUser(transaction, actor.userId);
    const previousUser = requireFound(await findUser(transaction, actor.userId), "user");
    const user = { ...previousUser, ...changes };
    await assertAttachable(transaction, actor, user.avatarKey, previousUser.avatarKey);
    await updateUser(transaction, user);
    return [previousUser, user];
  });

  await removeUnusedMedia(context, [previousUser.avatarKey]);
  for (const huntId of await listPlayedHuntIds(database, actor.userId)) {
    signals.publish({ topic: "scores", huntId });
  }
  return user;
}
