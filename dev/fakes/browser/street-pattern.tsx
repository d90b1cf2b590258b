import { useId, type ReactElement } from "react";

import { mapColors } from "@/device/map/map-style";

import type { Point } from "./map-projection";

const TILE_SIZE = 720;
const AVENUES = "M50 0V720M140 0V720M235 0V720M330 0V720M440 0V720M540 0V720M640 0V720";
const STREETS = "M0 60H720M0 170H720M0 270H720M0 370H720M0 450H720M0 680H720";
const RIVER =
  "M0 520C120 470 240 470 360 520S600 570 720 520V630C600 680 480 680 360 630S120 580 0 630Z";

/** Decorative streets, parks and a river. `origin` moves them together with the map's content. */
export function StreetPattern({ origin }: { origin: Point }): ReactElement {
  const patternId = useId();
  const transform = `translate(${origin.x} ${origin.y}) rotate(3) translate(-320 -330)`;

  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={mapColors.land} />
        <rect x={338} y={178} width={94} height={84} rx={12} fill={mapColors.park} />
        <rect x={58} y={378} width={74} height={64} rx={12} fill={mapColors.park} />
        <rect x={548} y={68} width={84} height={94} rx={12} fill={mapColors.park} />
        <path d={AVENUES + STREETS} stroke={mapColors.road} strokeWidth={6} />
        <path d={RIVER} fill={mapColors.water} />
        <path d="M440 450V680" stroke={mapColors.road} strokeWidth={6} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
