import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import type { TaskState } from "@/shared/domain/task-state";
import { describeRefusal } from "@/shared/outbox/describe-refusal";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

interface AttemptNoticeProps {
  state: TaskState;
  /** The error of an attempt on this screen, which is newer than any entry in `state`. */
  errorMessage?: string | null;
}

/** Says what became of the player's earlier attempts, if any failed or are waiting. */
export function AttemptNotice({ state, errorMessage }: AttemptNoticeProps): ReactElement | null {
  const words = useVocabulary();
  if (errorMessage) return <Notice tone="danger" message={errorMessage} />;
  if (state.status === "refused") {
    return <Notice tone="danger" title="Try again" message={describeRefusal(state.entry, words)} />;
  }
  if ((state.status === "open" || state.status === "closed") && state.rejectionReason) {
    const title = state.status === "open" ? "Not accepted. Try again" : "Not accepted";
    return <Notice tone="danger" title={title} message={state.rejectionReason} />;
  }
  if (state.status !== "waiting") return null;

  const queuedAnswers = state.entries.flatMap(({ payload }) =>
    payload.answer ? [`“${payload.answer}”`] : [],
  );
  const message =
    queuedAnswers.length > 0
      ? `We’ll check ${queuedAnswers.join(", ")} as soon as you’re connected.`
      : "It’s saved on this phone and will be sent as soon as you’re connected.";
  return <Notice tone="warning" icon={CloudUpload} title="Waiting to upload" message={message} />;
}
