import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "./client";
import type { ApiUser } from "./users";

export function postComment(
  user: ApiUser,
  photoId: string,
  body: string,
): Promise<Schemas["Comment"]> {
  const params = { path: { photoId } };
  return readData(
    user.client.POST("/photos/{photoId}/comments", {
      params,
      body: { clientId: randomUUID(), body },
    }),
  );
}
