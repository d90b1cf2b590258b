import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Avatar } from "@/components/ui/avatar";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { formatNumber, formatOrdinal } from "@/shared/domain/format-number";
import { formatEntryLabel } from "@/shared/domain/format-standing";
import type { LeaderboardEntry } from "@/shared/domain/leaderboard";
import { useMediaSource } from "@/shared/hooks/use-media-source";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";
import {
  applyOpacity,
  colors,
  COMPACT_FONT_SCALE_LIMIT,
  TRANSITION_DURATION_MS,
} from "@/shared/theme/tokens";

/** In display order, from left to right. */
const STEPS = [
  { rank: 2, height: 88, avatarSize: 58, ringColor: colors.silver, fill: colors.surfaceRaised },
  { rank: 1, height: 116, avatarSize: 72, ringColor: colors.gold, fill: colors.accentFill },
  { rank: 3, height: 70, avatarSize: 58, ringColor: colors.bronze, fill: colors.surfaceRaised },
];

export const PODIUM_SIZE = STEPS.length;

interface PodiumProps {
  entries: LeaderboardEntry[];
  ownId: string | undefined;
}

export function Podium({ entries, ownId }: PodiumProps): ReactElement {
  return (
    <View className="flex-row items-end gap-1.5 pb-2">
      {STEPS.map((step) => {
        const entry = entries[step.rank - 1];
        return (
          <View key={step.rank} className="flex-1">
            {entry ? (
              <OccupiedStep {...entry} step={step} isOwn={entry.id === ownId} />
            ) : (
              <Pedestal step={step} />
            )}
          </View>
        );
      })}
    </View>
  );
}

type Step = (typeof STEPS)[number];

const OccupiedStep = memo(function OccupiedStep({
  step,
  isOwn,
  ...entry
}: LeaderboardEntry & { step: Step; isOwn: boolean }): ReactElement {
  const words = useVocabulary();
  const source = useMediaSource(entry.avatarKey, "thumbnail");
  const tags = [isOwn && "You", entry.isOrganizer && "Organizer"].filter(Boolean).join(" · ");
  return (
    <View
      accessible
      role="group"
      aria-label={formatEntryLabel(entry, isOwn, words)}
      className="gap-2"
    >
      <Animated.View key={entry.id} entering={FadeInDown.duration(TRANSITION_DURATION_MS)}>
        <View className="items-center gap-1.5">
          {step.rank === 1 && <Illustration name="trophy" size={38} />}
          <Avatar
            seed={entry.id}
            name={entry.name}
            source={source}
            size={step.avatarSize}
            ringColor={step.ringColor}
          />
          <View className="max-w-full">
            <Text
              variant="detailStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className="text-center"
            >
              {entry.name}
            </Text>
            {tags ? (
              <Text
                variant="caption"
                tone={isOwn ? "accent" : "secondary"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                className="text-center"
              >
                {tags}
              </Text>
            ) : null}
          </View>
        </View>
      </Animated.View>
      <Pedestal step={step} score={entry.score} isOwn={isOwn} />
    </View>
  );
});

interface PedestalProps {
  step: Step;
  score?: number;
  isOwn?: boolean;
}

function Pedestal({ step, score, isOwn = false }: PedestalProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "items-center overflow-hidden rounded-t-row px-1 pt-3",
        isOwn && "rounded-row",
      )}
      style={{ minHeight: step.height }}
    >
      <LinearGradient
        colors={[step.fill, applyOpacity(step.fill, 0)]}
        style={StyleSheet.absoluteFill}
      />
      {isOwn && <View className="absolute inset-0 rounded-row border-2 border-accent" />}
      <Text
        variant="heading"
        tone={score === undefined ? "secondary" : "primary"}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {score === undefined ? "–" : formatNumber(score)}
      </Text>
      <Text variant="caption">{formatOrdinal(step.rank)}</Text>
    </View>
  );
}
