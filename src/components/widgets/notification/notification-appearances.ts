import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockPlus from "lucide-react-native/icons/clock-plus";
import Flag from "lucide-react-native/icons/flag";
import FlagTriangleRight from "lucide-react-native/icons/flag-triangle-right";
import Gift from "lucide-react-native/icons/gift";
import Megaphone from "lucide-react-native/icons/megaphone";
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
  announcement: { icon: Megaphone, tone: "info" },
  start_delayed: { icon: CalendarClock, tone: "warning" },
  hunt_extended: { icon: ClockPlus, tone: "success" },
  hunt_ended_early: { icon: FlagTriangleRight, tone: "warning" },
  hunt_started: { icon: Rocket, tone: "success" },
  hunt_ending: { icon: Timer, tone: "warning" },
  reward_earned: { icon: Gift, tone: "success" },
  photo_commented: { icon: MessageCircle, tone: "info" },
  content_reported: { icon: Flag, tone: "danger" },
  winners_outdated: { icon: Trophy, tone: "warning" },
  completion_rejected: { icon: CircleX, tone: "danger" },
};
