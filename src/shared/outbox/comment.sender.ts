import { getData } from "@/shared/api/client";
import { applyCommentChanges } from "@/shared/api/photo-cache";
import type { Comment } from "@/shared/domain/photos";

import type { OutboxSender, SenderContext } from "./outbox-entry";

/** The subject is the photo's id. */
export interface CommentKind {
  payload: { body: string };
  result: Comment;
}

export function createCommentSender({ api, queryClient }: SenderContext): OutboxSender<"comment"> {
  return {
    subjectPolicy: "all",

    async send({ clientId, huntId, subjectId: photoId, payload }) {
      const comment = await getData(
        api.POST("/photos/{photoId}/comments", {
          params: { path: { photoId } },
          body: { clientId, body: payload.body },
        }),
      );
      applyCommentChanges(queryClient, { huntId, items: [comment], removedIds: [] });
      return comment;
    },
  };
}
