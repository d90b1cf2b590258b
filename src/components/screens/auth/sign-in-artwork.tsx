import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Illustration } from "@/components/ui/illustration";

const REFERENCE_WINDOW_HEIGHT = 844;

/** The illustrations above the app's name. They spread over the height that the screen leaves. */
export function SignInArtwork(): ReactElement {
  const scale = Math.min(1, useWindowDimensions().height / REFERENCE_WINDOW_HEIGHT) ** 2;
  return (
    <View className="min-h-[130px] w-full max-w-[350px] grow justify-center self-center">
      <View className="max-h-[360px] grow items-center justify-center">
        <View className="absolute left-[4%] top-[8%]" style={{ transform: [{ rotate: "-12deg" }] }}>
          <Illustration name="camera" size={84 * scale} />
        </View>
        <View className="absolute right-[2%] top-0" style={{ transform: [{ rotate: "12deg" }] }}>
          <Illustration name="trophy" size={92 * scale} />
        </View>
        <View className="mt-10" style={{ transform: [{ rotate: "-6deg" }] }}>
          <Illustration name="map" size={190 * scale} />
        </View>
        <View className="absolute bottom-0 right-[6%]">
          <Illustration name="compass" size={84 * scale} />
        </View>
      </View>
    </View>
  );
}
