import { useState } from "react";

import { applyOwnLike, type LikeState, type Photo } from "@/shared/domain/photos";
import { useHuntOutboxEntries } from "@/shared/outbox/use-outbox";
import { useUserServices } from "@/shared/providers/user-services.provider";

/** The photo's like state, with the user's queued like or unlike counted. */
export function useLikeState(photo: Photo): LikeState {
  const queuedEntry = useHuntOutboxEntries(photo.huntId, "like").find(
    ({ subjectId, status }) => subjectId === photo.id && status === "pending",
  );
  return applyOwnLike(photo, queuedEntry?.payload.isLiked ?? photo.isLiked);
}

interface PhotoLike extends LikeState {
  /** Rejects if the change is refused or cannot be stored. */
  toggleLike: () => Promise<void>;
}

export function usePhotoLike(photo: Photo): PhotoLike {
  const { outbox } = useUserServices();
  const queuedState = useLikeState(photo);
  // An entry appears in the outbox only once it is persisted, which a quick second tap precedes.
  const [lastTap, setLastTap] = useState<{ isLiked: boolean } | null>(null);
  const likeState = applyOwnLike(queuedState, lastTap?.isLiked ?? queuedState.isLiked);

  async function toggleLike(): Promise<void> {
    const payload = { isLiked: !likeState.isLiked };
    setLastTap(payload);
    try {
      const { huntId, id: subjectId } = photo;
      const outcome = await outbox.submit({ kind: "like", huntId, subjectId, payload });
      if (outcome.status === "refused") throw outcome.error;
    } finally {
      setLastTap((tap) => (tap === payload ? null : tap));
    }
  }

  return { ...likeState, toggleLike };
}
