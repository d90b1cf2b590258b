import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type IllustrationName, illustrations } from "./illustrations";

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 128 }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={illustrations[name]}
        accessibilityLabel=""
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
