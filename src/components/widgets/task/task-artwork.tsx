import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Illustration } from "@/components/ui/illustration";
import type { IllustrationName } from "@/components/ui/illustrations";
import { HuntCover } from "@/components/widgets/hunt/hunt-cover";
import type { Hunt } from "@/shared/api/types";

const MAX_ILLUSTRATION_SIZE = 168;
const MIN_ILLUSTRATION_SIZE = 64;

interface TaskArtworkProps {
  hunt: Pick<Hunt, "id" | "backgroundKey">;
  illustration: IllustrationName;
}

/** The hunt's cover behind an illustration, which shrinks as the panel or the keyboard rises. */
export function TaskArtwork({ hunt, illustration }: TaskArtworkProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(0);
  const size = Math.min(availableHeight, MAX_ILLUSTRATION_SIZE);
  return (
    <View className="flex-1 pb-14" style={{ paddingTop: insets.top + 40 }}>
      <HuntCover hunt={hunt} />
      {/* Sets the illustration apart from a busy image. */}
      {hunt.backgroundKey ? <View className="absolute inset-0 bg-background/50" /> : null}
      <View
        className="flex-1 items-center justify-center"
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      >
        {size >= MIN_ILLUSTRATION_SIZE && <Illustration name={illustration} size={size} />}
      </View>
    </View>
  );
}
