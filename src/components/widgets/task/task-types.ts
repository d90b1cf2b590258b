import BookOpen from "lucide-react-native/icons/book-open";
import Camera from "lucide-react-native/icons/camera";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import QrCode from "lucide-react-native/icons/qr-code";

import type { IconComponent } from "@/components/ui/icon";
import type { TaskType } from "@/shared/api/types";
import { colors } from "@/shared/theme/tokens";

interface TaskTypeAppearance {
  icon: IconComponent;
  color: string;
  /** The type's name, for organizers. */
  label: string;
  /** What the player does. */
  actionLabel: string;
}

export const taskTypeAppearances: Record<TaskType, TaskTypeAppearance> = {
  photo: { icon: Camera, color: colors.taskPhoto, label: "Photo", actionLabel: "Take a photo" },
  question: {
    icon: MessageCircleQuestionMark,
    color: colors.taskQuestion,
    label: "Question",
    actionLabel: "Answer a question",
  },
  qr: { icon: QrCode, color: colors.taskQr, label: "QR code", actionLabel: "Scan a code" },
  gps: { icon: MapPin, color: colors.taskGps, label: "GPS check-in", actionLabel: "Check in" },
  info: { icon: BookOpen, color: colors.taskInfo, label: "Information", actionLabel: "Read" },
};
