import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { describeTask } from "@/components/widgets/task/task-row";
import { StopNumber } from "@/components/widgets/tour/stop-number";
import type { Hunt } from "@/shared/api/types";
import { formatTaskDistance } from "@/shared/domain/hunt-map";
import type { NumberedTask } from "@/shared/domain/tour";
import { getVocabulary } from "@/shared/domain/vocabulary";
import type { Position } from "@/shared/interfaces/location";

const TILE_SIZE = 56;

interface SelectedTaskCardProps {
  hunt: Hunt;
  item: NumberedTask;
  position: Position | null;
  /** Selects the previous (-1) or next (1) task. Undefined if the map has no other. */
  onStep?: (offset: -1 | 1) => void;
}

export function SelectedTaskCard({
  hunt,
  item,
  position,
  onStep,
}: SelectedTaskCardProps): ReactElement {
  const navigation = useNavigation();
  const words = getVocabulary(hunt);
  const { task } = item;
  const { text, tone } = describeTask(item);
  return (
    <>
      <View className="flex-row items-center gap-3.5">
        {hunt.format === "tour" ? (
          <StopNumber number={item.number} size={TILE_SIZE} />
        ) : (
          <IconTile icon={MapPin} tone="accent" size={TILE_SIZE} />
        )}
        <View aria-live="polite" className="flex-1 gap-0.5">
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {task.title}
          </Text>
          <Text variant="detail" tone={tone} numberOfLines={2}>
            {position ? `${text} · ${formatTaskDistance(item, position)}` : text}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        {onStep && (
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${words.task}`}
            onPress={() => onStep(-1)}
          />
        )}
        <Button
          label={`Open ${words.task}`}
          className="flex-1"
          onPress={() => navigation.navigate("TaskDetail", { huntId: hunt.id, taskId: task.id })}
        />
        {onStep && (
          <IconButton icon={ChevronRight} label={`Next ${words.task}`} onPress={() => onStep(1)} />
        )}
      </View>
    </>
  );
}
