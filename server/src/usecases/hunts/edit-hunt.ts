import { DomainError } from "../../domain/errors.js";
import type { Hunt, HuntView } from "../../domain/hunts.js";
import { hasParticipants } from "../../repositories/participants.js";
import { deletePreparedTeams } from "../../repositories/teams.js";
import type { Actor, Context } from "../context.js";
import { assertAttachable } from "../media/attach-media.js";
import { changeHunt } from "./change-hunt.js";

export type HuntContent = Pick<
  Hunt,
  | "title"
  | "description"
  | "startsAt"
  | "endsAt"
  | "teamMode"
  | "logoKey"
  | "backgroundKey"
  | "format"
  | "hasLeaderboard"
  | "hasPhotoStream"
>;

/** Switching `teamMode` off deletes the prepared teams and resets the joining rules for teams. */
export function editHunt(
  context: Context,
  actor: Actor,
  huntId: string,
  changes: Partial<Omit<HuntContent, "format">>,
): Promise<HuntView> {
  return changeHunt(context, actor, huntId, async (previousHunt, transaction) => {
    const hunt = { ...previousHunt, ...changes };
    if (hunt.teamMode !== previousHunt.teamMode && (await hasParticipants(transaction, huntId))) {
      throw new DomainError("team_mode_locked", "teamMode cannot change once someone has joined");
    }
    await assertAttachable(transaction, actor, hunt.logoKey, previousHunt.logoKey);
    await assertAttachable(transaction, actor, hunt.backgroundKey, previousHunt.backgroundKey);
    if (previousHunt.teamMode && !hunt.teamMode) {
      await deletePreparedTeams(transaction, huntId);
      return { ...hunt, maxTeamSize: null, requiresPreparedTeam: false };
    }
    return hunt;
  });
}
