import { useWindowDimensions } from "react-native";

const REGULAR_MIN_WIDTH = 360;

/** True on the smallest phones, where a row must give its text more room. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < REGULAR_MIN_WIDTH;
}
