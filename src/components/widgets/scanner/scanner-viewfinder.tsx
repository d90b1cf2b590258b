import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusPill } from "@/components/ui/status-pill";

const CORNER_CLASSES = [
  "left-0 top-0 rounded-tl-card border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-card border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-card border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-card border-b-4 border-r-4",
];

/** Corner marks and a hint over the scanner, clear of the header and the task panel. */
export function ScannerViewfinder({ label }: { label: string }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="none"
      className="flex-1 items-center justify-center gap-5 pb-16"
      style={{ paddingTop: insets.top + 72 }}
    >
      <View className="aspect-square max-h-56 flex-1">
        {CORNER_CLASSES.map((classes) => (
          <View key={classes} className={`absolute size-12 border-white ${classes}`} />
        ))}
      </View>
      <StatusPill icon={ScanLine} label={label} />
    </View>
  );
}
