import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { getMapContent } from "@/shared/domain/hunt-map";
import type { NumberedTask } from "@/shared/domain/tour";
import { useDevice } from "@/shared/providers/device.provider";

/** A pin stands above its coordinate. */
const MAP_PADDING = { top: 32 };

interface RouteCardProps {
  hunt: Hunt;
  mappedStops: NumberedTask[];
}

/** The overview of a tour's route. It opens the full map. */
export function RouteCard({ hunt, mappedStops }: RouteCardProps): ReactElement {
  const navigation = useNavigation();
  const { isAvailable, MapView } = useDevice().maps;
  const title = isAvailable ? "Route map" : "Distances";
  return (
    <View className="overflow-hidden rounded-row bg-surface">
      <View aria-hidden pointerEvents="none">
        {isAvailable && (
          <View className="h-44">
            <MapView
              // The map fits its content only once.
              key={mappedStops.length}
              accessibilityLabel="Route overview"
              {...getMapContent(hunt, mappedStops)}
              padding={MAP_PADDING}
              isInteractive={false}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        <View className="flex-row items-center gap-3 p-3 pr-4">
          <IconTile icon={Route} size={40} />
          <View className="flex-1">
            <Text variant="detailStrong">{title}</Text>
            <Text variant="detail" tone="secondary">
              {formatCount(mappedStops.length, "stop")} with a location
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="secondary" size={20} />
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => navigation.navigate("HuntMap", { huntId: hunt.id })}
        className="absolute inset-0 active:bg-black/20"
      />
    </View>
  );
}
