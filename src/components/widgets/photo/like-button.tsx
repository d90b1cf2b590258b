import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import type { Photo } from "@/shared/domain/photos";
import { usePhotoLike } from "@/shared/hooks/use-photo-like";
import { useDevice } from "@/shared/providers/device.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

const PULSE_SCALE = 1.35;
const PULSE_TIMING = { duration: TRANSITION_DURATION_MS / 2 };

interface LikeButtonProps {
  photo: Photo;
  isDisabled: boolean;
}

export function LikeButton({ photo, isDisabled }: LikeButtonProps): ReactElement {
  const { haptics } = useDevice();
  const runAction = useToastAction();
  const { isLiked, likeCount, toggleLike } = usePhotoLike(photo);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    haptics.playLightImpact();
    if (!isLiked) {
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    void runAction(toggleLike());
  }

  return (
    <Pressable
      role="button"
      aria-label={`${isLiked ? "Unlike" : "Like"}, ${formatCount(likeCount, "like")}`}
      disabled={isDisabled}
      onPress={handlePress}
      className={mergeClasses(
        "min-h-11 flex-row items-center gap-2 rounded-full px-4 active:opacity-70",
        isLiked ? "bg-taskPhoto/15" : "bg-surfaceRaised",
        isDisabled && "opacity-60",
      )}
    >
      <Animated.View style={heartStyle}>
        <Icon
          icon={Heart}
          size={20}
          isFilled={isLiked}
          color={isLiked ? colors.taskPhoto : colors.text}
        />
      </Animated.View>
      <Text variant="label" isTabular>
        {formatNumber(likeCount)}
      </Text>
    </Pressable>
  );
}
