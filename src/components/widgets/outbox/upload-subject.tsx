import { Image } from "expo-image";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TaskTypeIcon } from "@/components/widgets/task/task-type-icon";
import { useHunt } from "@/shared/api/hunts.queries";
import { useTasks } from "@/shared/api/tasks.queries";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatRelativeTime } from "@/shared/domain/format-time";
import { useNow } from "@/shared/hooks/use-now";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useDevice } from "@/shared/providers/device.provider";
import { radii } from "@/shared/theme/tokens";

const TILE_SIZE = 48;

/** Names what an outbox entry sends, in which hunt, and when it was made. */
export function UploadSubject({ entry }: { entry: OutboxEntry }): ReactElement {
  switch (entry.kind) {
    case "completion":
      return <CompletionSubject entry={entry} />;
    case "like":
      return (
        <SubjectRow
          entry={entry}
          tile={<IconTile icon={Heart} />}
          title={entry.payload.isLiked ? "Like a photo" : "Remove a like"}
        />
      );
    case "comment":
      return (
        <SubjectRow
          entry={entry}
          tile={<IconTile icon={MessageCircle} />}
          title="Comment on a photo"
          quote={entry.payload.body}
        />
      );
  }
}

function CompletionSubject({ entry }: { entry: OutboxEntry<"completion"> }): ReactElement {
  const { files } = useDevice();
  const task = useTasks(entry.huntId).data?.find(({ id }) => id === entry.subjectId);
  const typeTile = task ? <TaskTypeIcon type={task.type} /> : <IconTile icon={CloudUpload} />;
  const photoTile = entry.photo && (
    <Image
      source={files.getPersistedFileUri(entry.photo.fileName)}
      accessibilityLabel=""
      recyclingKey={entry.clientId}
      style={{ width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.tile }}
    />
  );
  return (
    <SubjectRow
      entry={entry}
      tile={photoTile ?? typeTile}
      title={task?.title ?? "Task"}
      quote={entry.payload.answer ?? entry.payload.caption}
    />
  );
}

interface SubjectRowProps {
  entry: OutboxEntry;
  tile: ReactNode;
  title: string;
  /** The text that the user typed. */
  quote?: string;
}

function SubjectRow({ entry, tile, title, quote }: SubjectRowProps): ReactElement {
  const huntTitle = useHunt(entry.huntId).data?.title;
  const age = formatRelativeTime(entry.createdAt, useNow(MINUTE_MS));
  return (
    <View className="flex-row items-center gap-3.5">
      {tile}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {quote ? (
          <Text variant="detail" numberOfLines={2}>
            “{quote}”
          </Text>
        ) : null}
        <Text variant="detail" tone="secondary" numberOfLines={1}>
          {huntTitle ? `${age} · ${huntTitle}` : age}
        </Text>
      </View>
    </View>
  );
}
