import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast.provider";
import { useDevice } from "@/shared/providers/device.provider";

export function DisplayLinkCard({ url }: { url: string }): ReactElement {
  const { clipboard } = useDevice();
  const showToast = useToast();

  async function copyLink(): Promise<void> {
    await clipboard.setText(url);
    showToast({ tone: "success", message: "Link copied" });
  }

  return (
    <InverseSurface className="gap-3 rounded-card p-4">
      <View className="gap-1 pt-1">
        <Text variant="heading" className="text-center">
          Your link is on
        </Text>
        <Text variant="detail" tone="secondary" className="text-center">
          Open it in a browser on the computer that’s connected to the screen.
        </Text>
      </View>
      <View className="rounded-row bg-surfaceInverseRaised p-4">
        <Text selectable variant="detailStrong" className="text-center">
          {url}
        </Text>
      </View>
      <Button label="Copy link" icon={Copy} variant="secondary" size="small" onPress={copyLink} />
    </InverseSurface>
  );
}
