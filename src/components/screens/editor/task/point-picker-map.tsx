import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import type { Coordinates } from "@/shared/interfaces/location";
import type { MapHandle } from "@/shared/interfaces/maps";
import { useDevice } from "@/shared/providers/device.provider";

interface PointPickerMapProps {
  point: Coordinates | null;
  radiusM: number;
  onChange: (point: Coordinates) => void;
}

export function PointPickerMap({ point, radiusM, onChange }: PointPickerMapProps): ReactElement {
  const { MapView } = useDevice().maps;
  const mapRef = useRef<MapHandle>(null);
  const isPointFromMapRef = useRef(false);

  // The viewport follows the circle, except after a tap, where it keeps the organizer's zoom.
  useEffect(() => {
    if (!isPointFromMapRef.current) mapRef.current?.fitToContent();
    isPointFromMapRef.current = false;
  }, [point?.lat, point?.lng, radiusM]);

  function handlePress(pressedPoint: Coordinates): void {
    isPointFromMapRef.current = true;
    onChange(pressedPoint);
  }

  return (
    <View className="h-60 overflow-hidden rounded-card bg-surface">
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of the check-in point"
        markers={
          point ? [{ ...point, id: "point", label: "Check-in point", variant: "pending" }] : []
        }
        circle={point && { ...point, radiusM }}
        style={StyleSheet.absoluteFill}
        onPress={handlePress}
      />
      <View pointerEvents="none" className="absolute inset-x-3 top-3 items-start">
        <Chip label={point ? "Tap to move the point" : "Tap to set the point"} isFrosted />
      </View>
    </View>
  );
}
