import type { ReactElement } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";

/** The illustrations above the app's name. They spread over the height that the screen leaves. */
export function SignInArtwork(): ReactElement {
  return (
    <View className="min-h-[240px] w-full max-w-[350px] grow justify-center self-center">
      <View className="max-h-[360px] grow items-center justify-center">
        <View className="absolute left-[4%] top-[8%] -rotate-12">
          <Illustration name="camera" size={84} />
        </View>
        <View className="absolute right-[2%] top-0 rotate-12">
          <Illustration name="trophy" size={92} />
        </View>
        <View className="mt-10 -rotate-6">
          <Illustration name="map" size={190} />
        </View>
        <View className="absolute bottom-0 right-[6%]">
          <Illustration name="compass" size={84} />
        </View>
      </View>
    </View>
  );
}
