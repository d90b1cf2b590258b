import { useEffect, useImperativeHandle, useRef } from "react";

import { getContentRegion, getStreetRegion, type MapRegion } from "@/shared/domain/map-region";
import type { MapViewProps } from "@/shared/interfaces/maps";

/** Implements `MapHandle`, and fits the content once, when the map is ready and has any. */
export function useMapViewport(
  { ref, ...content }: MapViewProps,
  isReady: boolean,
  showRegion: (region: MapRegion) => void,
): void {
  const hasFitted = useRef(false);
  const contentRegion = getContentRegion(content);

  useImperativeHandle(ref, () => ({
    fitToContent() {
      if (contentRegion) showRegion(contentRegion);
    },
    centerOn: (center) => showRegion(getStreetRegion(center)),
  }));

  useEffect(() => {
    if (hasFitted.current || !isReady || !contentRegion) return;
    hasFitted.current = true;
    showRegion(contentRegion);
  }, [isReady, contentRegion, showRegion]);
}
