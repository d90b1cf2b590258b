import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import type { Gallery } from "@/shared/interfaces/gallery";

export const gallery: Gallery = {
  async pickImage() {
    const result = await launchImageLibraryAsync({ mediaTypes: "images" });
    return result.assets?.[0]?.uri ?? null;
  },

  async takePendingImage() {
    const result = await getPendingResultAsync();
    if (!result || "code" in result) return null;
    return result.assets?.[0]?.uri ?? null;
  },
};
