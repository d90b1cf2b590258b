import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ContourBackground } from "@/components/ui/contour-background";
import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import type { IllustrationName } from "@/components/ui/illustrations";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import type { Hunt } from "@/shared/api/types";

function PreviewPanel({ illustration }: { illustration: IllustrationName }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center rounded-tile bg-black/50">
      <Illustration name={illustration} size={56} />
    </View>
  );
}

/** A sketch of the page, with the panels that this hunt shows. */
export function DisplayPreview({ hunt }: { hunt: Hunt }): ReactElement {
  return (
    <View aria-hidden className="items-center">
      <View className="aspect-video w-full gap-2.5 overflow-hidden rounded-row border-4 border-surfaceRaised p-3">
        <ContourBackground seed={hunt.id} hasFade />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1}>
          {hunt.title}
        </Text>
        <View className="flex-1 flex-row gap-1.5">
          <InverseSurface className="flex-1 items-center justify-center rounded-tile">
            <Icon icon={QrCode} size={52} />
          </InverseSurface>
          {hunt.hasLeaderboard && <PreviewPanel illustration="trophy" />}
          {hunt.hasPhotoStream && <PreviewPanel illustration="camera" />}
        </View>
      </View>
      <View className="h-2.5 w-6 bg-surfaceRaised" />
      <View className="h-1.5 w-24 rounded-full bg-surfaceRaised" />
    </View>
  );
}
