import { memo, type ReactElement, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/widgets/user/user-avatar";
import { formatNumber } from "@/shared/domain/format-number";
import {
  formatEntryDetail,
  formatEntryLabel,
  type RowEntry,
} from "@/shared/domain/format-standing";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";
import { COMPACT_FONT_SCALE_LIMIT, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

/** The entry's fields are separate props, so that `memo` compares them by value. */
interface LeaderboardRowProps extends RowEntry {
  isOwn: boolean;
}

export function LeaderboardRow({ isOwn, ...entry }: LeaderboardRowProps): ReactElement {
  const words = useVocabulary();
  return (
    <View
      accessible
      role="group"
      aria-label={formatEntryLabel(entry, isOwn, words)}
      className={mergeClasses(
        "min-h-[68px] flex-row items-center gap-3 rounded-row border-2 py-2 pl-2 pr-4",
        isOwn ? "border-accent bg-accent/10" : "border-transparent",
      )}
    >
      <Text
        variant="label"
        tone="secondary"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        className="min-w-7 text-center"
      >
        {entry.rank ?? "–"}
      </Text>
      <UserAvatar user={{ id: entry.id, displayName: entry.name, avatarKey: entry.avatarKey }} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {entry.name}
        </Text>
        <Text variant="detail" tone={isOwn ? "accent" : "secondary"} numberOfLines={2}>
          {formatEntryDetail(entry, isOwn, words)}
        </Text>
      </View>
      <Text variant="subheading" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatNumber(entry.score)}
      </Text>
    </View>
  );
}

/** Slides from the position of its previous rank to that of its new one. */
export const AnimatedLeaderboardRow = memo(function AnimatedLeaderboardRow(
  props: LeaderboardRowProps & { rank: number },
): ReactElement {
  const { id, rank } = props;
  const previousEntry = useRef({ id, rank });
  const rowHeight = useRef(0);
  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useLayoutEffect(() => {
    // The list recycles this component for other entries, which must not slide.
    const rankChange = previousEntry.current.id === id ? previousEntry.current.rank - rank : 0;
    previousEntry.current = { id, rank };
    offsetY.set(rankChange * rowHeight.current);
    if (rankChange !== 0) offsetY.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [id, rank, offsetY]);

  return (
    <Animated.View
      style={offsetStyle}
      onLayout={(event) => {
        rowHeight.current = event.nativeEvent.layout.height;
      }}
    >
      <LeaderboardRow {...props} />
    </Animated.View>
  );
});
