import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { useProgress } from "@/shared/api/progress.queries";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useUserServices } from "@/shared/providers/user-services.provider";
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

/** A completion that the server holds for review. Clearing it leaves the server's copy. */
export function HeldUploadCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useUserServices();
  const runAction = useToastAction();
  // The entry is removed when live progress shows the organizer's decision.
  useHuntSubscription(entry.huntId);
  useProgress(entry.huntId);
  return (
    <Card className="gap-3 p-3">
      <UploadSubject entry={entry} />
      <HeldNotice />
      <Button
        label="Clear from this list"
        variant="plain"
        size="small"
        onPress={() => runAction(outbox.discard(entry.clientId))}
      />
    </Card>
  );
}
