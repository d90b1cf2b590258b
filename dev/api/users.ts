import { randomBytes } from "node:crypto";

import { type ApiClient, createApiClient, readData, type Schemas } from "./client";

/** A signed-in account. `client` reaches the endpoints that have no function in this directory. */
export interface ApiUser {
  session: Schemas["Session"];
  deviceCredential: string;
  client: ApiClient;
}

interface UserOptions {
  displayName?: string;
  /** A credential that was used before signs in to its existing account. */
  deviceCredential?: string;
}

export async function createUser(
  apiUrl: string,
  { displayName, deviceCredential = randomBytes(32).toString("hex") }: UserOptions = {},
): Promise<ApiUser> {
  const session = await readData(
    createApiClient(apiUrl).POST("/sessions", { body: { deviceCredential } }),
  );
  const client = createApiClient(apiUrl, session.token);
  const user = displayName
    ? await readData(client.PATCH("/me", { body: { displayName } }))
    : session.user;
  return { session: { ...session, user }, deviceCredential, client };
}
