import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type IllustrationName, illustrations, selectLandmark } from "./illustrations";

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

interface LogoTileProps {
  /** Selects the landmark that is shown when there is no `source`. */
  seed: string;
  source?: ImageProps["source"];
  size?: number;
}

/** A hunt's logo on a white tile. */
export function LogoTile({ seed, source, size = 48 }: LogoTileProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-white"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={seed}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration name={selectLandmark(seed)} size={size * 0.72} />
      )}
    </View>
  );
}
