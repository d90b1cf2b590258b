import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockPlus from "lucide-react-native/icons/clock-plus";
import Diff from "lucide-react-native/icons/diff";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import FlagOff from "lucide-react-native/icons/flag-off";
import FlagTriangleRight from "lucide-react-native/icons/flag-triangle-right";
import Gift from "lucide-react-native/icons/gift";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Monitor from "lucide-react-native/icons/monitor";
import MonitorOff from "lucide-react-native/icons/monitor-off";
import PackageCheck from "lucide-react-native/icons/package-check";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Trophy from "lucide-react-native/icons/trophy";
import Undo from "lucide-react-native/icons/undo-2";

import type { IconComponent } from "@/components/ui/icon";
import type { Tone } from "@/components/ui/surface";
import type { AuditEntry } from "@/shared/api/audit-log.queries";
import { formatAdjustment } from "@/shared/domain/format-adjustment";
import { formatCount } from "@/shared/domain/format-number";
import type { Vocabulary } from "@/shared/domain/vocabulary";

import { rosterAuditWordings } from "./roster-audit-wordings";

interface AuditFields {
  player: string;
  words: Vocabulary;
  subject: string;
  detail: string;
}

export interface AuditWording {
  icon: IconComponent;
  tone?: Tone;
  formatText: (fields: AuditFields) => string;
}

export const auditWordings: Record<AuditEntry["action"], AuditWording> = {
  ...rosterAuditWordings,
  completion_rejected: {
    icon: CircleX,
    tone: "danger",
    formatText: ({ player, subject }) => `Rejected “${subject}” by ${player}`,
  },
  completion_restored: {
    icon: Undo,
    tone: "success",
    formatText: ({ player, subject }) => `Accepted “${subject}” by ${player} after all`,
  },
  points_adjusted: {
    icon: Diff,
    formatText: ({ player, subject, detail }) =>
      detail === "0"
        ? `Removed ${player}’s bonus or penalty for “${subject}”`
        : `Gave ${player} a ${formatAdjustment(Number(detail))} for “${subject}”`,
  },
  task_credited: {
    icon: BadgeCheck,
    tone: "success",
    formatText: ({ player, subject }) => `Credited “${subject}” to ${player}`,
  },
  task_points_changed: {
    icon: Pencil,
    formatText: ({ subject, detail }) =>
      `Made “${subject}” worth ${formatCount(Number(detail), "point")}`,
  },
  hint_cost_changed: {
    icon: Pencil,
    formatText: ({ subject, detail }) =>
      `Made the hint for “${subject}” cost ${formatCount(Number(detail), "point")}`,
  },
  task_deleted: {
    icon: Trash,
    tone: "danger",
    formatText: ({ subject, words }) => `Deleted the ${words.task} “${subject}”`,
  },
  answer_accepted: {
    icon: Lightbulb,
    tone: "warning",
    formatText: ({ subject, detail }) => `Accepted the answer “${detail}” for “${subject}”`,
  },
  photo_hidden: {
    icon: EyeOff,
    tone: "danger",
    formatText: ({ player }) => `Hid a photo by ${player}`,
  },
  photo_unhidden: { icon: Eye, formatText: ({ player }) => `Unhid a photo by ${player}` },
  comment_hidden: {
    icon: EyeOff,
    tone: "danger",
    formatText: ({ player }) => `Hid a comment on ${player}’s photo`,
  },
  comment_unhidden: {
    icon: Eye,
    formatText: ({ player }) => `Unhid a comment on ${player}’s photo`,
  },
  photo_report_dismissed: {
    icon: FlagOff,
    formatText: ({ player }) => `Dismissed a report about a photo by ${player}`,
  },
  comment_report_dismissed: {
    icon: FlagOff,
    formatText: ({ player }) => `Dismissed a report about a comment on ${player}’s photo`,
  },
  start_delayed: {
    icon: CalendarClock,
    formatText: ({ detail }) => `Delayed the start by ${formatCount(Number(detail), "minute")}`,
  },
  hunt_extended: {
    icon: ClockPlus,
    formatText: ({ detail, words }) =>
      `Extended the ${words.hunt} by ${formatCount(Number(detail), "minute")}`,
  },
  hunt_ended_early: {
    icon: FlagTriangleRight,
    tone: "warning",
    formatText: ({ words }) => `Ended the ${words.hunt} early`,
  },
  prize_collected: {
    icon: PackageCheck,
    tone: "success",
    formatText: ({ player, subject }) => `Handed “${subject}” to ${player}`,
  },
  prize_uncollected: {
    icon: Undo,
    formatText: ({ player, subject }) => `Undid ${player}’s collection of “${subject}”`,
  },
  display_created: { icon: Monitor, formatText: () => "Created a big screen link" },
  display_revoked: { icon: MonitorOff, formatText: () => "Turned off the big screen link" },
  winners_updated: { icon: Trophy, tone: "warning", formatText: () => "Updated the winners" },
  reward_added: { icon: Gift, formatText: ({ subject }) => `Added the reward “${subject}”` },
  reward_threshold_changed: {
    icon: Gift,
    formatText: ({ subject, detail }) =>
      `Made “${subject}” a reward for ${formatCount(Number(detail), "point")}`,
  },
  reward_rank_changed: {
    icon: Gift,
    formatText: ({ subject, detail }) => `Made “${subject}” a reward for the top ${detail}`,
  },
  reward_deleted: {
    icon: Trash,
    tone: "danger",
    formatText: ({ subject }) => `Deleted the reward “${subject}”`,
  },
};

export function formatAuditEntry(
  { action, playerName, subject, detail }: AuditEntry,
  words: Vocabulary,
): string {
  return auditWordings[action].formatText({
    player: playerName ?? `a ${words.player}`,
    words,
    subject: subject ?? "",
    detail: detail ?? "",
  });
}
