import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { StepProgress, type StepStatus } from "@/components/ui/step-progress";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { MediaImage } from "@/components/widgets/media/media-image";
import { taskTypeAppearances } from "@/components/widgets/task/task-types";
import { formatCount } from "@/shared/domain/format-number";
import { findNextStop, isVisited, type NumberedTask } from "@/shared/domain/tour";

import { StopNumber } from "./stop-number";

const PICTURE_SIZE = 76;

interface NextStopCardProps {
  stops: NumberedTask[];
  score: number;
}

/** Where a visitor goes next in a running tour, and how far they have come. */
export function NextStopCard({ stops, score }: NextStopCardProps): ReactElement {
  const navigation = useNavigation();
  const nextStop = findNextStop(stops);
  const visitedCount = stops.filter(isVisited).length;

  function getStepStatus(stop: NumberedTask): StepStatus {
    if (isVisited(stop)) return "done";
    return stop === nextStop ? "current" : "pending";
  }

  return (
    <InverseSurface className="gap-3.5 rounded-card p-4">
      {nextStop ? <NextStop stop={nextStop} /> : <TourComplete />}
      <View className="gap-2 px-1">
        <StepProgress label="Stops visited" steps={stops.map(getStepStatus)} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="detail" tone="secondary" isTabular>
            {visitedCount} of {stops.length} visited
          </Text>
          {score > 0 && (
            <Text variant="detail" tone="secondary" isTabular>
              {formatCount(score, "point")}
            </Text>
          )}
        </View>
      </View>
      {nextStop && (
        <Button
          label={visitedCount === 0 ? "Go to first stop" : `Go to stop ${nextStop.number}`}
          onPress={() =>
            navigation.navigate("TaskDetail", {
              huntId: nextStop.task.huntId,
              taskId: nextStop.task.id,
            })
          }
        />
      )}
    </InverseSurface>
  );
}

function NextStop({ stop: { task, number } }: { stop: NumberedTask }): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <View className="overflow-hidden rounded-tile">
        <StopNumber number={number} size={PICTURE_SIZE} />
        {task.imageKey ? (
          <MediaImage
            mediaKey={task.imageKey}
            size="thumbnail"
            fallback={null}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="detailStrong" tone="accent">
          Next stop
        </Text>
        <Text role="heading" variant="subheading" numberOfLines={3}>
          {task.title}
        </Text>
        <Text variant="detail" tone="secondary">
          {taskTypeAppearances[task.type].actionLabel}
        </Text>
      </View>
    </View>
  );
}

function TourComplete(): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <Illustration name="medal" size={PICTURE_SIZE} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="subheading">
          Tour complete
        </Text>
        <Text variant="detail" tone="secondary">
          Thanks for visiting. Open any stop to read it again.
        </Text>
      </View>
    </View>
  );
}
