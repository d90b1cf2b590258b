import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { applyOpacity } from "@/shared/theme/tokens";

import { Icon, type IconComponent } from "./icon";
import { usePalette } from "./surface";
import { Text } from "./text";

export const noticeAppearances = {
  info: { icon: Info, tone: "accent" },
  success: { icon: CircleCheck, tone: "success" },
  warning: { icon: TriangleAlert, tone: "warning" },
  danger: { icon: CircleAlert, tone: "danger" },
} as const;

export interface NoticeContent {
  tone?: keyof typeof noticeAppearances;
  title?: string;
  message: string;
  icon?: IconComponent;
}

interface NoticeProps extends NoticeContent {
  /** Actions under the message, usually a small `Button`. */
  children?: ReactNode;
  className?: string;
}

export function Notice({
  tone = "info",
  title,
  message,
  icon,
  children,
  className,
}: NoticeProps): ReactElement {
  const appearance = noticeAppearances[tone];
  const color = usePalette()[appearance.tone];
  return (
    <View
      className={mergeClasses("flex-row gap-3 rounded-row p-4", className)}
      style={{ backgroundColor: applyOpacity(color, 0.13) }}
    >
      <Icon icon={icon ?? appearance.icon} color={color} size={20} />
      <View className="flex-1 gap-3">
        <View
          accessible
          role={tone === "danger" ? "alert" : "status"}
          aria-live="polite"
          className="gap-0.5"
        >
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant={title ? "detail" : "detailStrong"} tone={title ? "secondary" : "primary"}>
            {message}
          </Text>
        </View>
        {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
