import Check from "lucide-react-native/icons/check";
import CircleX from "lucide-react-native/icons/circle-x";
import Diff from "lucide-react-native/icons/diff";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Users from "lucide-react-native/icons/users";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { StatusPill } from "@/components/ui/status-pill";
import type { ReviewedCompletion } from "@/shared/api/review.queries";
import { formatAdjustment } from "@/shared/domain/format-adjustment";
import { formatDuration } from "@/shared/domain/format-time";

type Tag = ComponentProps<typeof StatusPill>;

function listFlagTags({ flags, completedAt, receivedAt, reviewedAt }: ReviewedCompletion): Tag[] {
  const labels = {
    mocked_location: "Mock location reported",
    delayed: `Sent ${formatDuration(Date.parse(receivedAt) - Date.parse(completedAt))} later`,
    after_end: "Arrived after the end",
  };
  const tone = reviewedAt === null ? "warning" : "secondary";
  return flags.map((flag) => ({ label: labels[flag], icon: Flag, tone }));
}

function listTags(completion: ReviewedCompletion): Tag[] {
  const { status, source, flags, reviewedAt, adjustment, isScoring, photo } = completion;
  const tags = listFlagTags(completion);
  if (status === "held") tags.push({ label: "Not counted yet", icon: Hourglass, tone: "warning" });
  if (photo?.hidden) tags.push({ label: "Photo hidden", icon: EyeOff, tone: "secondary" });
  if (status !== "accepted") return tags;

  if (flags.length > 0 && reviewedAt !== null)
    tags.push({ label: "Checked", icon: Check, tone: "success" });
  if (source === "answer_correction")
    tags.push({ label: "Answer accepted later", icon: Lightbulb, tone: "accent" });
  if (!isScoring) tags.push({ label: "A teammate was first", icon: Users, tone: "secondary" });
  if (adjustment !== 0) {
    tags.push({
      label: formatAdjustment(adjustment),
      icon: Diff,
      tone: adjustment > 0 ? "success" : "danger",
    });
  }
  return tags;
}

export function CompletionTags({ completion }: { completion: ReviewedCompletion }): ReactElement {
  const tags = listTags(completion);
  return (
    <>
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map((tag) => (
            <StatusPill key={tag.label} variant="tinted" {...tag} />
          ))}
        </View>
      )}
      {completion.status === "rejected" && (
        <Notice
          tone="danger"
          icon={CircleX}
          message={`Rejected: ${completion.rejectionReason ?? ""}`}
          className="rounded-tile p-3"
        />
      )}
    </>
  );
}
