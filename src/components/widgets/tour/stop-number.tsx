import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { applyOpacity } from "@/shared/theme/tokens";

interface StopNumberProps {
  number: number;
  /** The tile's edge. */
  size?: number;
}

export function StopNumber({ number, size = 48 }: StopNumberProps): ReactElement {
  const backgroundColor = applyOpacity(usePalette().accent, 0.13);
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text variant={number < 100 ? "subheading" : "label"} tone="accent" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}
