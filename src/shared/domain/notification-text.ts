import type { Notification } from "@/shared/api/types";

import { describeAnnouncement } from "./announcement-text";
import { formatCount } from "./format-number";
import { formatTime } from "./format-time";
import { getVocabulary } from "./vocabulary";

export interface NotificationText {
  title: string;
  body: string;
}

type TextValues = Pick<Notification, "kind" | "huntTitle" | "huntFormat" | "huntEndsAt"> &
  Partial<Pick<Notification, "senderName" | "text" | "announcedTime" | "createdAt">>;

export function describeNotification(values: TextValues): NotificationText {
  const { huntTitle, senderName, text } = values;
  const words = getVocabulary({ format: values.huntFormat });
  switch (values.kind) {
    case "hunt_started":
      return { title: `The ${words.hunt} is on`, body: `${huntTitle} has started.` };
    case "hunt_ending":
      return {
        title: "Ending soon",
        body: `${huntTitle} ends at ${formatTime(values.huntEndsAt)}.`,
      };
    case "reward_earned":
      return { title: "You earned a reward", body: `${text} is yours in ${huntTitle}.` };
    case "photo_commented":
      return { title: `${senderName} commented on your photo`, body: `“${text}”` };
    case "content_reported":
      return { title: "New report", body: `Review a photo or comment in ${huntTitle}.` };
    case "completion_rejected":
      return { title: `A ${words.task} wasn’t accepted`, body: `${text}` };
    case "announcement":
    case "start_delayed":
    case "hunt_extended":
    case "hunt_ended_early": {
      const { kind, announcedTime = null, createdAt = "" } = values;
      const { title, body } = describeAnnouncement({
        kind,
        text: text ?? null,
        announcedTime,
        createdAt,
      });
      return { title: `${title} · ${huntTitle}`, body };
    }
    case "winners_outdated":
      return { title: "Check the winners", body: `Late results may change who wins ${huntTitle}.` };
  }
}

/** Stands for several notifications that arrive together. */
export function summarizeNotifications(notificationCount: number): NotificationText {
  return {
    title: formatCount(notificationCount, "new notification"),
    body: "Tap to see what’s happened.",
  };
}
