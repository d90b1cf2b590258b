import Share from "lucide-react-native/icons/share";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { QrCard } from "@/components/ui/qr-card";
import { Text } from "@/components/ui/text";
import { getQrSecret } from "@/shared/domain/qr-secret";
import { useDevice } from "@/shared/providers/device.provider";

import { useEditorAction } from "../common/use-editor-action";

interface QrSectionProps {
  qrPayload: string;
  taskTitle: string;
  huntTitle: string;
}

export function QrSection({ qrPayload, taskTitle, huntTitle }: QrSectionProps): ReactElement {
  const { sharing, viewCapture } = useDevice();
  const { errorMessage, runAction } = useEditorAction();
  const cardRef = useRef<View>(null);

  async function shareImage(): Promise<void> {
    const uri = await viewCapture.captureView(cardRef, "image/png");
    await sharing.shareFile({ uri, mimeType: "image/png", title: `QR code for ${taskTitle}` });
  }

  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-panel">
        {/* The captured view is square-cornered and white, so that it prints without a border. */}
        <View ref={cardRef} collapsable={false} className="bg-surfaceInverse">
          <QrCard
            value={qrPayload}
            title={taskTitle}
            subtitle={huntTitle}
            code={getQrSecret(qrPayload)}
          >
            <Text variant="detail" tone="secondary" className="mt-3 text-center">
              Scan with Waypost, or type this code.
            </Text>
          </QrCard>
        </View>
      </View>
      <Button
        label="Share or print"
        icon={Share}
        variant="secondary"
        onPress={() => runAction(shareImage)}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}
