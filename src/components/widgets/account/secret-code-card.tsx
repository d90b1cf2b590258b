import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast.provider";
import { useDevice } from "@/shared/providers/device.provider";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

interface SecretCodeCardProps {
  /** What the code is, such as "Recovery code". */
  label: string;
  /** The code as shown, in groups joined by hyphens. */
  lines: string[];
  /** The text to share. Defaults to the code. */
  formatMessage?: (formattedCode: string) => string;
}

/** A long code that is shown once, to copy or share. */
export function SecretCodeCard({ label, lines, formatMessage }: SecretCodeCardProps): ReactElement {
  const { clipboard, sharing } = useDevice();
  const showToast = useToast();
  const formattedCode = lines.join("-");

  async function copyCode(): Promise<void> {
    await clipboard.setText(formattedCode);
    showToast({ tone: "success", message: `${label} copied` });
  }

  return (
    <InverseSurface className="gap-4 rounded-card p-4">
      <View
        accessible
        role="img"
        aria-label={`${label}: ${Array.from(formattedCode.replaceAll("-", "")).join(" ")}`}
        className="items-center gap-3 rounded-row bg-surfaceInverseRaised py-6"
      >
        {lines.map((line, index) => (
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
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy"
          icon={Copy}
          variant="secondary"
          size="small"
          className="min-w-[48%] grow"
          onPress={copyCode}
        />
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          size="small"
          className="min-w-[48%] grow"
          onPress={() => sharing.shareText(formatMessage?.(formattedCode) ?? formattedCode)}
        />
      </View>
    </InverseSurface>
  );
}
