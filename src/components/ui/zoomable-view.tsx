import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that zoomed content keeps its edges at or beyond the window's. */
function clampOffset(offset: number, contentLength: number, windowLength: number): number {
  "worklet";
  const maxOffset = Math.max(0, (contentLength - windowLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableViewProps {
  /** The content's width divided by its height. */
  aspectRatio: number;
  children: ReactNode;
}

/** Fits its content into the window. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ aspectRatio, children }: ZoomableViewProps): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const width = Math.min(windowWidth, windowHeight * aspectRatio);
  const height = width / aspectRatio;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offsets at which the content under the window point `x`, `y` stays under it. */
  function getZoomOffsets(nextScale: number, x: number, y: number): [x: number, y: number] {
    "worklet";
    const ratio = nextScale / scale.get();
    const nextX = offsetX.get() * ratio + (x - windowWidth / 2) * (1 - ratio);
    const nextY = offsetY.get() * ratio + (y - windowHeight / 2) * (1 - ratio);
    return [
      clampOffset(nextX, width * nextScale, windowWidth),
      clampOffset(nextY, height * nextScale, windowHeight),
    ];
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const [nextX, nextY] = getZoomOffsets(nextScale, focalX, focalY);
    scale.set(nextScale);
    offsetX.set(nextX);
    offsetY.set(nextY);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width * scale.get(), windowWidth));
      offsetY.set(clampOffset(offsetY.get() + changeY, height * scale.get(), windowHeight));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const [nextX, nextY] = getZoomOffsets(nextScale, x, y);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(nextX));
      offsetY.set(withTiming(nextY));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
        <Animated.View style={[{ width, height }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
