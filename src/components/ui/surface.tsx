import { createContext, type ReactElement, useContext } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors } from "@/shared/theme/tokens";

const darkPalette = {
  primary: colors.text,
  secondary: colors.textSecondary,
  accent: colors.accentText,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
};

export type Tone = keyof typeof darkPalette;

const inversePalette: Record<Tone, string> = {
  primary: colors.textInverse,
  secondary: colors.textInverseSecondary,
  accent: colors.accentInverse,
  success: colors.successInverse,
  warning: colors.warningInverse,
  danger: colors.dangerInverse,
};

/** True on a white surface, where components switch to their inverse colours. */
export const InverseContext = createContext(false);

export function useIsInverse(): boolean {
  return useContext(InverseContext);
}

/** Returns the colour of each tone on the enclosing surface. */
export function usePalette(): Record<Tone, string> {
  return useIsInverse() ? inversePalette : darkPalette;
}

export function InverseSurface({ className, ...props }: ViewProps): ReactElement {
  return (
    <InverseContext value>
      <View className={mergeClasses("bg-surfaceInverse", className)} {...props} />
    </InverseContext>
  );
}
