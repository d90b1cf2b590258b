import type { ReactElement } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useUploadProgress } from "@/shared/outbox/use-outbox";

/** Renders only while the entry's photo is being uploaded. */
export function UploadProgress({ clientId }: { clientId?: string }): ReactElement | null {
  const fraction = useUploadProgress(clientId);
  // Offline, each retry reports 0 and fails at once, which would make the bar flicker.
  if (!fraction) return null;
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <ProgressBar label="Uploading photo" progress={fraction} className="flex-1" />
      <Text variant="caption" tone="secondary" isTabular>
        {Math.round(fraction * 100)}%
      </Text>
    </View>
  );
}
