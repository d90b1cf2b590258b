import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { useProgress } from "@/shared/api/progress.queries";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

import { UploadSubject } from "./upload-subject";

export function HeldNotice(): ReactElement {
  const words = useVocabulary();
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title="With the organizer"
      message={getErrorCodeMessage("completion_held", words)}
    />
  );
}

/** A completion that the server holds for review. */
export function HeldUploadCard({ entry }: { entry: OutboxEntry }): ReactElement {
  // The entry is removed when live progress shows the organizer's decision.
  useHuntSubscription(entry.huntId);
  useProgress(entry.huntId);
  return (
    <Card className="gap-3 p-3">
      <UploadSubject entry={entry} />
      <HeldNotice />
    </Card>
  );
}
