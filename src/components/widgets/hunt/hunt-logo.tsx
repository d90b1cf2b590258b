import type { ReactElement } from "react";

import { LogoTile } from "@/components/ui/illustration";
import type { Hunt } from "@/shared/api/types";
import { useMediaSource } from "@/shared/hooks/use-media-source";

interface HuntLogoProps {
  hunt: Pick<Hunt, "id" | "logoKey">;
  size?: number;
}

/** The hunt's logo, or a landmark illustration if it has none. */
export function HuntLogo({ hunt, size }: HuntLogoProps): ReactElement {
  return <LogoTile seed={hunt.id} source={useMediaSource(hunt.logoKey, "thumbnail")} size={size} />;
}
