import { readData } from "./client";
import type { ApiUser } from "./users";

/** Returns the link of the hunt's big screen. */
export async function createPublicDisplay(organizer: ApiUser, huntId: string): Promise<string> {
  const params = { path: { huntId } };
  const { url } = await readData(
    organizer.client.PUT("/hunts/{huntId}/public-display", { params }),
  );
  if (url === null) throw new Error(`The display of hunt ${huntId} has no url.`);
  return url;
}
