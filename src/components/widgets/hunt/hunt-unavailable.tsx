import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

/** Replaces a hunt that the server refuses to show: it was deleted, or the user was removed. */
export function HuntUnavailable(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="compass"
      title="You’re not in this hunt"
      message="It may have been deleted, or you’re no longer one of its players."
    >
      <Button
        label="Go to My Hunts"
        variant="secondary"
        onPress={() => navigation.navigate("Main", { screen: "MyHunts" }, { pop: true })}
      />
    </EmptyState>
  );
}
