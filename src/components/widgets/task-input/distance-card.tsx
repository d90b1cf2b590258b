import CircleCheck from "lucide-react-native/icons/circle-check";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type CheckInMeasurement, formatDirection, formatDistance } from "@/shared/domain/check-in";
import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors } from "@/shared/theme/tokens";

interface DistanceCardProps {
  /** Null until the first fix. */
  measurement: CheckInMeasurement | null;
  radiusM: number;
}

interface CardContent {
  symbol: ReactNode;
  title: string;
  detail: string;
}

function getContent({ measurement, radiusM }: DistanceCardProps): CardContent {
  if (!measurement) {
    return {
      symbol: <ActivityIndicator aria-hidden color={colors.accentInverse} />,
      title: "Finding you…",
      detail: "This is quickest under open sky",
    };
  }
  const { distanceM, bearingDegrees, isInRange } = measurement;
  if (isInRange) {
    return {
      symbol: <Icon icon={CircleCheck} tone="success" size={28} />,
      title: "You’re here",
      detail: `${formatDistance(distanceM)} from the spot`,
    };
  }
  return {
    symbol: (
      <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
        <Icon icon={Navigation2} tone="accent" size={26} />
      </View>
    ),
    title: formatDistance(distanceM),
    detail: `${formatDirection(bearingDegrees)} · get within ${formatDistance(radiusM)}`,
  };
}

/** The distance and direction as text, so that a check-in works without map tiles. */
export function DistanceCard(props: DistanceCardProps): ReactElement {
  const { symbol, title, detail } = getContent(props);
  return (
    <Card className="mt-1 flex-row items-center gap-4 p-3.5">
      <View
        className={mergeClasses(
          "size-16 items-center justify-center rounded-tile",
          props.measurement?.isInRange ? "bg-success/25" : "bg-accent/15",
        )}
      >
        {symbol}
      </View>
      <View accessible className="flex-1">
        <Text variant="heading" isTabular>
          {title}
        </Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      </View>
    </Card>
  );
}
