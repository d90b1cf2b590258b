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

/** For a screen that opens above an overlay. By default, iOS would show it as an inset page sheet. */
export const ABOVE_OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
};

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
