import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import type { RootScreenProps, RootStackParams } from "@/shared/interfaces/routes";

export const RootStack = createNativeStackNavigator<RootStackParams>();

/** For a screen that slides up and has a close button. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom" };

/** For a sheet or an overlay, through which the previous screen stays visible. */
export const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

/**
 * The options of every screen. A link or a notification can open any screen above Join, the only one
 * with `OVERLAY_OPTIONS`, and iOS would by default present it there as an inset page sheet.
 */
export function getScreenOptions({
  route,
  navigation,
}: RootScreenProps<keyof RootStackParams>): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveOverlay = routes.some(
    ({ name }, index) => name === "JoinHunt" && index < routeIndex,
  );
  return { headerShown: false, presentation: isAboveOverlay ? "fullScreenModal" : "card" };
}

export interface StackRoute {
  name: keyof RootStackParams;
  path: string;
  screen: ReactElement;
}

/** Declares a screen of the root stack and its link: `path` follows `waypost://`. */
export function defineRoute<Name extends keyof RootStackParams>(
  name: Name,
  path: string,
  component: ComponentType<RootScreenProps<Name>>,
  options?: NativeStackNavigationOptions,
): StackRoute {
  const screen = (
    <RootStack.Screen key={name} name={name} component={component} options={options} />
  );
  return { name, path, screen };
}
