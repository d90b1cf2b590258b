import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useConfirm } from "@/components/ui/confirm.provider";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { useHunt } from "@/shared/api/hunts.queries";
import { DEFAULT_VOCABULARY, getVocabulary } from "@/shared/domain/vocabulary";
import { describeRefusal } from "@/shared/outbox/describe-refusal";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { UploadProgress } from "./upload-progress";
import { UploadSubject } from "./upload-subject";

export function UploadCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useUserServices();
  const confirm = useConfirm();
  const runAction = useToastAction();
  const hunt = useHunt(entry.huntId).data;
  const words = hunt ? getVocabulary(hunt) : DEFAULT_VOCABULARY;
  const isRefused = entry.status === "refused";
  const tone = isRefused ? "danger" : "warning";
  const reason = isRefused ? describeRefusal(entry, words) : entry.lastError?.message;

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Discard this upload?",
      message: "It will be deleted from this phone and won’t be sent.",
      confirmLabel: "Discard upload",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (isConfirmed) await runAction(outbox.discard(entry.clientId));
  }

  return (
    <Card className="gap-3 p-3">
      <UploadSubject entry={entry} />
      <View className="flex-row gap-2.5 px-1">
        <Icon icon={isRefused ? CircleAlert : CloudUpload} tone={tone} size={18} />
        <View className="flex-1 gap-0.5">
          <Text variant="detailStrong" tone={tone}>
            {isRefused ? "Not accepted" : "Waiting to upload"}
          </Text>
          {reason ? (
            <Text variant="detail" tone="secondary">
              {reason}
            </Text>
          ) : null}
          <UploadProgress clientId={entry.clientId} />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button label="Discard" variant="plain" size="small" onPress={() => void discardEntry()} />
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          size="small"
          onPress={() => runAction(outbox.retry(entry.clientId))}
        />
      </View>
    </Card>
  );
}
