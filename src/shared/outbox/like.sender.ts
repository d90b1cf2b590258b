import { getData } from "@/shared/api/client";
import { applyLikeState } from "@/shared/api/photo-cache";
import type { LikeState } from "@/shared/domain/photos";

import type { OutboxSender, SenderContext } from "./outbox-entry";

/** The subject is the photo's id. */
export interface LikeKind {
  payload: { isLiked: boolean };
  result: LikeState;
}

export function createLikeSender({ api, queryClient }: SenderContext): OutboxSender<"like"> {
  return {
    subjectPolicy: "latest",
    inlineErrorCodes: ["hunt_ended", "not_found"],

    async send({ huntId, subjectId: photoId, payload }) {
      const params = { path: { photoId } };
      const likeState = await getData(
        payload.isLiked
          ? api.PUT("/photos/{photoId}/like", { params })
          : api.DELETE("/photos/{photoId}/like", { params }),
      );
      applyLikeState(queryClient, huntId, photoId, likeState);
      return likeState;
    },
  };
}
