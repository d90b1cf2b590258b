import { useRef, useState, type ReactElement } from "react";
import NativeMapView, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from "react-native-maps";

import { getContentRegion, type MapRegion } from "@/shared/domain/map-region";
import type { Coordinates } from "@/shared/interfaces/location";
import type { MapViewProps } from "@/shared/interfaces/maps";
import { colors, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

import { googleMapStyle, mapColors } from "./map-style";
import { getMarkerAnchorY, MARKER_SIZE, MarkerIcon, UserPositionIcon } from "./marker-icons";
import { useMapViewport } from "./use-map-viewport";

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lngSpan };
}

export function MapView(props: MapViewProps): ReactElement {
  const { markers = [], circle, line, userPosition, padding, isInteractive = true } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(() => getContentRegion(props));
  const [isReady, setIsReady] = useState(false);

  useMapViewport(props, isReady, (region) =>
    mapRef.current?.animateToRegion(toNativeRegion(region), TRANSITION_DURATION_MS),
  );

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === "marker-press") return;
    props.onPress?.({
      lat: nativeEvent.coordinate.latitude,
      lng: nativeEvent.coordinate.longitude,
    });
  }

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={props.accessibilityLabel}
      style={props.style}
      initialRegion={initialRegion ? toNativeRegion(initialRegion) : undefined}
      mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...padding } : undefined}
      userInterfaceStyle="dark"
      customMapStyle={googleMapStyle}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusM}
          fillColor={mapColors.circleFill}
          strokeColor={colors.accent}
          strokeWidth={2}
        />
      )}
      {line && (
        <Polyline
          key={line.variant}
          coordinates={line.points.map(toLatLng)}
          strokeColor={line.variant === "dotted" ? colors.text : colors.accent}
          strokeWidth={3}
          lineCap="round"
          lineDashPattern={line.variant === "dotted" ? [1, 8] : undefined}
        />
      )}
      {markers.map((marker) => (
        <Marker
          // Android draws the icon to a bitmap, so a changed icon needs a new marker.
          key={`${marker.id}:${marker.variant}:${marker.number}`}
          accessibilityLabel={marker.label}
          coordinate={toLatLng(marker)}
          // Google Maps reads anchor, and Apple Maps reads centerOffset.
          anchor={{ x: 0.5, y: getMarkerAnchorY(marker) }}
          centerOffset={{ x: 0, y: (0.5 - getMarkerAnchorY(marker)) * MARKER_SIZE }}
          onPress={() => props.onMarkerPress?.(marker.id)}
        >
          <MarkerIcon marker={marker} />
        </Marker>
      ))}
      {userPosition && (
        <Marker
          accessibilityLabel="Your position"
          coordinate={toLatLng(userPosition)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={1}
        >
          <UserPositionIcon />
        </Marker>
      )}
    </NativeMapView>
  );
}
