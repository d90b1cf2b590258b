import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { selectLandmark } from "@/components/ui/illustrations";
import { MediaImage } from "@/components/widgets/media/media-image";
import type { Hunt } from "@/shared/api/types";

interface HuntLogoProps {
  hunt: Pick<Hunt, "id" | "logoKey">;
  size?: number;
  /** Authorizes the image for someone who is not yet a member. */
  joinCode?: string;
}

/** The hunt's logo on a white tile. A landmark replaces a logo that is unset or fails to load. */
export function HuntLogo({ hunt, size = 48, joinCode }: HuntLogoProps): ReactElement {
  const landmark = <Illustration name={selectLandmark(hunt.id)} size={size * 0.72} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-white"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      {hunt.logoKey ? (
        <MediaImage
          mediaKey={hunt.logoKey}
          size="thumbnail"
          joinCode={joinCode}
          fallback={landmark}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        landmark
      )}
    </View>
  );
}
