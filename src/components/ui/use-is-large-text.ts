import { useWindowDimensions } from "react-native";

import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

/** True at the system's accessibility text sizes, where columns of text must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
