import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ContourBackground } from "@/components/ui/contour-background";
import { BackgroundFade } from "@/components/ui/gradient-fill";
import { MediaImage } from "@/components/widgets/media/media-image";
import type { Hunt } from "@/shared/api/types";

interface HuntCoverProps {
  hunt: Pick<Hunt, "id" | "backgroundKey">;
  /** Fades the lower part into the screen background. */
  hasFade?: boolean;
  /** Authorizes the image for someone who is not yet a member. */
  joinCode?: string;
}

/** Covers its parent with the hunt's background. The contours show until an image has loaded. */
export function HuntCover({ hunt, hasFade = false, joinCode }: HuntCoverProps): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <ContourBackground seed={hunt.id} />
      {hunt.backgroundKey && (
        <MediaImage
          mediaKey={hunt.backgroundKey}
          size="full"
          joinCode={joinCode}
          fallback={null}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasFade && <BackgroundFade />}
    </View>
  );
}
