import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { Hunt, HuntRole } from "@/shared/api/types";

/** Returns a function that opens a hunt for a player or an organizer, from any screen. */
export function useOpenHunt(): (hunt: Pick<Hunt, "id" | "status">, role: HuntRole) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id: huntId, status }, role) => {
      if (role === "organizing") {
        navigation.navigate(status === "draft" ? "HuntEditor" : "Dashboard", { huntId });
      } else {
        navigation.navigate("Main", { screen: "Hunt", params: { huntId } }, { pop: true });
      }
    },
    [navigation],
  );
}
