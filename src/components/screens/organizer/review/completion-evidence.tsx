import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { MediaImage } from "@/components/widgets/media/media-image";
import { TaskTypeIcon } from "@/components/widgets/task/task-type-icon";
import type { ReviewedCompletion } from "@/shared/api/review.queries";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Task } from "@/shared/api/types";
import { formatDistance, getCheckInTarget, measureCheckIn } from "@/shared/domain/check-in";
import { radii } from "@/shared/theme/tokens";

const PHOTO_STYLE = { width: "100%", aspectRatio: 3 / 2, borderRadius: radii.tile } as const;

function describeCheckIn({ lat, lng, accuracyM }: ReviewedCompletion, task?: Task): string {
  if (task?.type !== "gps" || lat === null || lng === null) return "Checked in";
  const { distanceM } = measureCheckIn(getCheckInTarget(task), { lat, lng, accuracyM });
  const accuracy = accuracyM ? ` (±${formatDistance(accuracyM)})` : "";
  return `Checked in ${formatDistance(distanceM)} from the spot${accuracy}`;
}

function describeEvidence(completion: ReviewedCompletion, task?: Task): string {
  const { source, taskType, answer, photo } = completion;
  if (source === "organizer") return "Credited by an organizer";
  switch (taskType) {
    case "photo":
      if (!photo) return "The photo was deleted";
      return photo.caption ? `“${photo.caption}”` : "Sent a photo";
    case "question":
      return answer === null ? "Answered" : `Answered “${answer}”`;
    case "gps":
      return describeCheckIn(completion, task);
    case "qr":
      return "Found the code";
    case "info":
      return "Read it";
  }
}

interface CompletionEvidenceProps {
  huntId: string;
  completion: ReviewedCompletion;
}

export function CompletionEvidence({ huntId, completion }: CompletionEvidenceProps): ReactElement {
  const navigation = useNavigation();
  const { photo, photoId, taskId, taskType, taskTitle, displayName } = completion;
  const task = useTasks(huntId).data?.find(({ id }) => id === taskId);
  return (
    <>
      {photo && photoId && (
        <Pressable
          role="button"
          aria-label={`Photo by ${displayName}`}
          onPress={() => navigation.navigate("PhotoDetail", { huntId, photoId })}
          className="active:opacity-80"
        >
          <MediaImage
            mediaKey={photo.storageKey}
            size="thumbnail"
            thumbhash={photo.thumbhash}
            style={PHOTO_STYLE}
          />
        </Pressable>
      )}
      <View className="flex-row items-center gap-3">
        <TaskTypeIcon type={taskType} size={40} />
        <View className="flex-1">
          <Text variant="detailStrong" numberOfLines={2}>
            {taskTitle}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={3}>
            {describeEvidence(completion, task)}
          </Text>
        </View>
      </View>
    </>
  );
}
