import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { selectGradient } from "@/shared/theme/seed";

import { GradientFill } from "./gradient-fill";
import { getInitials } from "./initials";
import { Text } from "./text";

interface AvatarProps {
  /** The user's or team's id, which selects the gradient. */
  seed: string;
  name: string;
  source?: ImageProps["source"];
  size?: number;
  ringColor?: string;
}

/** Decorative: the name must also appear as text. The initials show until `source` loads. */
export function Avatar({ seed, name, source, size = 44, ringColor }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <GradientFill gradient={selectGradient(seed)} />
      <Text
        variant="label"
        allowFontScaling={false}
        className="text-text"
        style={{ fontSize: size * 0.3, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={seed}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {ringColor ? (
        <View
          className="absolute inset-0 rounded-full border-[3px]"
          style={{ borderColor: ringColor }}
        />
      ) : null}
    </View>
  );
}
