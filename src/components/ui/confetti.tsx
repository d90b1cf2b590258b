import { type ReactElement, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { createSeededRandom } from "@/shared/theme/seed";
import { colors } from "@/shared/theme/tokens";

const PIECE_COUNT = 32;
const BURST_DURATION_MS = 1400;
const GOLDEN_ANGLE = 2.39996;
const PIECE_COLORS = [colors.taskPhoto, colors.taskQr, colors.taskGps, colors.success];

const getRandom = createSeededRandom("confetti");
/** `x` and `y` are the final offsets from the origin, as fractions of the window's width. */
const pieces = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const distance = 0.26 + getRandom() * 0.24;
  return {
    x: Math.cos(index * GOLDEN_ANGLE) * distance,
    y: Math.sin(index * GOLDEN_ANGLE) * distance * (Math.sin(index * GOLDEN_ANGLE) > 0 ? 0.55 : 1),
    rotation: 180 + getRandom() * 540,
    length: 7 + getRandom() * 7,
    color: PIECE_COLORS[index % PIECE_COLORS.length],
  };
});

/** Bursts once from the upper part of its parent. With reduced motion the pieces appear at rest. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.exp) }));
  }, [progress]);

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {pieces.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  piece: (typeof pieces)[number];
  progress: SharedValue<number>;
}

function ConfettiPiece({ piece, progress }: ConfettiPieceProps): ReactElement {
  const { width } = useWindowDimensions();
  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get() * 0.9,
    transform: [
      { translateX: piece.x * width * progress.get() },
      { translateY: piece.y * width * progress.get() },
      { rotate: `${piece.rotation * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          left: "50%",
          top: "29%",
          width: piece.length,
          height: 7,
          borderRadius: 2.5,
          backgroundColor: piece.color,
        },
        motionStyle,
      ]}
    />
  );
}
