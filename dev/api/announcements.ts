import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "./client";
import type { ApiUser } from "./users";

export function sendAnnouncement(
  organizer: ApiUser,
  hunt: Schemas["Hunt"],
  text: string,
  teamId?: string,
): Promise<Schemas["Announcement"]> {
  const params = { path: { huntId: hunt.id } };
  const body = { clientId: randomUUID(), text, teamId };
  return readData(organizer.client.POST("/hunts/{huntId}/announcements", { params, body }));
}
