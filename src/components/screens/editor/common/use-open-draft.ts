import { useNavigation } from "@react-navigation/native";

import type { RootScreenProps } from "@/shared/interfaces/routes";

/** Returns a function that opens a new draft's editor above My Hunts, unless the user has left. */
export function useOpenDraft(): (huntId: string) => void {
  const navigation = useNavigation<RootScreenProps<"HuntEditor">["navigation"]>();
  return (huntId) => {
    if (!navigation.isFocused()) return;
    navigation.navigate("Main", { screen: "MyHunts" }, { pop: true });
    navigation.navigate("HuntEditor", { huntId });
  };
}
