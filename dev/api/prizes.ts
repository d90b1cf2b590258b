import { readData, type Schemas } from "./client";
import type { ApiUser } from "./users";

type Hunt = Schemas["Hunt"];

/** Returns the code of the player's first earned reward. */
export async function getClaimCode(player: ApiUser, hunt: Hunt): Promise<string> {
  const params = { path: { huntId: hunt.id } };
  const { items } = await readData(player.client.GET("/hunts/{huntId}/rewards", { params }));
  const claimCode = items.find(({ grant }) => grant)?.grant?.claimCode;
  if (!claimCode) throw new Error(`The player has no grant in hunt ${hunt.id}.`);
  return claimCode;
}

export function collectPrize(
  organizer: ApiUser,
  hunt: Hunt,
  claimCode: string,
): Promise<Schemas["Prize"]> {
  const params = { path: { huntId: hunt.id, claimCode } };
  return readData(
    organizer.client.POST("/hunts/{huntId}/prizes/{claimCode}/collection", { params }),
  );
}
