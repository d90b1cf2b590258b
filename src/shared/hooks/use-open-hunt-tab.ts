import { useNavigation } from "@react-navigation/native";

import type { HuntTabParams } from "@/shared/interfaces/routes";

/** Returns a function that closes the screens above the drawer and shows one of the hunt's tabs. */
export function useOpenHuntTab(huntId: string): (tab: keyof HuntTabParams) => void {
  const navigation = useNavigation();
  return (tab) =>
    navigation.navigate("Main", { screen: "Hunt", params: { huntId, screen: tab } }, { pop: true });
}
