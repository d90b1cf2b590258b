import CircleX from "lucide-react-native/icons/circle-x";
import Flag from "lucide-react-native/icons/flag";
import Gift from "lucide-react-native/icons/gift";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Rocket from "lucide-react-native/icons/rocket";
import Timer from "lucide-react-native/icons/timer";
import Trophy from "lucide-react-native/icons/trophy";

import type { IconComponent } from "@/components/ui/icon";
import type { NoticeContent } from "@/components/ui/notice";
import type { Notification } from "@/shared/api/types";

interface NotificationAppearance {
  icon: IconComponent;
  tone: NonNullable<NoticeContent["tone"]>;
}

export const notificationAppearances: Record<Notification["kind"], NotificationAppearance> = {
  hunt_started: { icon: Rocket, tone: "success" },
  hunt_ending: { icon: Timer, tone: "warning" },
  reward_earned: { icon: Gift, tone: "success" },
  photo_commented: { icon: MessageCircle, tone: "info" },
  content_reported: { icon: Flag, tone: "danger" },
  winners_outdated: { icon: Trophy, tone: "warning" },
  completion_rejected: { icon: CircleX, tone: "danger" },
};
