import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { Sharing } from "@/shared/interfaces/sharing";

// React Native's Share drops `url` on Android, and expo-sharing takes no text on any platform.
const canShareImageCaption = Platform.OS === "ios";

export const sharing: Sharing = {
  canShareImageCaption,

  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),

  async shareImage({ uri, mimeType, caption }) {
    if (canShareImageCaption) await Share.share({ url: uri, message: caption });
    else await shareAsync(uri, { mimeType });
  },
};
