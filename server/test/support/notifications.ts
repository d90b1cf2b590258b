import type { Inbox } from "../../src/gateways/schemas/notifications.js";
import type { Json, TestUser } from "./test-user.js";

export function getInbox(user: TestUser, query = ""): Promise<Json<typeof Inbox>> {
  return user.fetchJson("GET", `/notifications${query}`);
}

/** Returns the kinds on the first page, newest first. */
export async function listNotificationKinds(user: TestUser): Promise<string[]> {
  return (await getInbox(user)).items.map(({ kind }) => kind);
}
