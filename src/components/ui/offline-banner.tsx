import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Icon } from "./icon";
import { Text } from "./text";

interface OfflineBannerProps {
  /** The formatted time of the cached copy, such as "15:42". */
  lastUpdated?: string;
  className?: string;
}

export function OfflineBanner({ lastUpdated, className }: OfflineBannerProps): ReactElement {
  return (
    <View
      accessible
      role="status"
      className={mergeClasses(
        "min-h-11 flex-row flex-wrap items-center gap-x-2.5 rounded-row bg-surface px-4 py-3",
        className,
      )}
    >
      <Icon icon={WifiOff} tone="warning" size={18} />
      <Text variant="detailStrong">Offline</Text>
      {lastUpdated ? (
        <Text variant="detail" tone="secondary">
          Last updated {lastUpdated}
        </Text>
      ) : null}
    </View>
  );
}
