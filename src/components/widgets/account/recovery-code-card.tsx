import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast.provider";
import { formatRecoveryCode, splitRecoveryCodeLines } from "@/shared/domain/recovery-code";
import { useDevice } from "@/shared/providers/device.provider";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const { clipboard, sharing } = useDevice();
  const showToast = useToast();
  const formattedCode = formatRecoveryCode(recoveryCode);

  async function copyCode(): Promise<void> {
    await clipboard.setText(formattedCode);
    showToast({ tone: "success", message: "Recovery code copied" });
  }

  return (
    <InverseSurface className="gap-4 rounded-card p-4">
      <View
        accessible
        role="img"
        aria-label={`Recovery code: ${Array.from(recoveryCode).join(" ")}`}
        className="items-center gap-3 rounded-row bg-surfaceInverseRaised py-6"
      >
        {splitRecoveryCodeLines(recoveryCode).map((line, index) => (
          <Text
            key={index}
            variant="title"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            className="tracking-[1px]"
          >
            {line}
          </Text>
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Copy"
          icon={Copy}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={copyCode}
        />
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => sharing.shareText(formattedCode)}
        />
      </View>
    </InverseSurface>
  );
}
