import { Onest_400Regular } from "@expo-google-fonts/onest/400Regular";
import { Onest_500Medium } from "@expo-google-fonts/onest/500Medium";
import { Unbounded_500Medium } from "@expo-google-fonts/unbounded/500Medium";
import { Unbounded_600SemiBold } from "@expo-google-fonts/unbounded/600SemiBold";

import { fontFamilies } from "./tokens";

/** The font map for expo-font's `useFonts`. */
export const fonts = {
  [fontFamilies.display]: Unbounded_500Medium,
  [fontFamilies["display-strong"]]: Unbounded_600SemiBold,
  [fontFamilies.body]: Onest_400Regular,
  [fontFamilies["body-strong"]]: Onest_500Medium,
};
