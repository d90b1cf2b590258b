import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";

import type { MapHandle } from "@/shared/interfaces/maps";

import { MapView } from "./map-view";
import { createMaps } from "./maps";

const mockAnimateToRegion = jest.fn();
let mockHasKey = false;

jest.mock("expo-constants", () => ({
  get expoConfig() {
    return { extra: { hasGoogleMapsKey: mockHasKey } };
  },
}));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual<typeof import("react")>("react");
  const { View } = jest.requireActual<typeof import("react-native")>("react-native");
  function NativeMapView({ ref, ...props }: { ref: React.Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return { __esModule: true, default: NativeMapView, Circle: View, Marker: View, Polyline: View };
});

const coordinate = { latitude: 38.7, longitude: -9.1 };

beforeEach(() => jest.clearAllMocks());

it("is available without a Google Maps key on iOS only", () => {
  mockHasKey = false;
  expect(createMaps().isAvailable).toBe(Platform.OS === "ios");
});

it("is available with a Google Maps key", () => {
  mockHasKey = true;
  expect(createMaps().isAvailable).toBe(true);
});

it("fits its first content, and does not follow later changes", () => {
  render(<MapView accessibilityLabel="Map" />);
  fireEvent(screen.getByLabelText("Map"), "mapReady");
  screen.rerender(<MapView accessibilityLabel="Map" userPosition={{ lat: 10, lng: 20 }} />);
  screen.rerender(<MapView accessibilityLabel="Map" userPosition={{ lat: 11, lng: 21 }} />);
  expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ latitude: 10, longitude: 20 }, 280]]);
});

it("centers on request", () => {
  const ref = createRef<MapHandle>();
  render(<MapView ref={ref} accessibilityLabel="Map" />);
  ref.current?.centerOn({ lat: 10, lng: 20 });
  expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ latitude: 10, longitude: 20 }, 280]]);
});

it("reports the pressed point", () => {
  const onPress = jest.fn();
  render(<MapView accessibilityLabel="Map" onPress={onPress} />);
  fireEvent.press(screen.getByLabelText("Map"), { nativeEvent: { coordinate } });
  expect(onPress).toHaveBeenCalledWith({ lat: 38.7, lng: -9.1 });
});

it("does not report a marker press as a pressed point", () => {
  const onPress = jest.fn();
  render(<MapView accessibilityLabel="Map" onPress={onPress} />);
  fireEvent.press(screen.getByLabelText("Map"), {
    nativeEvent: { action: "marker-press", coordinate },
  });
  expect(onPress).not.toHaveBeenCalled();
});
