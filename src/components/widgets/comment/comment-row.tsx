import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { AuthorAvatar } from "@/components/widgets/photo/author-avatar";
import { RelativeTime } from "@/components/widgets/photo/relative-time";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import type { Author, Comment } from "@/shared/domain/photos";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import type { OutboxEntry } from "@/shared/outbox/outbox-entry";
import { useCurrentUser, useUserServices } from "@/shared/providers/user-services.provider";
import { mergeClasses } from "@/shared/theme/merge-classes";

interface CommentBubbleProps {
  author: Author;
  body: string;
  createdAt: string;
  /** Beside the bubble. */
  right?: ReactNode;
  /** Under the bubble. */
  children?: ReactNode;
}

function CommentBubble({
  author,
  body,
  createdAt,
  right,
  children,
}: CommentBubbleProps): ReactElement {
  const isOwn = useCurrentUser().id === author.id;
  return (
    <View className="flex-row gap-2.5">
      <AuthorAvatar author={author} size={34} />
      <View className="flex-1 items-start gap-1.5">
        <View
          className={mergeClasses(
            "max-w-full gap-0.5 rounded-row rounded-tl-md px-3.5 py-2.5",
            isOwn ? "bg-accent/20" : "bg-surface",
          )}
        >
          <Text variant="caption" tone="secondary">
            <Text variant="caption" tone="accent">
              {isOwn ? "You" : author.displayName}
            </Text>
            {" · "}
            <RelativeTime time={createdAt} />
          </Text>
          <Text selectable>{body}</Text>
        </View>
        {children}
      </View>
      {right}
    </View>
  );
}

interface CommentRowProps {
  comment: Comment;
  onOpenMenu: (comment: Comment) => void;
}

export function CommentRow({ comment, onOpenMenu }: CommentRowProps): ReactElement {
  return (
    <CommentBubble
      author={comment.author}
      body={comment.body}
      createdAt={comment.createdAt}
      right={
        <IconButton
          icon={Ellipsis}
          label={`Options for the comment by ${comment.author.displayName}`}
          variant="plain"
          size="small"
          tone="secondary"
          className="-mx-2"
          onPress={() => onOpenMenu(comment)}
        />
      }
    >
      {comment.hidden && (
        <StatusPill label="Hidden" icon={EyeOff} tone="warning" variant="tinted" />
      )}
    </CommentBubble>
  );
}

/** The user's comment while it is still in the outbox. */
export function QueuedCommentRow({ entry }: { entry: OutboxEntry<"comment"> }): ReactElement {
  const user = useCurrentUser();
  const isWaiting = useIsOffline() || entry.attempts > 0;
  return (
    <CommentBubble author={user} body={entry.payload.body} createdAt={entry.createdAt}>
      {entry.status === "refused" ? (
        <CommentRefusal entry={entry} />
      ) : (
        <StatusPill
          label={isWaiting ? "Waiting to upload" : "Sending…"}
          icon={Clock}
          tone={isWaiting ? "warning" : "secondary"}
          variant="plain"
        />
      )}
    </CommentBubble>
  );
}

function CommentRefusal({ entry }: { entry: OutboxEntry<"comment"> }): ReactElement {
  const { outbox } = useUserServices();
  const runAction = useToastAction();
  return (
    <>
      <StatusPill
        label={`Not sent. ${entry.lastError?.message ?? ""}`}
        icon={CircleAlert}
        tone="danger"
        variant="plain"
      />
      <View className="flex-row flex-wrap gap-1">
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          onPress={() => runAction(outbox.retry(entry.clientId))}
        />
        <Button
          label="Discard"
          variant="plain"
          size="small"
          onPress={() => runAction(outbox.discard(entry.clientId))}
        />
      </View>
    </>
  );
}
