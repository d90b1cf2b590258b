import * as ExpoHaptics from "expo-haptics";

import type { Haptics } from "@/shared/interfaces/haptics";

export const haptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playLightImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  playError: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};
