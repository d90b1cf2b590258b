import {
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
  type WheelEvent,
} from "react";
import { View } from "react-native";

import { mapColors } from "@/device/map/map-style";
import {
  getMarkerAnchorY,
  MARKER_SIZE,
  MarkerIcon,
  UserPositionIcon,
} from "@/device/map/marker-icons";
import { useMapViewport } from "@/device/map/use-map-viewport";
import { getContentRegion, getStreetRegion } from "@/shared/domain/map-region";
import type { MapViewProps } from "@/shared/interfaces/maps";
import { colors } from "@/shared/theme/tokens";

import { DEFAULT_POSITION } from "../device-store";
import { createProjection, type Point } from "./map-projection";
import { StreetPattern } from "./street-pattern";

const DRAG_THRESHOLD_PX = 4;
const ZOOM_STEP = 1.15;

function getIconStyle({ x, y }: Point, anchorY: number): CSSProperties {
  return { position: "absolute", left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE * anchorY };
}

/** Draws the content to scale on a street pattern. Drag to pan, and scroll to zoom. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { markers = [], circle, line, userPosition, isInteractive = true } = props;
  const [initialRegion] = useState(
    () => getContentRegion(props) ?? getStreetRegion(DEFAULT_POSITION),
  );
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const dragDistance = useRef(0);
  const { toPoint, toCoordinates, pixelsPerMeter } = createProjection(region, size, props.padding);

  useMapViewport(props, true, setRegion);

  function handleDrag({ buttons, movementX, movementY }: MouseEvent): void {
    if (!isInteractive || buttons === 0) return;
    dragDistance.current += Math.hypot(movementX, movementY);
    const { x, y } = toPoint(region);
    setRegion({ ...region, ...toCoordinates({ x: x - movementX, y: y - movementY }) });
  }

  function handleWheel({ deltaY }: WheelEvent): void {
    if (!isInteractive) return;
    const factor = ZOOM_STEP ** Math.sign(deltaY);
    setRegion({ ...region, latSpan: region.latSpan * factor, lngSpan: region.lngSpan * factor });
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent): void {
    if (dragDistance.current > DRAG_THRESHOLD_PX) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    props.onPress?.(toCoordinates({ x: clientX - left, y: clientY - top }));
  }

  return (
    <View
      testID="map"
      role="group"
      aria-label={props.accessibilityLabel}
      style={[{ overflow: "hidden", backgroundColor: mapColors.land }, props.style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <svg
        aria-hidden
        className="absolute size-full"
        onPointerDown={() => (dragDistance.current = 0)}
        onPointerMove={handleDrag}
        onWheel={handleWheel}
        onClick={handleClick}
      >
        <StreetPattern origin={toPoint(initialRegion)} />
        {circle && (
          <circle
            cx={toPoint(circle).x}
            cy={toPoint(circle).y}
            r={circle.radiusM * pixelsPerMeter}
            fill={mapColors.circleFill}
            stroke={colors.accent}
            strokeWidth={2}
          />
        )}
        {line && (
          <polyline
            points={line.points
              .map(toPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(" ")}
            fill="none"
            stroke={line.variant === "dotted" ? colors.text : colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={line.variant === "dotted" ? "1 8" : undefined}
          />
        )}
      </svg>
      {markers.map((marker) => (
        <button
          key={marker.id}
          type="button"
          aria-label={marker.label}
          style={getIconStyle(toPoint(marker), getMarkerAnchorY(marker))}
          onClick={() => props.onMarkerPress?.(marker.id)}
        >
          <MarkerIcon marker={marker} />
        </button>
      ))}
      {userPosition && (
        <div
          role="img"
          aria-label="Your position"
          className="pointer-events-none"
          style={getIconStyle(toPoint(userPosition), 0.5)}
        >
          <UserPositionIcon />
        </div>
      )}
    </View>
  );
}
