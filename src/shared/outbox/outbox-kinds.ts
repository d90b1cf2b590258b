import { type CommentKind, createCommentSender } from "./comment.sender";
import { type CompletionKind, createCompletionSender } from "./completion.sender";
import { createLikeSender, type LikeKind } from "./like.sender";
import type { OutboxSenders, SenderContext } from "./outbox-entry";

/** The payload and result of each kind of entry. A new kind needs a line here and a sender below. */
export interface OutboxKinds {
  completion: CompletionKind;
  like: LikeKind;
  comment: CommentKind;
}

export function createOutboxSenders(context: SenderContext): OutboxSenders {
  return {
    completion: createCompletionSender(context),
    like: createLikeSender(context),
    comment: createCommentSender(context),
  };
}
