import type { ReactElement } from "react";

import { LogoTile } from "@/components/ui/illustration";
import type { Hunt } from "@/shared/api/types";
import { useMediaSource } from "@/shared/hooks/use-media-source";

interface HuntLogoProps {
  hunt: Pick<Hunt, "id" | "logoKey">;
  size?: number;
  /** Authorizes the image for someone who is not yet a member. */
  joinCode?: string;
}

/** The hunt's logo, or a landmark illustration if it has none. */
export function HuntLogo({ hunt, size, joinCode }: HuntLogoProps): ReactElement {
  const source = useMediaSource(hunt.logoKey, "thumbnail", joinCode);
  return <LogoTile seed={hunt.id} source={source} size={size} />;
}
