import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { StatusPill } from "@/components/ui/status-pill";
import { UploadProgress } from "@/components/widgets/outbox/upload-progress";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import type { TaskType } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import type { TaskWithState } from "@/shared/domain/task-state";
import { describeRefusal } from "@/shared/outbox/describe-refusal";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

const headlines: Record<TaskType, string> = {
  question: "Answer saved",
  photo: "Photo saved",
  qr: "Code saved",
  gps: "Check-in saved",
  info: "Marked as read",
};

/** A completion that the server has not accepted: still in the outbox, or refused since. */
export function QueuedResult({ task, state }: TaskWithState): ReactElement {
  const words = useVocabulary();
  if (state.status === "held") {
    const message = getErrorCodeMessage("completion_held", words);
    return <EmptyState illustration="hourglass" title="With the organizer" message={message} />;
  }
  if (state.status !== "waiting") {
    const rejectionReason = "rejectionReason" in state ? state.rejectionReason : undefined;
    const message =
      state.status === "refused" ? describeRefusal(state.entry, words) : rejectionReason;
    return <EmptyState illustration="thinkingFace" title="That didn’t count" message={message} />;
  }
  const points = formatCount(task.availablePoints, "point");
  const outcome =
    task.type === "question" ? `If it’s right, you get ${points}.` : `It’s worth ${points}.`;
  return (
    <EmptyState
      illustration="satellite"
      title={headlines[task.type]}
      message={`Keep going: we’ll send it as soon as we can. ${outcome}`}
    >
      <View className="items-center gap-4">
        <StatusPill variant="tinted" tone="warning" icon={CloudUpload} label="Waiting to upload" />
        <UploadProgress clientId={state.entries[0]?.clientId} />
      </View>
    </EmptyState>
  );
}
