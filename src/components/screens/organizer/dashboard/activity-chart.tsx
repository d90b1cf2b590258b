import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Dashboard } from "@/shared/api/dashboard.queries";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/shared/domain/duration";
import { formatNumber } from "@/shared/domain/format-number";
import { formatDate, formatTime } from "@/shared/domain/format-time";
import { useNow } from "@/shared/hooks/use-now";
import { applyOpacity, colors, TRANSITION_DURATION_MS } from "@/shared/theme/tokens";

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;

function formatBucket(bucketMs: number): string {
  if (bucketMs === DAY_MS) return "day";
  if (bucketMs === HOUR_MS) return "hour";
  return bucketMs > HOUR_MS ? `${bucketMs / HOUR_MS} hours` : `${bucketMs / MINUTE_MS} minutes`;
}

function getBarColor(count: number, isCurrent: boolean): string {
  if (isCurrent) return colors.accentText;
  return count > 0 ? applyOpacity(colors.accent, 0.55) : applyOpacity(colors.text, 0.08);
}

export function ActivityChart({ activity }: Pick<Dashboard, "activity">): ReactElement {
  const { bucketMs, completionCounts } = activity;
  const startTime = Date.parse(activity.startsAt);
  const durationMs = bucketMs * completionCounts.length;
  const currentIndex = Math.floor((useNow(MINUTE_MS) - startTime) / bucketMs);
  const peakCount = Math.max(...completionCounts);
  const title = `Completions per ${formatBucket(bucketMs)}`;
  const formatTick = durationMs > DAY_MS ? formatDate : formatTime;

  return (
    <Card className="gap-2 pb-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="detail" tone="secondary">
          {title}
        </Text>
        <Text variant="detailStrong">
          {peakCount > 0 ? `Peak ${formatNumber(peakCount)}` : "None yet"}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}, from ${formatTick(startTime)}: ${completionCounts.join(", ")}`}
        className="flex-row items-end gap-1.5"
        style={{ height: MAX_BAR_HEIGHT }}
      >
        {completionCounts.map((count, index) => (
          <Bar
            key={index}
            fraction={count / Math.max(peakCount, 1)}
            color={getBarColor(count, index === currentIndex)}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {[0, 0.5, 1].map((fraction) => (
          <Text key={fraction} variant="caption" tone="secondary" isTabular>
            {formatTick(startTime + fraction * durationMs)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function Bar({ fraction, color }: { fraction: number; color: string }): ReactElement {
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[{ flex: 1, borderRadius: 6, backgroundColor: color }, heightStyle]} />
  );
}
