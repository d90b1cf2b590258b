import { Platform } from "react-native";
import { version } from "react-native/package.json";

// The preset reports version 1000.0.0, so libraries that check the version would take other
// branches than on a phone. The drawer, for one, would use the deprecated InteractionManager.
const [major, minor, patch] = version.split(".").map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
