import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParams } from "@/shared/interfaces/routes";

import { authRoutes } from "./auth.routes";
import { huntTabs } from "./hunt-tabs.routes";
import { signedInRoutes } from "./signed-in.routes";

const stackPaths = Object.fromEntries(
  [...authRoutes, ...signedInRoutes].map(({ name, path }) => [name, path]),
);

const huntPaths = {
  path: "hunts/:huntId",
  screens: Object.fromEntries(huntTabs.map(({ name }) => [name, name.toLowerCase()])),
};

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ["waypost://"],
  config: {
    // A linked screen opens above My Hunts, so that it has a screen to go back to.
    initialRouteName: "Main",
    screens: {
      ...stackPaths,
      Main: { screens: { MyHunts: "", Hunt: huntPaths } },
    },
  },
};
