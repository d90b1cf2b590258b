import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Overlay } from "@/components/ui/overlay";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ZoomableView } from "@/components/ui/zoomable-view";

interface FullScreenImageProps {
  label: string;
  aspectRatio: number;
  onClose: () => void;
  children: ReactNode;
}

/** Shows an image above the app, where it zooms. */
export function FullScreenImage({
  label,
  aspectRatio,
  onClose,
  children,
}: FullScreenImageProps): ReactElement {
  return (
    <Overlay label={label} onRequestClose={onClose}>
      <View className="flex-1 bg-black">
        <ZoomableView aspectRatio={aspectRatio}>{children}</ZoomableView>
        <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
          <ScreenHeader left={{ type: "close", onPress: onClose }} isFrosted />
        </View>
      </View>
    </Overlay>
  );
}
