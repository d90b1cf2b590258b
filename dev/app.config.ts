import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import rootConfig from "../app.config";

// The root's config plugins and icons are for native builds, which are made from the root.
const config: ExpoConfig = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  orientation: rootConfig.orientation,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  backgroundColor: rootConfig.backgroundColor,
  extra: rootConfig.extra,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};

export default config;
